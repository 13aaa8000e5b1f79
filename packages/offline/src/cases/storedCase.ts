import {
  canMove,
  isInOutbox,
  type CaseContent,
  type CaseForm,
  type CaseRecord,
  type CaseStatus,
} from '@mcr/domain'
import { instantOf } from '../time'
import type { LocalCase } from '../types'

/** Content that was queued on top of a version, and that the server may therefore hold. */
export interface Send {
  version: number
  content: CaseContent
}

/** An edit that lost to a newer copy on the server. */
export interface ConflictingEdit {
  baseVersion: number
  form: CaseForm
}

/** A case, its events and its place in the queue: one value, since only one write is atomic. */
export interface StoredCase extends LocalCase {
  /** True when `form` was changed after it was last queued or received. */
  edited: boolean
  /** Every send that has not settled. The last is the one to make. */
  sends: Send[]
  /** The newest copy that a refresh found while the case was unsent. */
  serverCopy: CaseRecord | null
  /** `conflict` shows the last of these. */
  heldEdits: ConflictingEdit[]
}

/** Who changes a case, and when. Passing it in keeps the changes free of effects. */
export interface EventStamp {
  userId: string
  now: number
  newId(): string
}

/** A link that keeps breaking adds events without end, and one value must stay small. */
const MAX_EVENTS = 200

export const NOT_WAITING = { lastError: null, fieldErrors: {}, tries: 0, nextTryAt: null }

export const blankCase = (id: string, form: CaseForm, createdAt: string): StoredCase => ({
  ...NOT_WAITING,
  id,
  order: 0,
  status: 'draft',
  form,
  step: 'review',
  version: 0,
  reference: null,
  handoff: null,
  createdAt,
  submittedAt: null,
  events: [],
  conflict: null,
  edited: false,
  sends: [],
  serverCopy: null,
  heldEdits: [],
})

export const isUnsent = ({ status }: StoredCase): boolean =>
  status === 'draft' || isInOutbox(status)

/** True when the phone holds something of this case that the server does not. */
export const hasLocalWork = (stored: StoredCase): boolean =>
  isUnsent(stored) || stored.edited || stored.conflict !== null

/** An open case has a record of its own and is never evicted. */
export const isOpen = ({ status, conflict }: StoredCase): boolean =>
  status !== 'submitted' || conflict !== null

export const inCreationOrder = (first: StoredCase, second: StoredCase): number =>
  first.order - second.order

export const withConflictingEdits = (
  stored: StoredCase,
  heldEdits: ConflictingEdit[],
): StoredCase => ({
  ...stored,
  heldEdits,
  conflict: heldEdits.at(-1)?.form ?? null,
})

/** A later state of the same edit takes the place of the earlier one. */
export const keepAsConflict = (stored: StoredCase, edit: ConflictingEdit): StoredCase =>
  withConflictingEdits(stored, [
    ...stored.heldEdits.filter(held => held.baseVersion !== edit.baseVersion),
    edit,
  ])

export interface MoveDetails {
  note?: string
  /** Set for a move that the server made, whose own event will replace this one. */
  version?: number
}

export function withEvent(
  stored: StoredCase,
  fromStatus: CaseStatus | null,
  stamp: EventStamp,
  { note = '', version }: MoveDetails = {},
): StoredCase {
  const earlier = stored.events.filter(event => event.version !== version)
  if (earlier.length >= MAX_EVENTS) {
    const oldestTry = earlier.findIndex(e => e.fromStatus === 'queued' && e.version === null)
    if (oldestTry >= 0) earlier.splice(oldestTry, earlier[oldestTry + 1]?.version === null ? 2 : 1)
  }
  const event = {
    id: stamp.newId(),
    caseId: stored.id,
    fromStatus,
    toStatus: stored.status,
    at: instantOf(stamp.now),
    byUserId: stamp.userId,
    note,
    version: version ?? null,
  }
  return { ...stored, events: [...earlier, event] }
}

export function move(
  stored: StoredCase,
  status: CaseStatus,
  stamp: EventStamp,
  details?: MoveDetails,
): StoredCase {
  if (!canMove(stored.status, status))
    throw new Error(`A case cannot go from ${stored.status} to ${status}`)
  return withEvent({ ...stored, status }, stored.status, stamp, details)
}
