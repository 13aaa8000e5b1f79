import type { Health } from '@mcr/domain'
import { ConnectionError } from '../errors'
import type { Clock } from '../ports'
import { MINUTE, SECOND } from '../time'
import { ignore } from '../mutex'

const PROBE_EVERY = 2 * SECOND
/** In the background, and when the system reports no network: it is wrong under some VPNs. */
const PROBE_SELDOM_EVERY = 30 * SECOND
const LONGEST_PAUSE = MINUTE
/** A connection that breaks sooner than this after `/health` answered was never much use. */
const SHORT_SPELL = 10 * SECOND

/**
 * - `online`: our own `/health` answered.
 * - `noNetwork`: the system reports no link of any kind.
 * - `connecting`: there is a link, and `/health` has not answered or failed yet.
 * - `notAnswering`: time ran out, or the server or its gateway reported a fault.
 * - `unreachable`: the call broke off, or something else answered, such as a Wi-Fi login page.
 */
export type Reach = 'online' | 'noNetwork' | 'connecting' | 'notAnswering' | 'unreachable'

export interface Connection {
  reach(): Reach
  isOnline(): boolean
  /** Asks `/health` now, and gives whether it answered as expected. */
  check(): Promise<boolean>
  reportLost(): void
  /** Rejects as soon as the network goes, rather than when the call times out. */
  guard<Result>(call: Promise<Result>): Promise<Result>
  networkChanged(connected: boolean): void
  setForeground(foreground: boolean): void
  start(): void
  stop(): void
}

interface ConnectionOptions {
  clock: Clock
  health(): Promise<Health>
  onHealth(health: Health): void
  /** Called whenever the reach changes. */
  onChange(online: boolean): void
}

const reachAfter = (error: unknown): Reach =>
  error instanceof ConnectionError && error.fault === 'lost' ? 'unreachable' : 'notAnswering'

export function createConnection(options: ConnectionOptions): Connection {
  const { clock, health, onHealth, onChange } = options
  const guarded = new Set<(error: ConnectionError) => void>()
  let reach: Reach = 'connecting'
  let [running, inForeground] = [false, true]
  let onlineSince = 0
  let shortSpells = 0
  let cancelProbe: () => void = ignore

  const isOnline = (): boolean => reach === 'online'

  function probeLater(pause = 0): void {
    cancelProbe()
    if (!running || isOnline()) return
    const usual = inForeground && reach !== 'noNetwork' ? PROBE_EVERY : PROBE_SELDOM_EVERY
    cancelProbe = clock.after(Math.max(usual, pause), () => void check())
  }

  function setReach(next: Reach, pause?: number): void {
    if (next === reach) return
    const wasOnline = isOnline()
    reach = next
    if (isOnline()) onlineSince = clock.uptime()
    if (wasOnline !== isOnline()) probeLater(pause)
    if (running) onChange(isOnline())
  }

  const guard = <Result>(call: Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      guarded.add(reject)
      void call.then(resolve, reject).finally(() => guarded.delete(reject))
    })

  function cutOff(next: Reach): void {
    setReach(next)
    probeLater()
    for (const reject of guarded) reject(new ConnectionError('lost'))
    guarded.clear()
  }

  async function check(): Promise<boolean> {
    if (!running) return false
    const wasOnline = isOnline()
    // Probes overlap, so that one which hangs does not delay noticing that the server is back.
    probeLater()
    await guard(health()).then(
      answer => {
        onHealth(answer)
        setReach('online')
      },
      (error: unknown) => {
        const overtaken = isOnline() && !wasOnline
        if (reach !== 'noNetwork' && !overtaken) setReach(reachAfter(error))
      },
    )
    return isOnline()
  }

  return {
    reach: () => reach,
    isOnline,
    check,
    guard,

    reportLost() {
      if (!isOnline()) return
      // Where /health passes and sends do not, trying every two seconds would only spend data.
      shortSpells = clock.uptime() - onlineSince < SHORT_SPELL ? shortSpells + 1 : 0
      setReach('unreachable', Math.min((SECOND * 2 ** shortSpells) / 2, LONGEST_PAUSE))
    },

    networkChanged(connected) {
      shortSpells = 0
      if (!connected) return cutOff('noNetwork')
      if (reach === 'noNetwork') setReach('connecting')
      void check()
    },

    setForeground(foreground) {
      inForeground = foreground
    },

    start() {
      running = true
      if (reach === 'noNetwork') probeLater()
      else void check()
    },

    stop() {
      running = false
      cutOff(reach === 'noNetwork' ? reach : 'connecting')
    },
  }
}
