import type { Clock } from '@mcr/offline'

export const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(milliseconds, call) {
    const timer = setTimeout(call, milliseconds)
    return () => clearTimeout(timer)
  },
}
