import type { Clock } from './ports'

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const instantOf = (milliseconds: number): string => new Date(milliseconds).toISOString()

/** For `sort`. Instants written by `instantOf` compare correctly as text. */
export const latestFirst = (first: string, second: string): number =>
  first === second ? 0 : first < second ? 1 : -1

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(milliseconds, call) {
    const timer = setTimeout(call, milliseconds)
    return () => clearTimeout(timer)
  },
}
