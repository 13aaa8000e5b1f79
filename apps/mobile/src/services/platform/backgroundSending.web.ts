/** A browser sends only while the app's tab is open. */
export const scheduleBackgroundSending = (): Promise<void> => Promise.resolve()
