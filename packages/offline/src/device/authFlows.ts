import {
  NO_CONNECTION,
  normalUsername,
  WRONG_CREDENTIALS,
  type Credentials,
  type SignInAnswer,
} from '@mcr/domain'
import { ApiError, ConnectionError, ShownError, StorageError } from '../errors'
import { ignore } from '../mutex'
import { MINUTE, SECOND } from '../time'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import { callAs, isSuspension, notePasswordChange, openAccount } from './accounts'
import { changeSession, newAccount, type Account, type DeviceContext } from './context'
import { deviceStateOf, needsPassword } from './deviceState'
import { guessWait, issuedAt, sessionOf, whyNoUnlock, type Session, type Verifier } from './session'
import type { Device, DeviceState } from './types'
import { wipeAccount } from './wipe'

export type AuthFlows = Pick<
  Device,
  'signIn' | 'resetPassword' | 'changePassword' | 'unlockWithPassword' | 'unlockWithScreenLock'
>

const waitInWords = (wait: number): string =>
  wait > MINUTE ? `${Math.ceil(wait / MINUTE)} minutes` : `${Math.ceil(wait / SECOND)} seconds`

const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401

const catchUp = (open: OpenWorkspace): Promise<unknown> =>
  Promise.all([open.send(), open.refresh()])

/** No case can be recorded without the list of conditions, so a first sign-in waits for it. */
function firstConditions({ workspace, refresh }: OpenWorkspace): Promise<unknown> {
  if (workspace.state.getState().reference) return Promise.resolve()
  let stopWatching: () => void = ignore
  const arrival = new Promise(resolve => {
    stopWatching = workspace.state.subscribe(({ reference }) => reference && resolve(reference))
  })
  return Promise.race([arrival, refresh()]).finally(stopWatching)
}

