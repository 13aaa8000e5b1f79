/** A page has no say in a browser's previews or screenshots. */
export const hideFromAppSwitcher = (): Promise<void> => Promise.resolve()
