import { caseFormOf, sameContent, type CaseReceipt, type CaseRecord } from '@mcr/domain'
import { instantOf } from '../time'
import { saySame } from './forms'
import { mergeEvents } from './history'
import {
  blankCase,
  keepAsConflict,
  isUnsent,
  move,
  NOT_WAITING,
  type EventStamp,
  type StoredCase,
} from './storedCase'

/** How a case on the phone meets what the server says of it. */

const NOTHING_UNSENT = { ...NOT_WAITING, edited: false, sends: [], serverCopy: null }

const newer = (copy: CaseRecord, other: CaseRecord | null): CaseRecord =>
  other && other.version > copy.version ? other : copy

const withFactsOf = (stored: StoredCase, copy: CaseRecord): StoredCase => ({
  ...stored,
  status: copy.status,
  version: copy.version,
  reference: copy.reference,
  handoff: copy.handoff,
  submittedAt: copy.submittedAt,
  events: mergeEvents(stored.events, copy.events),
})

/** The server's copy wins. Local work that says something else is held for the user. */
function yieldTo(stored: StoredCase, copy: CaseRecord, now: number): StoredCase {
  const form = caseFormOf(copy)
  const taken = { ...withFactsOf(stored, copy), ...NOTHING_UNSENT, form }
  const loses = (stored.edited || stored.sends.length > 0) && !saySame(stored.form, form, now)
  return loses ? keepAsConflict(taken, { baseVersion: stored.version, form: stored.form }) : taken
}

/** What a refresh does with a copy. It never touches unsent work, but keeps the copy beside it. */
export function takeCopy(
  stored: StoredCase | undefined,
  copy: CaseRecord,
  now: number,
): StoredCase {
  if (!stored) return withFactsOf(blankCase(copy.id, caseFormOf(copy), copy.createdAt), copy)
  if (copy.version < stored.version) return stored
  if (isUnsent(stored)) return { ...stored, serverCopy: newer(copy, stored.serverCopy) }
  return copy.version === stored.version ? withFactsOf(stored, copy) : yieldTo(stored, copy, now)
}

export function takeReceipt(
  stored: StoredCase,
  receipt: CaseReceipt,
  stamp: EventStamp,
): StoredCase {
  const { status, version, reference } = receipt
  const sent = stored.sends.at(-1)
  const settled = {
    ...move(stored, status, stamp, { version }),
    ...NOTHING_UNSENT,
    form: sent ? caseFormOf(sent.content) : stored.form,
    version,
    reference,
    handoff: null,
    submittedAt: stored.submittedAt ?? instantOf(stamp.now),
  }
  return stored.serverCopy ? takeCopy(settled, stored.serverCopy, stamp.now) : settled
}

/**
 * What a 409 does. When the server holds nothing but an earlier send of this phone, whose answer
 * was lost, the later edit goes on top of it. Anyone else's change wins.
 */
export function takeConflict(
  stored: StoredCase,
  answered: CaseRecord,
  stamp: EventStamp,
): StoredCase {
  const copy = newer(answered, stored.serverCopy)
  const { status, version, reference } = copy
  const latest = stored.sends.at(-1)
  const isOwnSend =
    status === 'submitted' &&
    stored.sends.some(send => send.version + 1 === version && sameContent(send.content, copy))
  if (!latest || !isOwnSend || sameContent(latest.content, copy))
    return yieldTo(move(stored, status, stamp, { version }), copy, stamp.now)

  const note = 'An earlier send had arrived. The later changes follow it.'
  return {
    ...move(stored, 'queued', stamp, { note }),
    version,
    reference,
    sends: [{ version, content: latest.content }],
  }
}
