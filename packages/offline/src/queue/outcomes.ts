import type { CaseReceipt, CaseRecord, CaseSubmission, FieldErrors } from '@mcr/domain'
import { unsentEvents } from '../cases/history'
import { takeConflict, takeReceipt } from '../cases/serverCopies'
import { move, type EventStamp, type StoredCase } from '../cases/storedCase'
import { HOUR, MINUTE, SECOND } from '../time'

/** The wait after each try that came to nothing. There is none after the last. */
const WAITS = [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE]
export const MAX_TRIES = WAITS.length + 1
export const LONGEST_WAIT = HOUR

/** What became of one send. Only `faulted` uses a try. */
export type Outcome =
  | { kind: 'accepted'; receipt: CaseReceipt }
  | { kind: 'conflict'; copy: CaseRecord }
  | { kind: 'refused'; reason: string; fields: FieldErrors }
  | { kind: 'faulted'; reason: string }
  | { kind: 'throttled'; reason: string; wait: number }
  /** The connection or the session was lost, which says nothing about the case. */
  | { kind: 'interrupted'; reason: string }
  /** A batch failed as a whole, and which of its cases is to blame is not known. */
  | { kind: 'batchFailed'; reason: string }

export const isWaiting = ({ status }: StoredCase): boolean =>
  status === 'queued' || status === 'submitting'

/** A wait that seems longer than any we set comes from a clock that jumped. */
export const isDue = (stored: StoredCase, now: number): boolean =>
  isWaiting(stored) &&
  (stored.nextTryAt === null || stored.nextTryAt <= now || stored.nextTryAt > now + LONGEST_WAIT)

export const beginSend = (stored: StoredCase, stamp: EventStamp): StoredCase =>
  stored.status === 'queued' ? { ...move(stored, 'submitting', stamp), nextTryAt: null } : stored

export const requeue = (stored: StoredCase, note: string, stamp: EventStamp): StoredCase =>
  stored.status === 'submitting' ? move(stored, 'queued', stamp, { note }) : stored

export const withNextTry = (stored: StoredCase, nextTryAt: number | null): StoredCase =>
  stored.status === 'queued' && stored.nextTryAt !== nextTryAt ? { ...stored, nextTryAt } : stored

export function submissionOf({ id, createdAt, events, sends }: StoredCase): CaseSubmission {
  const send = sends.at(-1)
  if (!send) throw new Error('A case was queued without its content')
  return {
    ...send.content,
    id,
    version: send.version,
    createdAt,
    events: unsentEvents(events).map(({ caseId, byUserId, version, ...event }) => event),
  }
}

const fail = (stored: StoredCase, reason: string, stamp: EventStamp): StoredCase => ({
  ...move(stored, 'failed', stamp, { note: reason }),
  lastError: reason,
})

function useTry(stored: StoredCase, reason: string, stamp: EventStamp): StoredCase {
  const wait = WAITS[stored.tries]
  const tried = { ...stored, tries: stored.tries + 1, lastError: reason }
  if (wait === undefined) return fail(tried, reason, stamp)
  return withNextTry(requeue(tried, reason, stamp), stamp.now + wait)
}

export function settle(stored: StoredCase, outcome: Outcome, stamp: EventStamp): StoredCase {
  switch (outcome.kind) {
    case 'accepted':
      return takeReceipt(stored, outcome.receipt, stamp)
    case 'conflict':
      return takeConflict(stored, outcome.copy, stamp)
    case 'refused':
      return { ...fail(stored, outcome.reason, stamp), fieldErrors: outcome.fields }
    case 'faulted':
      return useTry(stored, outcome.reason, stamp)
    case 'throttled':
    case 'batchFailed':
      return { ...requeue(stored, outcome.reason, stamp), lastError: outcome.reason }
    case 'interrupted':
      return requeue(stored, outcome.reason, stamp)
  }
}
