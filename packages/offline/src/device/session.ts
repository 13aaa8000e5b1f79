import type { SignInAnswer, TokenClaims } from '@mcr/domain'
import { jwtDecode } from 'jwt-decode'
import { DAY, MINUTE, SECOND } from '../time'

export interface Verifier {
  salt: string
  hash: string
}

/** What lets an account unlock and send. Its times are the server's. */
export interface Session {
  fullName: string
  token: string
  signedInAt: number
  expiresAt: number
  lastUsedAt: number
  /** Null once the password is known to have changed. */
  verifier: Verifier | null
  /** The server's words about that change, which a restore of its database may have made. */
  passwordAdvice?: string
  wrongGuesses: number
  lastGuessAt: number
  /** Set once the server has answered this token with 401. */
  refused?: 'ended' | 'restored'
  /** When the latest case that an official was notified of joined her list. */
  announcedUpTo?: string
}

const OFFLINE_UNLOCK = 7 * DAY
const FREE_GUESSES = 5
const FIRST_GUESS_WAIT = 30 * SECOND
const LONGEST_GUESS_WAIT = 60 * MINUTE

const CASES_KEPT = 'Your cases are still on this phone.'
const UNLOCK_ENDED = `Offline unlock has ended. Sign in with a connection. ${CASES_KEPT}`
const PASSWORD_CHANGED = 'Your password was changed. Sign in with the new one.'

export const issuedAt = ({ accessToken }: SignInAnswer): number =>
  jwtDecode<TokenClaims>(accessToken).iat * SECOND

export const sessionOf = (answer: SignInAnswer, verifier: Verifier): Session => ({
  fullName: answer.user.fullName,
  token: answer.accessToken,
  signedInAt: issuedAt(answer),
  expiresAt: jwtDecode<TokenClaims>(answer.accessToken).exp * SECOND,
  lastUsedAt: issuedAt(answer),
  verifier,
  wrongGuesses: 0,
  lastGuessAt: 0,
})

export const unlockEndsAt = (session: Session): number => session.signedInAt + OFFLINE_UNLOCK

export function whyNoUnlock(session: Session, now: number): string | null {
  if (!session.verifier) return `${session.passwordAdvice ?? PASSWORD_CHANGED} ${CASES_KEPT}`
  return now < unlockEndsAt(session) ? null : UNLOCK_ENDED
}

export const canUnlock = (session: Session, now: number): boolean => !whyNoUnlock(session, now)

export const hasUsableToken = (session: Session | null, now: number): boolean =>
  session?.verifier != null && !session.refused && now < session.expiresAt

/** How long until the password may be tried again. It doubles with each wrong guess. */
export function guessWait({ wrongGuesses, lastGuessAt }: Session, now: number): number {
  if (wrongGuesses < FREE_GUESSES) return 0
  const wait = Math.min(FIRST_GUESS_WAIT * 2 ** (wrongGuesses - FREE_GUESSES), LONGEST_GUESS_WAIT)
  return Math.min(Math.max(lastGuessAt + wait - now, 0), wait)
}
