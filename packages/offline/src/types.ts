import type {
  CaseEvent,
  CaseForm,
  CaseRecord,
  CaseStatus,
  Day,
  DuplicateNotice,
  DuplicateProbe,
  FieldErrors,
  HandoffState,
  KnownPatient,
  User,
} from '@mcr/domain'
import type { StoreApi } from 'zustand/vanilla'
import type { Cipher } from './ports'
import type { LocalReference } from './workspace/referenceStore'

export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>

export type EditorStep = 'facility' | 'patient' | 'clinical' | 'review'

export interface LocalCase {
  id: string
  /** Given at creation, so that the queue's order does not depend on the clock. */
  order: number
  status: CaseStatus
  /** The case as the user last left it, or the server's copy when there is no edit. */
  form: CaseForm
  step: EditorStep
  version: number
  reference: string | null
  handoff: HandoffState | null
  createdAt: string
  submittedAt: string | null
  lastError: string | null
  /** What the server refused, by field. */
  fieldErrors: FieldErrors
  /** Automatic tries used, of `MAX_TRIES`. */
  tries: number
  /** By `Device.now()`. */
  nextTryAt: number | null
  /** Phone and server events without repeats, oldest first. */
  events: CaseEvent[]
  /** Local edits that lost to the server's copy, held until re-applied or discarded. */
  conflict: CaseForm | null
}

export interface WorkspaceState {
  user: User
  /** Null until the first whole download. */
  reference: LocalReference | null
  /** Every case that is not submitted, and any that holds a conflict, in creation order. */
  open: LocalCase[]
  /** Own submitted cases, newest first. Null until `loadNotified`, so that unlocking stays quick. */
  notified: LocalCase[] | null
  /** False when the server may hold own cases that the phone does not keep. */
  notifiedIsWhole: boolean
  recentConditionIds: string[]
  /** Set while the queue runs. */
  progress: { done: number; total: number } | null
  refreshing: boolean
  lastSentAt: number | null
  /** True when the token has expired or was refused: cases stay but are not sent. */
  needsSignIn: boolean
  /** When offline unlock ends, by `Device.now()`. */
  unlockEndsAt: number
  /** Stored records that could not be read. They are left as they are. */
  unreadableRecords: number
  /** Rises when links or scope change, so that the app drops what it has cached. */
  accessEpoch: number
}

/** One unlocked user's data. A write resolves once it is stored and rejects when it is not. */
export interface Workspace {
  state: Watchable<WorkspaceState>

  findCase(id: string): Promise<LocalCase | undefined>
  loadNotified(): Promise<void>
  /**
   * Creates the draft, or saves an edit to a draft, failed or returned case. `baseVersion` is the
   * version that the editor opened: an edit of an older one is held as a conflict.
   */
  saveEdit(id: string, form: CaseForm, step: EditorStep, baseVersion: number): Promise<void>
  /** Validates the saved form, then queues or sends it. Pressing twice does no harm. */
  submit(id: string): Promise<void>
  deleteDraft(id: string): Promise<void>
  /**
   * Rejects with the domain's message when the date does not fit the case. `copy` is the server's,
   * for an own case that the phone does not keep.
   */
  reportDeath(id: string, dateOfDeath: Day, copy?: CaseRecord): Promise<void>
  /**
   * `merged` is the server's copy with the re-applied fields; null discards the local edits. A
   * submitted case is queued as its next version, and an editable one is left for Submit.
   */
  resolveConflict(id: string, merged: CaseForm | null): Promise<void>
  retry(id: string): Promise<void>
  submitAll(): Promise<void>
  localDuplicates(id: string, probe: DuplicateProbe): Promise<DuplicateNotice[]>

  /** Reads the patient cache, after which `searchPatients` answers from memory. */
  loadPatients(): Promise<void>
  /** Best first; blank text gives the most recent patients. Includes those of unsent cases. */
  searchPatients(typed: string): KnownPatient[]
  rememberPatients(patients: KnownPatient[]): Promise<void>

  /** Fetches what changed on the server. Never rejects. */
  refresh(): Promise<void>
  /** Stores the user as an answer from the server has just described her. */
  keepUser(user: User): Promise<void>
  /** Runs any other API call with the token, and acts on a 401, a suspension or a lost link. */
  withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result>
  /** The user's cipher, for files kept outside the store. */
  cipher: Cipher
}
