import type { SessionFacts } from '../workspace/openWorkspace'
import type { Account, DeviceFacts } from './context'
import { canUnlock, hasUsableToken, unlockEndsAt, whyNoUnlock } from './session'
import type { Timekeeper } from './timekeeper'
import type { CachedAccount, DeviceState } from './types'
import { wipeInWords } from './wipe'

const SERVER_RESTORED =
  'The server was restored from a backup, so everyone must sign in again. This phone then sends it any of your cases that it lacks.'
const NO_ONE_CAN_UNLOCK =
  'No account on this phone can be unlocked offline now. Sign in with a connection. Your cases are still here.'

export const sessionFactsOf = ({ session, renewing }: Account, time: Timekeeper): SessionFacts => ({
  needsSignIn: !renewing && !hasUsableToken(session, time.latest()),
  unlockEndsAt: session ? unlockEndsAt(session) + time.correction() : 0,
})

/** A colleague who signed out still knows the phone's passcode, so their account counts too. */
export const needsPassword = ({ accounts }: DeviceFacts, clockSuspect: boolean): boolean =>
  accounts.length > 1 || clockSuspect

const cachedAccounts = (accounts: Account[], now: number): CachedAccount[] =>
  accounts
    .flatMap(({ slot, session }) => (session ? [{ slot, session }] : []))
    .sort((first, second) => second.session.lastUsedAt - first.session.lastUsedAt)
    .map(({ slot, session }) => ({
      userId: slot.userId,
      username: slot.username,
      fullName: session.fullName,
      canUnlock: canUnlock(session, now),
      notice:
        whyNoUnlock(session, now) ?? (session.refused === 'restored' ? SERVER_RESTORED : null),
    }))

/** Unless someone asked for Sign-in, a phone with one user is taken to be in that user's hands. */
function addresseeOf(facts: DeviceFacts, signedIn: CachedAccount[]): string | null {
  if (facts.addressee || facts.askedToSignIn) return facts.addressee
  if (facts.activeAccount) return facts.activeAccount.slot.username
  const [only, another] = facts.accounts.length ? signedIn : facts.wipes
  return only && !another ? only.username : null
}

export function deviceStateOf(facts: DeviceFacts, time: Timekeeper, online: boolean): DeviceState {
  const { ready, demo, helpPhone, activeAccount, locked, askedToSignIn, fault } = facts
  const clockSuspect = time.isSuspect()
  const accounts = cachedAccounts(facts.accounts, time.latest())
  const unlockable = accounts.some(account => account.canUnlock)
  const lockedGate = unlockable ? 'unlock' : 'signIn'
  const gate = askedToSignIn ? 'signIn' : locked ? lockedGate : null

  const addressee = addresseeOf(facts, accounts)
  const returning = accounts.find(({ username }) => username === addressee)
  // Once she is back at work, an old wipe is no reason for a gate.
  const wipe = !(gate && returning) && facts.wipes.find(({ username }) => username === addressee)
  const forAnyone = accounts.length && !unlockable ? NO_ONE_CAN_UNLOCK : null
  const whySignIn = returning ? returning.notice : forAnyone

  return {
    ready,
    online,
    demo,
    helpPhone,
    clockSuspect,
    accounts,
    gate,
    passwordOnly: needsPassword(facts, clockSuspect),
    workspace: activeAccount?.open?.workspace ?? null,
    canDismissSignIn: askedToSignIn && (!locked || unlockable),
    returningUser: returning?.username ?? null,
    notice: wipe ? wipeInWords(wipe) : (fault ?? (gate === 'signIn' ? whySignIn : null)),
  }
}
