import {
  attentionStateSchema,
  handInAnswerSchema,
  referenceSchema,
  signInAnswerSchema,
  type AttentionState,
  type CaseSubmission,
  type PasswordChange,
  type PasswordReset,
  type Reference,
  type SignInAnswer,
} from '@mcr/domain'
import { MINUTE } from '../time'
import { gzipped, type CallApi } from './api'

export interface HandIn {
  cases: CaseSubmission[]
  /** How many unsent cases are not among them, such as drafts. */
  leftBehind: number
}

/** The part of the `Transport` that is about accounts, and not about the queue or the refresh. */
export interface DeviceCalls {
  changePassword(token: string, change: PasswordChange): Promise<SignInAnswer>
  redeemResetCode(reset: PasswordReset): Promise<SignInAnswer>
  /** The reference data without the national list of facilities. */
  fetchConditions(token: string): Promise<Reference>
  fetchAttention(token: string): Promise<AttentionState>
  /** Takes a suspended account's token. */
  handIn(token: string, handIn: HandIn): Promise<{ taken: number }>
}

const POST = { method: 'POST', timeout: MINUTE }

export const deviceCalls = (call: CallApi): DeviceCalls => ({
  changePassword: (token, data) =>
    call(signInAnswerSchema, { ...POST, url: '/me/password', token, data }),
  redeemResetCode: data => call(signInAnswerSchema, { ...POST, url: '/auth/reset', data }),
  fetchConditions: token =>
    call(referenceSchema, { url: '/reference', params: { facilities: false }, token }),
  fetchAttention: token => call(attentionStateSchema, { url: '/attention', token }),
  handIn: (token, handIn) =>
    call(handInAnswerSchema, {
      ...gzipped('/cases/hand-in', token, handIn),
      timeout: MINUTE,
    }),
})
