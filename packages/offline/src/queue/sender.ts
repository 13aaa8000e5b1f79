import { MAX_BATCH_CASES, NO_CONNECTION } from '@mcr/domain'
import { canTakeBack, isWaiting, type LocalCase, type Send } from '../cases/localCase'
import { ignore, oneRunAtATime, succeeds } from '../mutex'
import { RECORDS } from '../store/layout'
import type { WorkspaceParts } from '../workspace/host'
import type { Refresher } from '../workspace/refresher'
import { deliver } from './deliver'
import { beginSend, requeue, settle, throttle, waitLeft, type Outcome } from './outcomes'
import { nextSendOf, submissionOf } from './submission'

export interface Sender {
  /** Sends what is due, oldest first, until nothing is or the server cannot be used. */
  run(): Promise<void>
  /** Lets each waiting case go once, ahead of its time. */
  cancelWaits(): Promise<void>
  stop(): void
}

interface Try {
  item: LocalCase
  send: Send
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

/** Puts right what the app's last run left half done. */
export async function recoverQueue({ cases, vault, stamp }: WorkspaceParts): Promise<void> {
  const triesWereStored = await vault.read(RECORDS.triesStored)
  const distrust = (item: LocalCase): LocalCase =>
    triesWereStored || !canTakeBack(item)
      ? item
      : { ...item, sends: item.sends.map(send => ({ ...send, mayHaveArrived: true })) }
  const stored = await cases.advance(
    cases.open().map(({ id }) => id),
    item => item && distrust(requeue(item, 'The app closed while sending', stamp())),
  )
  if (stored && !triesWereStored) await succeeds(vault.write(RECORDS.triesStored, true))
}

export function createSender(parts: WorkspaceParts, refresher: Refresher): Sender {
  const { cases, server, host, vault, metadata, state, stamp } = parts
  const { feed } = refresher
  const mayGoEarly = new Set<string>()
  const breaks = new Map<string, number>()
  let batchSize = MAX_BATCH_CASES
  let cancelTimer: () => void = ignore
  let stopped = false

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

  /** A case may have been taken back, or settled by a refresh, since it was chosen. */
  const changeWaiting = (ids: string[], change: (item: LocalCase) => LocalCase): Promise<boolean> =>
    cases.advance(ids, item => (item && isWaiting(item) ? change(item) : item))

  async function begin(ids: string[]): Promise<Try[]> {
    const tries = new Map<string, Try>()
    const stored = await changeWaiting(ids, waiting => {
      const send = nextSendOf(waiting)
      if (!send) throw new Error('A case was queued without its content')
      const item = beginSend(waiting, send, stamp())
      tries.set(item.id, { item, send })
      return item
    })
    // A full phone still sends. Removing needs no space, and tells the next start not to offer Take back.
    if (!stored) await succeeds(vault.remove([RECORDS.triesStored]))
    return ids.flatMap(id => tries.get(id) ?? [])
  }

  /** An answer from before a restore that the phone has since heard of promises nothing. */
  function unlessOutdated(outcome: Outcome, eraAtStart: number | null): Outcome {
    const answer =
      outcome.kind === 'accepted' ? outcome.receipt : outcome.kind === 'conflict' && outcome.copy
    return answer && feed.era() !== eraAtStart && feed.era() !== answer.era
      ? { kind: 'interrupted', reason: 'The server was restored from a backup' }
      : outcome
  }

  async function sendTogether(ids: string[]): Promise<Map<string, Outcome>> {
    const tries = await begin(ids)
    const era = feed.era()
    const answers = await deliver(
      tries.map(({ item, send }) => submissionOf(item, send)),
      server,
    )
    if (stopped) return new Map()
    const reassigned = tries.flatMap(({ item: { id, reference } }, at) => {
      const answer = answers[at]
      return answer?.kind === 'reassigned' ? [{ id, reference, proposed: answer.proposed }] : []
    })
    // Before the cases leave the phone, so that a crash cannot lose the notice.
    if (reassigned.length) {
      const others = metadata
        .read()
        .reassigned.filter(({ id }) => !reassigned.some(r => r.id === id))
      await Promise.all([
        metadata.update({ reassigned: [...others, ...reassigned] }),
        feed.startOver(),
      ])
    }

    const outcomes = new Map<string, Outcome>()
    await changeWaiting(ids, item => {
      const at = tries.findIndex(tried => tried.item.id === item.id)
      const [tried, answer] = [tries[at], answers[at]]
      if (!tried || !answer) return item
      const outcome = unlessOutdated(answer, era)
      outcomes.set(item.id, outcome)
      if (!wasCutShort(outcome)) mayGoEarly.delete(item.id)
      if (outcome.kind !== 'interrupted') breaks.delete(item.id)
      else if (tries.length === 1 && server.connection.reach() === 'unreachable')
        breaks.set(item.id, (breaks.get(item.id) ?? 0) + 1)
      return settle(item, tried.send, outcome, stamp())
    })
    // What was kept only to be sent again leaves the phone with the next whole download.
    if (tries.some(({ send }) => send.resend && !feed.isLinked(send.content.facilityId)))
      await feed.startOver()
    return outcomes
  }

  function setTimer(): void {
    cancelTimer()
    // Reconnecting and signing in each start a run, so no timer is needed until then.
    if (stopped || !server.canSend()) return
    const now = host.now()
    const soonest = Math.min(...cases.open().map(item => waitLeft(item, now) || Infinity))
    if (soonest < Infinity) cancelTimer = host.after(soonest, () => void run())
  }

  const run = oneRunAtATime(async () => {
    const hadTurn = new Set<string>()
    let anyArrived = false
    while (!stopped && server.canSend()) {
      const ids = due()
      if (!ids.length) break
      // Slow sends can outlast a wait. A case that is due again goes after all have had a turn.
      if (ids.every(id => hadTurn.has(id))) hadTurn.clear()
      const next = ids.filter(id => !hadTurn.has(id))
      state.setState({ progress: { done: hadTurn.size, total: hadTurn.size + next.length } })

      const byId = await sendTogether(next.slice(0, batchSize))
      const outcomes = [...byId.values()]
      batchSize = nextBatchSize(batchSize, outcomes)
      for (const [id, outcome] of byId) if (!wasCutShort(outcome)) hadTurn.add(id)
      // The server limits the account, not the case, so the whole queue waits.
      const limit = outcomes.find(outcome => outcome.kind === 'throttled')
      if (limit) {
        await changeWaiting(due(), item => throttle(item, limit, stamp()))
        mayGoEarly.clear()
      }
      if (!outcomes.some(arrived)) continue
      anyArrived = true
      await metadata.update({ lastSentAt: host.now() })
    }
    if (stopped) return
    // Submit sends a case straight to "submitting", and the connection may go before its turn.
    if (!server.canSend()) {
      const stranded = cases.open().flatMap(({ id, status }) => (status === 'submitting' ? id : []))
      await changeWaiting(stranded, item => requeue(item, NO_CONNECTION, stamp()))
    }
    if (state.getState().progress) state.setState({ progress: null })
    setTimer()
    if (anyArrived) void refresher.refresh()
  })

  return {
    run,
    async cancelWaits() {
      for (const { id, nextTryAt } of cases.open()) if (nextTryAt !== null) mayGoEarly.add(id)
    },
    stop() {
      stopped = true
      cancelTimer()
    },
  }
}
