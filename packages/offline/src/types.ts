import type { User } from '@mcr/domain'
import type { StoreApi } from 'zustand/vanilla'
import type { LocalCase } from './cases/localCase'
import type { Reach } from './device/connection'
import type { Cipher } from './ports'
import type { CaseActions } from './workspace/caseActions'
import type { PatientActions } from './workspace/patientCache'
import type { LocalReference } from './workspace/referenceStore'

export type { LocalCase }

export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>

/** A send that found its case reassigned. It holds nothing that the server said of the case. */
export interface ReassignedNotice {
  id: string
  reference: string | null
  /** True when the server kept her update as a proposed change. */
  proposed: boolean
}

export interface WorkspaceState {
  user: User
  /** Null until the first whole download. */
  reference: LocalReference | null
  /** Every case that is not submitted, and any with unsent changes, in creation order. */
  open: LocalCase[]
  /** Own submitted cases, newest first. Null until `loadNotified`, so that unlocking stays quick. */
  notified: LocalCase[] | null
  /** False when the server may hold own cases that the phone does not keep. */
  notifiedIsWhole: boolean
  recentConditionIds: string[]
  reassigned: ReassignedNotice[]
  reach: Reach
  /** Set while the queue runs. */
  progress: { done: number; total: number } | null
  refreshing: boolean
  /** Why the last refresh of her cases failed. Null once one succeeds. */
  refreshError: string | null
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
export interface Workspace extends CaseActions, PatientActions {
  state: Watchable<WorkspaceState>

  findCase(id: string): Promise<LocalCase | undefined>
  loadNotified(): Promise<void>
  dismissReassigned(id: string): Promise<void>

  /** Fetches what changed on the server. Never rejects. */
  refresh(): Promise<void>
  /** Stores the user as an answer from the server has just described her. */
  keepUser(user: User): Promise<void>
  /** Runs any other API call with the token, and acts on a 401, a suspension or a lost link. */
  withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result>
  /** The user's cipher, for files kept outside the store. */
  cipher: Cipher
}
