import type {
  CaseChanges,
  CaseReceipt,
  CaseRecord,
  CaseSubmission,
  Credentials,
  Health,
  PatientChanges,
  Reference,
  SendAnswer,
  SignInAnswer,
  SyncState,
  User,
} from '@mcr/domain'
import type { ApiError } from '../errors'
import type { DeviceCalls } from './deviceCalls'

export interface SyncPoints {
  cases: string
  patients: string
}

/** The server as the phone needs it. A call rejects with an `ApiError` or a `ConnectionError`. */
export interface Transport extends DeviceCalls {
  health(): Promise<Health>
  /** With the user's last token, strangers' wrong guesses do not make this phone wait. */
  signIn(credentials: Credentials, lastToken?: string): Promise<SignInAnswer>
  syncState(token: string, points: SyncPoints): Promise<SyncState>
  me(token: string): Promise<User>
  fetchReference(token: string): Promise<Reference>
  caseChanges(token: string, since: string, cursor: string | null): Promise<CaseChanges>
  patientChanges(token: string, since: string): Promise<PatientChanges>
  fetchCase(token: string, id: string): Promise<CaseRecord>
  /** With `since`, the answer may also bring what a refresh would. */
  sendCase(token: string, submission: CaseSubmission, since?: SyncPoints): Promise<SendAnswer>
  /** One answer for each case, in order. */
  sendBatch(token: string, submissions: CaseSubmission[]): Promise<(CaseReceipt | ApiError)[]>
}
