import type { Clock } from '../ports'
import { MINUTE } from '../time'
import { oneRunAtATime, succeeds } from '../mutex'
import type { Keychain } from './keychain'
import { beliefFromServer, FIRST_BELIEF, observe, type TimeBelief } from './trustedTime'

export interface Timekeeper {
  now(): number
  isSuspect(): boolean
  /** Passes an answer on, and sets the time by it unless it was long on its way. */
  learnFrom<Answer>(asking: Promise<Answer>, timeIn: (answer: Answer) => number): Promise<Answer>
  load(): Promise<void>
  /** Saves for the last time: another tab may own the keychain next. */
  unload(): Promise<void>
  /** Stores how late it has been, so that a clock set back while the app is closed is noticed. */
  save(): Promise<unknown>
}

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

  function now(): number {
    const uptime = clock.uptime()
    believe(observe(belief, clock.now(), uptime - observedAt))
    observedAt = uptime
    return Math.round(belief.seen)
  }

  return {
    now,

    isSuspect() {
      now()
      return belief.suspect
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
      belief = (await keychain.time.read()) ?? FIRST_BELIEF
      observedAt = clock.uptime()
      loaded = true
    },

    async unload() {
      now()
      await save()
      loaded = false
    },

    save() {
      now()
      return save()
    },
  }
}
