import { DAY, MINUTE } from '../time'

/** What the phone believes about the time. */
export interface TimeBelief {
  /** Added to the wall clock to give the real time. */
  offset: number
  /** The latest time that is known to have passed. */
  seen: number
  /** Set when the wall clock went back, until the server says what time it is. */
  suspect: boolean
}

/** Phones correct their own clocks by this much in ordinary use. */
const TOLERANCE = 5 * MINUTE
/** An offset this large comes from a clock that was reset, not from one that was set by hand. */
const RESET_OFFSET = 30 * DAY

export const FIRST_BELIEF: TimeBelief = { offset: 0, seen: 0, suspect: false }

export const beliefFromServer = (serverTime: number, wall: number): TimeBelief => ({
  offset: serverTime - wall,
  seen: serverTime,
  suspect: false,
})

/**
 * Takes in a reading of the wall clock, `elapsed` milliseconds of running time after the last.
 * Time never goes back: when the clock does, the offset makes up for it and time goes on from there.
 * A jump forward is believed, since it looks the same as a phone that slept.
 */
export function observe(belief: TimeBelief, wall: number, elapsed: number): TimeBelief {
  const earliest = belief.seen + elapsed
  const wasPutRight =
    Math.abs(belief.offset) > 2 * TOLERANCE &&
    wall > earliest - TOLERANCE &&
    (wall < earliest + TOLERANCE || belief.offset > RESET_OFFSET)
  const shown = wall + (wasPutRight ? 0 : belief.offset)
  const seen = Math.max(shown, earliest)
  return { offset: seen - wall, seen, suspect: belief.suspect || shown < earliest - TOLERANCE }
}
