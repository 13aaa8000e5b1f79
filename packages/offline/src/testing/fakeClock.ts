import type { Clock } from '../ports'

export interface FakeClock extends Clock {
  /** Lets time pass, and makes the calls that fall due. */
  advance(milliseconds: number): void
  /** Changes the wall clock alone, as a user or a flat battery would. */
  setWall(time: number): void
  untilNextCall(): number
}

export function fakeClock(start = Date.now()): FakeClock {
  const timers = new Set<{ at: number; call: () => void }>()
  let uptime = 0
  let wallAtBoot = start

  const soonest = () => [...timers].sort((first, second) => first.at - second.at)[0]

  return {
    now: () => wallAtBoot + uptime,
    uptime: () => uptime,
    untilNextCall: () => (soonest()?.at ?? Infinity) - uptime,

    after(milliseconds, call) {
      const timer = { at: uptime + milliseconds, call }
      timers.add(timer)
      return () => void timers.delete(timer)
    },

    advance(milliseconds) {
      uptime += milliseconds
      for (let timer = soonest(); timer && timer.at <= uptime; timer = soonest()) {
        timers.delete(timer)
        timer.call()
      }
    },

    setWall(time) {
      wallAtBoot = time - uptime
    },
  }
}
