// A page cannot ask for the device's passcode, so the password unlocks in a browser.
export const hasScreenLock = async (): Promise<boolean> => false
export const passScreenLock = async (): Promise<boolean> => false
