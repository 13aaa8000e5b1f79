import { MAX_BATCH_CASES, NO_CONNECTION } from '@mcr/domain'
import type { StoredCase } from '../cases/storedCase'
import { ignore, oneRunAtATime } from '../mutex'
import type { WorkspaceParts } from '../workspace/host'
import { deliver } from './deliver'
import {
  beginSend,
  isDue,
  requeue,
  settle,
  submissionOf,
  withNextTry,
  type Outcome,
} from './outcomes'

export interface Sender {
  /** Sends what is due, oldest first, until nothing is or the server cannot be used. */
  run(): Promise<void>
  cancelWaits(): Promise<void>
  stop(): void
}

const arrived = ({ kind }: Outcome): boolean => kind === 'accepted' || kind === 'conflict'

/** Smaller batches get through a slow link, and end by singling out a case that breaks them. */
function nextBatchSize(size: number, outcomes: Outcome[]): number {
  if (outcomes.some(arrived)) return Math.min(size * 2, MAX_BATCH_CASES)
  const cutShort = outcomes.some(({ kind }) => kind === 'batchFailed' || kind === 'interrupted')
  return cutShort && outcomes.length > 1 ? Math.ceil(outcomes.length / 2) : size
}

export function createSender(parts: WorkspaceParts, afterArrivals: () => void): Sender {
  const { cases, server, host, metadata, state, stamp } = parts
  let batchSize = MAX_BATCH_CASES
  let cancelTimer: () => void = ignore
  let stopped = false

  const due = (): StoredCase[] => {
    const now = host.now()
    return cases.open().filter(stored => isDue(stored, now))
  }

  const advance = (
    chosen: StoredCase[],
    change: (stored: StoredCase) => StoredCase,
  ): Promise<boolean> =>
    cases.advance(
      chosen.map(({ id }) => id),
      stored => stored && change(stored),
    )

  async function sendTogether(chosen: StoredCase[]): Promise<Outcome[]> {
    const submissions = new Map(chosen.map(stored => [stored.id, submissionOf(stored)]))
    await advance(chosen, stored => {
      const begun = beginSend(stored, stamp())
      submissions.set(stored.id, submissionOf(begun))
      return begun
    })
    const outcomes = await deliver([...submissions.values()], server)
    if (stopped) return []
    const outcomeById = new Map(chosen.map(({ id }, at) => [id, outcomes[at]]))
    await advance(chosen, stored => {
      const outcome = outcomeById.get(stored.id)
      return outcome ? settle(stored, outcome, stamp()) : stored
    })
    return outcomes
  }

  /** The server limits the account, not the case, so the whole queue waits. */
  async function obeyThrottle(outcomes: Outcome[]): Promise<void> {
    const throttle = outcomes.find(outcome => outcome.kind === 'throttled')
    if (!throttle) return
    const until = host.now() + throttle.wait
    await advance(due(), stored => withNextTry(requeue(stored, throttle.reason, stamp()), until))
  }

  function setTimer(): void {
    cancelTimer()
    // Whatever lets it send again also runs it, so a long offline queue is not read in vain.
    if (stopped || !server.canSend()) return
    const now = host.now()
    const waits = cases.open().map(({ nextTryAt }) => (nextTryAt ?? now) - now)
    const soonest = Math.min(...waits.filter(wait => wait > 0))
    if (soonest < Infinity) cancelTimer = host.after(soonest, () => void run())
  }

  const run = oneRunAtATime(async () => {
    let done = 0
    let anyArrived = false
    while (!stopped && server.canSend()) {
      const waiting = due()
      if (!waiting.length) break
      state.setState({ progress: { done, total: done + waiting.length } })
      const outcomes = await sendTogether(waiting.slice(0, batchSize))
      batchSize = nextBatchSize(batchSize, outcomes)
      done += outcomes.filter(({ kind }) => kind !== 'batchFailed').length
      await obeyThrottle(outcomes)
      if (!outcomes.some(arrived)) continue
      anyArrived = true
      await metadata.update({ lastSentAt: host.now() })
    }
    if (stopped) return
    // Submit sends a case straight to "submitting", and the connection may go before its turn.
    const stranded = cases.open().filter(({ status }) => status === 'submitting')
    if (!server.canSend()) await advance(stranded, s => requeue(s, NO_CONNECTION, stamp()))
    if (state.getState().progress) state.setState({ progress: null })
    setTimer()
    if (anyArrived) afterArrivals()
  })

  return {
    run,
    async cancelWaits() {
      const waiting = cases.open().filter(({ nextTryAt }) => nextTryAt !== null)
      await advance(waiting, stored => withNextTry(stored, null))
    },
    stop() {
      stopped = true
      cancelTimer()
    },
  }
}
