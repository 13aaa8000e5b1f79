import { dayOf, type Day } from '@mcr/domain'
import { DAY, HOUR, MINUTE } from '../time'

/** What the phone believes about the time. */
export interface TimeBelief {
  /** Added to the wall clock to give `seen`. */
  offset: number
  /** The latest time that may have passed. Only the server takes it back, so sessions end by it. */
  seen: number
  /** Set when the wall clock went back, until the server says what time it is. */
  suspect: boolean
  /** Added to `seen` to give the time by the user's answer to "Which day is it?". */
  correction: number
  /** Until `seen` passes this, the last word of the server or the user settles which day it is. */
  sureUntil: number
}

/** Phones correct their own clocks by this much in ordinary use. */
const TOLERANCE = 5 * MINUTE
/** An offset this large comes from a clock that was reset, not from one that was set by hand. */
const RESET_OFFSET = 30 * DAY
/** About a shift. */
const SURE_FOR = 8 * HOUR

export const FIRST_BELIEF: TimeBelief = {
  offset: 0,
  seen: 0,
  suspect: false,
  correction: 0,
  sureUntil: 0,
}

export const beliefFromServer = (serverTime: number, wall: number): TimeBelief => ({
  ...FIRST_BELIEF,
  offset: serverTime - wall,
  seen: serverTime,
  sureUntil: serverTime + SURE_FOR,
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
  const wentBack = shown < earliest - TOLERANCE
  const seen = Math.max(shown, earliest)
  return {
    ...(wasPutRight || wentBack ? FIRST_BELIEF : belief),
    offset: seen - wall,
    seen,
    suspect: belief.suspect || wentBack,
  }
}

/** A clock that is known to be hours out may have been put right while the app was closed. */
export const isDayInDoubt = ({ seen, offset, suspect, sureUntil }: TimeBelief): boolean =>
  seen > sureUntil && (suspect || (Math.abs(offset) > HOUR && dayOf(seen) !== dayOf(seen - offset)))

/** If the wall clock shows the day that the user names, its time of day is believed too. */
export function withDay(belief: TimeBelief, day: Day): TimeBelief {
  const { seen, offset } = belief
  const correction =
    dayOf(seen - offset) === day ? -offset : Date.parse(day) - Date.parse(dayOf(seen))
  return { ...belief, correction, sureUntil: seen + SURE_FOR }
}
