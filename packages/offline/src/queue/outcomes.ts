import { sameContent, type CaseRecord, type FieldErrors, type SendAnswer } from '@mcr/domain'
import { move, type EventStamp } from '../cases/history'
import type { LocalCase, Send } from '../cases/localCase'
import { carryOnAfter, takeReceipt } from '../cases/receipts'
import { takeConflict, takeWaitingCopy } from '../cases/serverCopies'
import { HOUR, MINUTE, SECOND } from '../time'

/** The wait after each try that came to nothing. There is none after the last. */
const WAITS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE]
export const MAX_TRIES = WAITS.length + 1
export const LONGEST_WAIT = HOUR

/** What became of one send. Only `faulted` can use a try. */
export type Outcome =
  | { kind: 'accepted'; receipt: SendAnswer }
  | { kind: 'conflict'; copy: CaseRecord }
  /** A colleague has the case now. `proposed` when the server kept the change for an official. */
  | { kind: 'reassigned'; proposed: boolean }
  | { kind: 'refused'; reason: string; fields: FieldErrors }
  | { kind: 'throttled'; reason: string; wait: number }
  | { kind: 'signedOut'; reason: string }
  | { kind: 'faulted'; reason: string }
  /** The connection or the server went, which says nothing about the case. */
  | { kind: 'interrupted'; reason: string }
  /** A batch failed as a whole, and which of its cases is to blame is not known. */
  | { kind: 'batchFailed'; reason: string }

/** Until the next automatic try. One that seems longer than any we set comes from a clock that jumped. */
export function waitLeft({ nextTryAt }: LocalCase, now: number): number {
  const left = (nextTryAt ?? now) - now
  return left > 0 && left <= LONGEST_WAIT ? left : 0
}

const markSend = (item: LocalCase, { content }: Send, mayHaveArrived: boolean): LocalCase => ({
  ...item,
  sends: item.sends.map(send =>
    sameContent(send.content, content) ? { ...send, mayHaveArrived } : send,
  ),
})

export const beginSend = (item: LocalCase, send: Send, stamp: EventStamp): LocalCase =>
  markSend(move(item, 'submitting', stamp), send, true)

export const requeue = (item: LocalCase, note: string, stamp: EventStamp): LocalCase =>
  item.status === 'submitting' ? move(item, 'queued', stamp, { note }) : item

export const throttle = (
  item: LocalCase,
  { reason, wait }: { reason: string; wait: number },
  stamp: EventStamp,
): LocalCase => ({
  ...requeue(item, reason, stamp),
  errorCode: 'busy',
  lastError: reason,
  nextTryAt: stamp.now + wait,
})

/** A send ahead of its time, after a tap or a reconnect, uses no try and leaves the wait running. */
function afterFault(item: LocalCase, reason: string, stamp: EventStamp): LocalCase {
  const faulted: LocalCase = { ...item, errorCode: 'fault', lastError: reason }
  if (item.tries && waitLeft(item, stamp.now)) return requeue(faulted, reason, stamp)
  const wait = WAITS[item.tries]
  const tried = { ...faulted, tries: item.tries + 1, nextTryAt: wait ? stamp.now + wait : null }
  return move(tried, wait ? 'queued' : 'failed', stamp, { note: reason })
}

function applyOutcome(item: LocalCase, sent: Send, outcome: Outcome, stamp: EventStamp): LocalCase {
  // A clear refusal shows that this try stored nothing.
  const unstored = markSend(item, sent, sent.mayHaveArrived)
  const noError = { errorCode: null, lastError: null }
  switch (outcome.kind) {
    case 'accepted':
      return takeReceipt(item, sent, outcome.receipt, stamp)
    case 'conflict':
      return takeConflict(item, outcome.copy, stamp)
    case 'reassigned':
      return carryOnAfter({ ...move(item, 'submitted', stamp), reassigned: true }, sent, stamp)
    case 'refused': {
      const { reason: lastError, fields: fieldErrors } = outcome
      // A resend that is refused must not stand for ever in the way of her own changes.
      const sends = unstored.sends.map(({ resend, ...send }) =>
        resend ? { ...send, mayHaveArrived: true } : send,
      )
      const isOvertaken = !sameContent(sends.at(-1)?.content ?? sent.content, sent.content)
      if (isOvertaken) return requeue({ ...unstored, sends }, lastError, stamp)
      const failed = move(unstored, 'failed', stamp, { note: lastError })
      return { ...failed, errorCode: 'refused', lastError, fieldErrors, nextTryAt: null }
    }
    case 'throttled':
      return throttle(unstored, outcome, stamp)
    case 'signedOut':
      return { ...requeue(unstored, outcome.reason, stamp), ...noError }
    case 'faulted':
      return afterFault(item, outcome.reason, stamp)
    case 'interrupted':
    case 'batchFailed':
      return { ...requeue(item, outcome.reason, stamp), ...noError }
  }
}

/** `sent` is the send as it was before this try. */
export function settle(
  item: LocalCase,
  sent: Send,
  outcome: Outcome,
  stamp: EventStamp,
): LocalCase {
  const settled = applyOutcome({ ...item, serverCopy: null }, sent, outcome, stamp)
  return takeWaitingCopy(settled, settled.reassigned ? null : item.serverCopy, stamp)
}
