import type { LocalCase } from '../cases/localCase'
import type { Reach } from '../device/connection'
import { SERVER_NOT_ANSWERING } from '../errors'
import { SECOND } from '../time'
import { MAX_TRIES, waitLeft } from './outcomes'

export interface Circumstances {
  reach: Reach
  needsSignIn: boolean
  now: number
}

export type NotSentCode =
  | 'draft'
  | 'edited'
  | 'conflict'
  | 'sending'
  | 'refused'
  | 'gaveUp'
  | Exclude<Reach, 'online'>
  | 'signIn'
  | 'busy'
  | 'backingOff'
  | 'inLine'

export interface NotSent {
  code: NotSentCode
  /** Whole sentences. */
  message: string
}

/** The present cause outranks what an earlier try met. */
function codeFor(item: LocalCase, { reach, needsSignIn, now }: Circumstances): NotSentCode | null {
  switch (item.status) {
    case 'draft':
      return 'draft'
    case 'submitting':
      return 'sending'
    case 'failed':
      return item.errorCode === 'fault' ? 'gaveUp' : 'refused'
    case 'queued':
      if (reach !== 'online') return reach
      if (needsSignIn) return 'signIn'
      if (!item.errorCode || !waitLeft(item, now)) return 'inLine'
      return item.errorCode === 'busy' ? 'busy' : 'backingOff'
    case 'submitted':
    case 'returned':
      return item.conflict ? 'conflict' : item.edited ? 'edited' : null
  }
}

function countdown(item: LocalCase, now: number): string {
  const seconds = Math.ceil(waitLeft(item, now) / SECOND)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

/** Why the server lacks something that the phone has of this case. Null when it has everything. */
export function whyNotSent(item: LocalCase, circumstances: Circumstances): NotSent | null {
  const code = codeFor(item, circumstances)
  if (!code) return null
  const error = (item.lastError ?? '').replace(/[^.!?]$/, '$&.')
  const wait = countdown(item, circumstances.now)
  const causes: Record<NotSentCode, string> = {
    draft: 'Not submitted yet.',
    edited: 'Your changes are not sent until you submit them.',
    conflict: 'Your changes are not sent, since the server has another version. Compare the two.',
    sending: 'Sending now.',
    refused: error,
    gaveUp: `${error} After ${MAX_TRIES} tries, it waits for Retry.`,
    noNetwork: 'Waiting for a connection.',
    connecting: 'Waiting for the server to answer.',
    notAnswering: `${SERVER_NOT_ANSWERING}. The app keeps trying.`,
    unreachable: `${SERVER_NOT_ANSWERING}, or this network does not reach it. The app keeps trying.`,
    signIn: 'Waiting for you to sign in.',
    busy: `The server is busy. Next try in ${wait}.`,
    backingOff: `${error} Try ${item.tries + 1} of ${MAX_TRIES} in ${wait}.`,
    inLine: 'Waiting its turn.',
  }
  const sentences = [
    item.sends.some(send => send.resend) &&
      'The server no longer lists this version, so it goes again.',
    item.reassigned && 'A colleague has this case now, so an official decides on your changes.',
    causes[code],
  ]
  return { code, message: sentences.filter(Boolean).join(' ') }
}
