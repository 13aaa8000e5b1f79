import which from 'which'

/** The system's Chromium. Without one, Playwright uses its own download. */
export const chromiumOnPath = (): string | undefined =>
  which.sync('chromium', { nothrow: true }) ?? undefined
