import {
  isInOutbox,
  RECORD_FORMAT,
  type CaseContent,
  type CaseEvent,
  type CaseForm,
  type CaseRecord,
  type CaseStatus,
  type FieldErrors,
  type HandoffState,
} from '@mcr/domain'

export type EditorStep = 'facility' | 'patient' | 'clinical' | 'review'

/** Content that is queued on top of the case's `version`. */
export interface Send {
  content: CaseContent
  /** False until a try ends without a clear refusal. */
  mayHaveArrived: boolean
  /** The server acknowledged this content once, and then lost it in a restore. */
  resend?: true
}

/** The user's changes that lost to another copy on the server. */
export interface Conflict {
  /** The version that she began from. Null when the server's copy may not stem from it. */
  base: CaseForm | null
  form: CaseForm
  format: number
  lineage: string
}

/** What the server says of a case beyond its content, such as who has seen it. */
export type ServerFacts = Omit<CaseRecord, keyof CaseContent | 'events' | 'receipt'>

/** A case, its events and its place in the queue: one value, since only one write is atomic. */
export interface LocalCase {
  id: string
  /** Given at creation, so that the queue's order does not depend on the clock. */
  order: number
  status: CaseStatus
  createdAt: string
  /** Oldest first: the server's, and among them this phone's moves that the server has not had. */
  events: CaseEvent[]

  /** The case as the user last left it, or the server's copy when she has changed nothing. */
  form: CaseForm
  /** The record format in which this copy was stored. An older one lacks the newer fields. */
  format: number
  step: EditorStep
  /** True when `form` has changes that are not queued. */
  edited: boolean
  /** What the server acknowledged, kept while there are changes on top of it. */
  base: CaseForm | null
  /** Changes when someone else's work replaces the form, which outdates an open editor. */
  lineage: string
  /** Kept until she re-applies or discards it. The next of `earlierConflicts` then shows. */
  conflict: Conflict | null
  earlierConflicts: Conflict[]

  /** Every send that has not settled, oldest first. */
  sends: Send[]
  errorCode: 'refused' | 'fault' | 'busy' | null
  lastError: string | null
  /** What the server refused, by field. */
  fieldErrors: FieldErrors
  /** Automatic tries used, of `MAX_TRIES`. */
  tries: number
  /** By `Device.now()`. */
  nextTryAt: number | null
  /** A copy that a refresh found, and that must wait for the send to settle. */
  serverCopy: CaseRecord | null

  reference: string | null
  version: number
  /** Each restore of the server begins an era. Versions compare only within one. */
  era: number
  /** The server's signed word that it accepted this version's content, and when. */
  receipt: string | null
  acceptedAt: string | null
  submittedAt: string | null
  /** Null until it is known for this version. */
  handoff: HandoffState | null
  /** As last fetched, which may be for an earlier version. */
  facts: ServerFacts | null
  /** A colleague has the case now. It stays on this phone only while it has unsent work. */
  reassigned: boolean
}

export const NOT_WAITING = {
  errorCode: null,
  lastError: null,
  fieldErrors: {},
  tries: 0,
  nextTryAt: null,
}

export const NO_CHANGES = { ...NOT_WAITING, edited: false, base: null, sends: [] }

export const blankCase = (id: string, form: CaseForm, createdAt: string): LocalCase => ({
  ...NO_CHANGES,
  id,
  order: 0,
  status: 'draft',
  createdAt,
  events: [],
  form,
  format: RECORD_FORMAT,
  step: 'review',
  lineage: '',
  conflict: null,
  earlierConflicts: [],
  serverCopy: null,
  reference: null,
  version: 0,
  era: 0,
  receipt: null,
  acceptedAt: null,
  submittedAt: null,
  handoff: null,
  facts: null,
  reassigned: false,
})

export const hasChanges = ({ edited, sends }: LocalCase): boolean => edited || sends.length > 0

/** True when the phone has something of this case that the server lacks. */
export const isUnsent = (item: LocalCase): boolean => hasChanges(item) || item.conflict !== null

/** An open case has a record of its own and is never evicted. */
export const isOpen = (item: LocalCase): boolean => item.status !== 'submitted' || isUnsent(item)

/** True while the case goes by itself, with no tap. */
export const isWaiting = ({ status }: LocalCase): boolean =>
  status === 'queued' || status === 'submitting'

export const canTakeBack = ({ status, sends }: LocalCase): boolean =>
  isInOutbox(status) &&
  status !== 'submitting' &&
  !sends.some(send => send.mayHaveArrived || send.resend)

/** A queued case that can be taken back is edited that way, so that it does not go meanwhile. */
export const canEdit = (item: LocalCase): boolean =>
  !item.conflict && !(isWaiting(item) && canTakeBack(item))

export const canDiscardEdit = ({ edited, base, sends }: LocalCase): boolean =>
  edited && (base !== null || sends.length > 0)
