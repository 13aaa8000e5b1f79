import type { Clock } from '../ports'
import { MINUTE } from '../time'
import { oneRunAtATime, succeeds } from '../turns'
import type { Keychain } from './keychain'
import { beliefFromServer, FIRST_BELIEF, observe, type TimeBelief } from './trustedTime'

export interface Timekeeper {
  now(): number
  isSuspect(): boolean
  learn(serverTime: number): void
  load(): Promise<void>
  /** Stores how late it has been, so that a clock set back while the app is closed is noticed. */
  save(): Promise<unknown>
}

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

    learn(serverTime) {
      if (Number.isNaN(serverTime)) return
      observedAt = clock.uptime()
      believe(beliefFromServer(serverTime, clock.now()))
    },

    async load() {
      belief = (await keychain.time.read()) ?? FIRST_BELIEF
      observedAt = clock.uptime()
      loaded = true
    },

    save() {
      now()
      return save()
    },
  }
}
