import { onPath } from './onPath'

/**
 * The system's Chromium. Its headless build comes first, since it draws no browser around each
 * page. With neither, Playwright uses its own download.
 */
export const chromiumOnPath = (): string | undefined =>
  onPath('chromium-headless-shell') ?? onPath('chromium')