/** The ways in. `findAccounts` looks again for accounts that could not be read at the start. */
export function createAuthFlows(
  device: DeviceContext,
  findAccounts: () => Promise<void>,
): AuthFlows {
  const { connection, time, facts, update, exclusively } = device
  const { transport, cryptography } = device.options

  const gate = (): DeviceState['gate'] => deviceStateOf(facts(), time, connection.isOnline()).gate

  const accountOf = (userId: string): Account | undefined =>
    facts().accounts.find(({ slot }) => slot.userId === userId)

  const accountNamed = (typed: string): Account | undefined =>
    facts().accounts.find(({ slot }) => slot.username === normalUsername(typed))

  function signedIn(account?: Account | null): { account: Account; session: Session } {
    if (!account?.session) throw new ShownError('Sign in with your username and password.')
    return { account, session: account.session }
  }

  async function verifierOf(password: string): Promise<Verifier> {
    const salt = cryptography.newId()
    return { salt, hash: await cryptography.slowHash(password, salt) }
  }

  async function askServer(credentials: Credentials): Promise<SignInAnswer> {
    const { username } = credentials
    try {
      const asking = transport.signIn(credentials, accountNamed(username)?.session?.token)
      return await connection.guard(time.learnFrom(asking, issuedAt))
    } catch (error) {
      if (isUnauthorised(error))
        throw new ApiError(401, { ...error.problem, message: WRONG_CREDENTIALS })
      const account = accountNamed(username)
      if (account && isSuspension(error)) await wipeAccount(device, account)
      throw error
    }
  }

  async function startSession(
    account: Account,
    answer: SignInAnswer,
    verifier: Verifier,
  ): Promise<void> {
    const { announcedUpTo } = account.session ?? {}
    const session = (account.session = { ...sessionOf(answer, verifier), announcedUpTo })
    update()
    await device.slots
      .startSession(account.slot, session)
      .catch(() => Promise.reject(new StorageError()))
  }

  const letIn = (activeAccount: Account): void =>
    update({ activeAccount, locked: false, askedToSignIn: false, addressee: null, fault: null })

  /** The gate at which the user stands stays up until they are in. */
  async function enter(answer: SignInAnswer, password: string): Promise<void> {
    const verifier = await verifierOf(password)
    const { account, open } = await exclusively(async () => {
      if (!accountOf(answer.user.id)) await findAccounts()
      const known = accountOf(answer.user.id)
      const account = known ?? newAccount(await device.slots.create(answer.user))
      if (!known) update({ accounts: [...facts().accounts, account] })
      const open = await openAccount(device, account, answer.user)
      await open.workspace.keepUser(answer.user)
      update({ askedToSignIn: gate() !== 'unlock' })
      await startSession(account, answer, verifier)
      await open.prepare()
      update({ activeAccount: account, locked: true })
      return { account, open }
    })
    if (!connection.isOnline()) await connection.check()
    void catchUp(open)
    await firstConditions(open)
    if (facts().activeAccount === account && account.session?.verifier) letIn(account)
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const addressee = normalUsername(credentials.username)
    const answer = await askServer(credentials).catch((error: unknown) => {
      // The server tells of a suspension only on the right password, so this is the owner.
      if (isSuspension(error)) update({ askedToSignIn: true, addressee })
      else if (gate() === 'signIn' && accountNamed(addressee)) update({ addressee })
      if (error instanceof ConnectionError && error.message !== NO_CONNECTION)
        error.message = `${NO_CONNECTION}. ${error.message}.`
      throw error
    })
    await enter(answer, credentials.password)
  }

  async function unlock(account: Account): Promise<void> {
    const open = await openAccount(device, account)
    await open.prepare()
    await changeSession(device, account, { wrongGuesses: 0, lastUsedAt: time.latest() })
    letIn(account)
    void catchUp(open)
  }

  async function unlockable(userId: string): Promise<{ account: Account; session: Session }> {
    const found = signedIn(accountOf(userId))
    await time.save()
    const refusal = whyNoUnlock(found.session, time.latest())
    if (refusal) throw new ShownError(refusal)
    return found
  }

  async function unlockLocally(userId: string, password: string): Promise<void> {
    const { account, session } = await unlockable(userId)
    const { verifier, wrongGuesses } = session
    const now = time.latest()
    const wait = guessWait(session, now)
    if (wait) throw new ShownError(`Too many wrong passwords. Try again in ${waitInWords(wait)}.`)
    // Counted before it is checked, so that closing the app gains no guess.
    await changeSession(device, account, { wrongGuesses: wrongGuesses + 1, lastGuessAt: now })
    if (!verifier || (await cryptography.slowHash(password, verifier.salt)) !== verifier.hash)
      throw new ShownError(WRONG_CREDENTIALS)
    account.renewing = connection.isOnline()
    await unlock(account).catch((error: unknown) => {
      account.renewing = false
      throw error
    })
  }

  async function renew(account: Account, password: string): Promise<void> {
    const verifier = account.session?.verifier
    const ifStillSignedIn = (work: () => Promise<unknown>): Promise<unknown> =>
      exclusively(async () => account.session?.verifier === verifier && work())
    try {
      const answer = await askServer({ username: account.slot.username, password })
      if (verifier) await ifStillSignedIn(() => startSession(account, answer, verifier))
    } catch (error) {
      if (isUnauthorised(error)) await ifStillSignedIn(() => notePasswordChange(device, account))
    }
    account.renewing = false
    update()
    if (account.open) await catchUp(account.open)
  }

  return {
    signIn,

    async resetPassword(reset) {
      const asking = time.learnFrom(transport.redeemResetCode(reset), issuedAt)
      await enter(await connection.guard(asking), reset.next)
    },

    async changePassword(change) {
      const { account } = signedIn(facts().activeAccount)
      const verifier = await verifierOf(change.next)
      // In turn, so that a call which the server refuses meanwhile finds the new token in place.
      await callAs(device, account, 'user', token =>
        exclusively(async () => {
          const answer = await connection.guard(transport.changePassword(token, change))
          if (!account.open) return
          await startSession(account, answer, verifier).catch(ignore)
          await account.open.workspace.keepUser(answer.user)
        }),
      )
      if (account.open) void catchUp(account.open)
    },

    async unlockWithPassword(userId, password) {
      const { account } = signedIn(accountOf(userId))
      try {
        await exclusively(() => unlockLocally(userId, password))
      } catch (refusal) {
        if (!connection.isOnline()) throw refusal
        // The server has the last word: the password may be a new one, or the 7 days may be over.
        return signIn({ username: account.slot.username, password }).catch((error: unknown) => {
          throw error instanceof ConnectionError ? refusal : error
        })
      }
      if (account.renewing) void renew(account, password)
    },

    unlockWithScreenLock: userId =>
      exclusively(async () => {
        const { account } = await unlockable(userId)
        if (needsPassword(facts(), time.isSuspect()))
          throw new ShownError('Enter your password to unlock.')
        await unlock(account)
      }),
  }
}
