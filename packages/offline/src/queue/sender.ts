import { MAX_BATCH_CASES, NO_CONNECTION } from '@mcr/domain'
import { isWaiting } from '../cases/localCase'
import { ignore, oneRunAtATime } from '../mutex'
import type { WorkspaceParts } from '../workspace/host'
import type { Refresher } from '../workspace/refresher'
import { requeue, throttle, waitLeft, type Outcome } from './outcomes'
import { changeWaiting, trySending } from './trySending'

export interface Sender {
  /** Sends what is due, oldest first, until nothing is or the server cannot be used. */
  run(): Promise<void>
  /** Lets each waiting case go once, ahead of its time. */
  cancelWaits(): Promise<void>
  stop(): void
}

/** A case that the link has broken on this often, while it went alone, lets the others go first. */
const BREAKS_BEFORE_GOING_LAST = 2

const arrived = ({ kind }: Outcome): boolean =>
  kind === 'accepted' || kind === 'conflict' || kind === 'reassigned'

const wasCutShort = ({ kind }: Outcome): boolean => kind === 'batchFailed' || kind === 'interrupted'

/** Smaller batches get through a slow link, and end by singling out a case that breaks them. */
function nextBatchSize(size: number, outcomes: Outcome[]): number {
  if (outcomes.some(arrived)) return Math.min(size * 2, MAX_BATCH_CASES)
  return outcomes.some(wasCutShort) && outcomes.length > 1 ? Math.ceil(outcomes.length / 2) : size
}

export function createSender(parts: WorkspaceParts, refresher: Refresher): Sender {
  const { cases, server, host, metadata, state, stamp, isClosed } = parts
  const mayGoEarly = new Set<string>()
  const breaks = new Map<string, number>()
  let batchSize = MAX_BATCH_CASES
  let cancelTimer: () => void = ignore

  function due(): string[] {
    const now = host.now()
    const goesLast = (id: string): number =>
      Number((breaks.get(id) ?? 0) >= BREAKS_BEFORE_GOING_LAST)
    return cases
      .open()
      .filter(item => isWaiting(item) && (mayGoEarly.has(item.id) || !waitLeft(item, now)))
      .map(({ id }) => id)
      .sort((first, second) => goesLast(first) - goesLast(second))
  }

  async function adjustPace(byId: Map<string, Outcome>): Promise<void> {
    const outcomes = [...byId.values()]
    batchSize = nextBatchSize(batchSize, outcomes)
    for (const [id, outcome] of byId) {
      if (!wasCutShort(outcome)) mayGoEarly.delete(id)
      if (outcome.kind !== 'interrupted') breaks.delete(id)
      else if (byId.size === 1 && server.connection.reach() === 'unreachable')
        breaks.set(id, (breaks.get(id) ?? 0) + 1)
    }
    // The server limits the account, not the case, so the whole queue waits.
    const limit = outcomes.find(outcome => outcome.kind === 'throttled')
    if (!limit) return
    await changeWaiting(cases, due(), item => throttle(item, limit, stamp()))
    mayGoEarly.clear()
  }

  function setTimer(): void {
    cancelTimer()
    // Reconnecting and signing in each start a run, so no timer is needed until then.
    if (isClosed() || !server.canSend()) return
    const now = host.now()
    const soonest = Math.min(...cases.open().map(item => waitLeft(item, now) || Infinity))
    if (soonest < Infinity) cancelTimer = host.after(soonest, () => void run())
  }

  const run = oneRunAtATime(async () => {
    const hadTurn = new Set<string>()
    let needsRefresh = false
    while (!isClosed() && server.canSend()) {
      const ids = due()
      if (!ids.length) break
      // Slow sends can outlast a wait. A case that is due again goes after all have had a turn.
      if (ids.every(id => hadTurn.has(id))) hadTurn.clear()
      const next = ids.filter(id => !hadTurn.has(id))
      state.setState({ progress: { done: hadTurn.size, total: hadTurn.size + next.length } })

      const since = await refresher.pointsToSend()
      const byId = await trySending(parts, refresher.feed, next.slice(0, batchSize), since)
      const outcomes = [...byId.values()]
      for (const [id, outcome] of byId) if (!wasCutShort(outcome)) hadTurn.add(id)
      await adjustPace(byId)
      if (!outcomes.some(arrived)) continue
      await metadata.update({ lastSentAt: host.now() })
      const changes = outcomes[0]?.kind === 'accepted' && outcomes[0].receipt.changes
      if (changes && since) void refresher.refreshWith(changes, since)
      else needsRefresh = true
    }
    if (isClosed()) return
    // Submit sends a case straight to "submitting", and the connection may go before its turn.
    if (!server.canSend()) {
      const stranded = cases.open().flatMap(({ id, status }) => (status === 'submitting' ? id : []))
      await changeWaiting(cases, stranded, item => requeue(item, NO_CONNECTION, stamp()))
    }
    if (state.getState().progress) state.setState({ progress: null })
    setTimer()
    if (needsRefresh) void refresher.refresh()
  })

  return {
    run,
    async cancelWaits() {
      for (const { id, nextTryAt } of cases.open()) if (nextTryAt !== null) mayGoEarly.add(id)
    },
    stop: () => cancelTimer(),
  }
}
