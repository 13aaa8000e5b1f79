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

export interface Connection {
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
  onChange(online: boolean): void
}

export function createConnection(options: ConnectionOptions): Connection {
  const { clock, health, onHealth, onChange } = options
  const guarded = new Set<(error: ConnectionError) => void>()
  let [running, online, hasNetwork, inForeground] = [false, false, true, true]
  let onlineSince = 0
  let shortSpells = 0
  let cancelProbe: () => void = ignore

  function probeLater(pause = 0): void {
    cancelProbe()
    if (!running || online) return
    const usual = inForeground && hasNetwork ? PROBE_EVERY : PROBE_SELDOM_EVERY
    cancelProbe = clock.after(Math.max(usual, pause), () => void check())
  }

  function setOnline(next: boolean, pause?: number): void {
    if (next === online) return
    online = next
    onlineSince = clock.uptime()
    probeLater(pause)
    if (running) onChange(next)
  }

  const guard = <Result>(call: Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      guarded.add(reject)
      void call.then(resolve, reject).finally(() => guarded.delete(reject))
    })

  function cutOff(): void {
    setOnline(false)
    probeLater()
    for (const reject of guarded) reject(new ConnectionError('lost'))
    guarded.clear()
  }

  async function check(): Promise<boolean> {
    if (!running) return false
    const wasOnline = online
    // Probes overlap, so that one which hangs does not delay noticing that the server is back.
    probeLater()
    const answer = await guard(health()).catch(ignore)
    if (answer) {
      hasNetwork = true
      onHealth(answer)
    }
    if (answer || wasOnline) setOnline(answer !== undefined)
    return online
  }

  return {
    isOnline: () => online,
    check,
    guard,

    reportLost() {
      if (!online) return
      // Where /health passes and sends do not, trying every two seconds would only spend data.
      shortSpells = clock.uptime() - onlineSince < SHORT_SPELL ? shortSpells + 1 : 0
      setOnline(false, Math.min((SECOND * 2 ** shortSpells) / 2, LONGEST_PAUSE))
    },

    networkChanged(connected) {
      hasNetwork = connected
      shortSpells = 0
      if (connected) void check()
      else cutOff()
    },

    setForeground(foreground) {
      inForeground = foreground
    },

    start() {
      running = true
      if (hasNetwork) void check()
      else probeLater()
    },

    stop() {
      running = false
      cutOff()
    },
  }
}
