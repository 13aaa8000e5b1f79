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
  /** Null once the password is known to have been reset. */
  verifier: Verifier | null
  wrongGuesses: number
  lastGuessAt: number
}

const OFFLINE_UNLOCK = 7 * DAY
const FREE_GUESSES = 5
const FIRST_GUESS_WAIT = 30 * SECOND
const LONGEST_GUESS_WAIT = 60 * MINUTE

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

export const canUnlock = (session: Session | null, now: number): session is Session =>
  session?.verifier != null && now < unlockEndsAt(session)

export const hasLiveToken = (session: Session | null, now: number): boolean =>
  session?.verifier != null && now < session.expiresAt

/** How long until the password may be tried again. It doubles with each wrong guess. */
export function guessWait({ wrongGuesses, lastGuessAt }: Session, now: number): number {
  if (wrongGuesses < FREE_GUESSES) return 0
  const wait = Math.min(FIRST_GUESS_WAIT * 2 ** (wrongGuesses - FREE_GUESSES), LONGEST_GUESS_WAIT)
  return Math.min(Math.max(lastGuessAt + wait - now, 0), wait)
}
