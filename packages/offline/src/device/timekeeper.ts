import { dayOf, type Day } from '@mcr/domain'
import { oneRunAtATime, succeeds } from '../mutex'
import type { Clock } from '../ports'
import { MINUTE } from '../time'
import type { Keychain } from './keychain'
import {
  beliefFromServer,
  FIRST_BELIEF,
  isDayInDoubt,
  observe,
  withDay,
  type TimeBelief,
} from './trustedTime'

export interface Timekeeper {
  /** The best estimate of the real time. */
  now(): number
  /** The latest that it may be. Sessions end by this, so that no user can lengthen one. */
  latest(): number
  /** `now()` less `latest()`. */
  correction(): number
  isSuspect(): boolean
  /** The days that today may be, the likeliest first. Empty when there is no doubt. */
  possibleDays(): Day[]
  confirmDay(day: Day): void
  /** Passes an answer on, and sets the time by it unless it was long on its way. */
  learnFrom<Answer>(asking: Promise<Answer>, timeIn: (answer: Answer) => number): Promise<Answer>
  load(): Promise<void>
  /** Saves for the last time: another tab may own the keychain next. */
  unload(): Promise<void>
  /** Stores how late it has been, so that a clock set back while the app is closed is noticed. */
  save(): Promise<unknown>
}

/** A clock that shows a day before this release was reset, as by a flat battery. */
const EARLIEST_DAY = '2026-01-01'

export const timeIn = ({ time }: { time: string }): number => Date.parse(time)

export function createTimekeeper(
  clock: Clock,
  keychain: Keychain,
  onCorrection: () => void,
): Timekeeper {
  let belief = FIRST_BELIEF
  let observedAt = clock.uptime()
  let loaded = false

  const save = oneRunAtATime(async () => loaded && succeeds(keychain.time.write(belief)))

  function believe(next: TimeBelief): void {
    const corrected =
      next.suspect !== belief.suspect || Math.abs(next.offset - belief.offset) > MINUTE
    belief = next
    // Later, because screens ask for the time while they render.
    if (corrected) void save().then(onCorrection)
  }

  function current(): TimeBelief {
    const uptime = clock.uptime()
    believe(observe(belief, clock.now(), uptime - observedAt))
    observedAt = uptime
    return belief
  }

  function now(): number {
    const { seen, correction } = current()
    return Math.round(seen + correction)
  }

  return {
    now,
    latest: () => Math.round(current().seen),
    correction: () => Math.round(current().correction),
    isSuspect: () => current().suspect,

    possibleDays() {
      if (!isDayInDoubt(current())) return []
      const [phoneDay, ourDay] = [dayOf(clock.now()), dayOf(now())]
      return phoneDay === ourDay || phoneDay < EARLIEST_DAY ? [ourDay] : [phoneDay, ourDay]
    },

    confirmDay(day) {
      belief = withDay(current(), day)
      void save()
    },

    async learnFrom(asking, timeIn) {
      const askedAt = clock.now()
      const answer = await asking
      // An app that was suspended may be handed an answer hours after it was written.
      if (Math.abs(clock.now() - askedAt) < MINUTE && Number.isFinite(timeIn(answer))) {
        observedAt = clock.uptime()
        believe(beliefFromServer(timeIn(answer), clock.now()))
      }
      return answer
    },

    async load() {
      belief = { ...FIRST_BELIEF, ...(await keychain.time.read()) }
      observedAt = clock.uptime()
      loaded = true
    },

    async unload() {
      current()
      await save()
      loaded = false
    },

    save() {
      current()
      return save()
    },
  }
}
