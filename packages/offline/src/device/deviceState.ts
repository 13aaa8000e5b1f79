import type { CachedAccount, DeviceState } from './types'
import type { SessionFacts } from '../workspace/openWorkspace'
import type { Account, DeviceFacts } from './context'
import { canUnlock, hasLiveToken, unlockEndsAt } from './session'

export const UNLOCK_ENDED =
  'Offline unlock has ended. Sign in with a connection. Your cases are still on this phone.'

interface Surroundings {
  now: number
  online: boolean
  clockSuspect: boolean
}

export const hasUsableToken = ({ session, refusedToken }: Account, now: number): boolean =>
  hasLiveToken(session, now) && session?.token !== refusedToken

export const sessionFactsOf = (account: Account, now: number): SessionFacts => ({
  needsSignIn: !account.renewing && !hasUsableToken(account, now),
  unlockEndsAt: account.session ? unlockEndsAt(account.session) : 0,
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
    }))

export function deviceStateOf(facts: DeviceFacts, surroundings: Surroundings): DeviceState {
  const { ready, demo, activeAccount, locked, askedToSignIn, notice } = facts
  const { now, online, clockSuspect } = surroundings
  const accounts = cachedAccounts(facts.accounts, now)
  const unlockable = accounts.some(account => account.canUnlock)
  const lockedGate = unlockable ? 'unlock' : 'signIn'
  return {
    ready,
    online,
    demo,
    clockSuspect,
    accounts,
    passwordOnly: needsPassword(facts, clockSuspect),
    workspace: activeAccount?.open?.workspace ?? null,
    gate: askedToSignIn ? 'signIn' : locked ? lockedGate : null,
    notice: notice ?? (locked && accounts.length && !unlockable ? UNLOCK_ENDED : null),
  }
}
