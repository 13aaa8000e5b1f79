/** A browser's Back is not a page's to take. */
export const leaveOnBack = (): undefined => undefined
