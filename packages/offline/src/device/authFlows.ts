import { normalUsername, WRONG_CREDENTIALS, type Credentials, type SignInAnswer } from '@mcr/domain'
import { ApiError, ConnectionError, ShownError, StorageError } from '../errors'
import { MINUTE, SECOND } from '../time'
import { ignore, succeeds } from '../mutex'
import type { Device } from './types'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import { isSuspension, notePasswordReset, openAccount, saveSession, wipeAccount } from './accounts'
import { newAccount, type Account, type DeviceContext } from './context'
import { needsPassword, UNLOCK_ENDED } from './deviceState'
import { canUnlock, guessWait, issuedAt, sessionOf, type Session } from './session'

export type AuthFlows = Pick<Device, 'signIn' | 'unlockWithPassword' | 'unlockWithScreenLock'>

const waitInWords = (wait: number): string =>
  wait > MINUTE ? `${Math.ceil(wait / MINUTE)} minutes` : `${Math.ceil(wait / SECOND)} seconds`

const notStored = (): never => {
  throw new StorageError()
}

/** The ways in. `findAccounts` looks again for accounts that could not be read at the start. */
export function createAuthFlows(
  device: DeviceContext,
  findAccounts: () => Promise<void>,
): AuthFlows {
  const { options, connection, time, facts, update, exclusively } = device

  const accountOf = (userId: string): Account | undefined =>
    facts().accounts.find(({ slot }) => slot.userId === userId)

  function signedIn(userId: string): { account: Account; session: Session } {
    const account = accountOf(userId)
    if (!account?.session) throw new ShownError('Sign in with your username and password.')
    return { account, session: account.session }
  }

  async function askServer(credentials: Credentials): Promise<SignInAnswer> {
    const username = normalUsername(credentials.username)
    const named = (): Account | undefined =>
      facts().accounts.find(({ slot }) => slot.username === username)
    try {
      const asking = options.transport.signIn(credentials, named()?.session?.token)
      return await connection.guard(time.learnFrom(asking, issuedAt))
    } catch (error) {
      if (error instanceof ApiError && error.status === 401)
        throw new ApiError(401, { ...error.problem, message: WRONG_CREDENTIALS })
      if (!isSuspension(error)) throw error
      const notice = await exclusively(async () => {
        const account = named()
        return account && wipeAccount(device, account)
      })
      throw notice ? new ShownError(notice) : error
    }
  }

  async function startSession(account: Account, session: Session): Promise<void> {
    account.refusedToken = null
    await saveSession(device, account, session).catch(notStored)
  }

  const catchUp = (open: OpenWorkspace): Promise<unknown> =>
    Promise.all([open.send(), open.refresh()])

  /** The gate at which the user stands stays up until they are in. */
  async function signIn(credentials: Credentials, gate: 'signIn' | 'unlock'): Promise<void> {
    const answer = await askServer(credentials)
    const salt = options.cryptography.newId()
    const hash = await options.cryptography.slowHash(credentials.password, salt)
    const { account, open } = await exclusively(async () => {
      if (!accountOf(answer.user.id)) await findAccounts()
      const known = accountOf(answer.user.id)
      const account = known ?? newAccount(await device.slots.create(answer.user))
      if (!known) update({ accounts: [...facts().accounts, account] })
      const open = await openAccount(device, account, answer.user)
      await open.takeUser(answer.user)
      update({ askedToSignIn: gate === 'signIn' })
      await startSession(account, sessionOf(answer, { salt, hash }))
      await open.prepare()
      await succeeds(device.keychain.notice.remove())
      update({ activeAccount: account, locked: true })
      return { account, open }
    })
    if (!connection.isOnline()) await connection.check()
    void catchUp(open)
    await firstReference(open)
    if (facts().activeAccount === account && account.session?.verifier) letIn(account)
  }

  /** No case can be recorded without the list of conditions, so a first sign-in waits for it. */
  function firstReference({ workspace, refresh }: OpenWorkspace): Promise<unknown> {
    if (workspace.state.getState().reference) return Promise.resolve()
    let stopWatching: () => void = ignore
    const arrival = new Promise(resolve => {
      stopWatching = workspace.state.subscribe(({ reference }) => reference && resolve(reference))
    })
    return Promise.race([arrival, refresh()]).finally(stopWatching)
  }

  const letIn = (account: Account): void =>
    update({ activeAccount: account, locked: false, askedToSignIn: false, notice: null })

  async function unlock(account: Account, session: Session): Promise<void> {
    const open = await openAccount(device, account)
    await open.prepare()
    await succeeds(
      saveSession(device, account, { ...session, wrongGuesses: 0, lastUsedAt: time.now() }),
    )
    letIn(account)
    void catchUp(open)
  }

  async function unlockLocally(userId: string, password: string): Promise<void> {
    const { account, session } = signedIn(userId)
    await time.save()
    const now = time.now()
    if (!canUnlock(session, now) || !session.verifier) throw new ShownError(UNLOCK_ENDED)
    const wait = guessWait(session, now)
    if (wait) throw new ShownError(`Too many wrong passwords. Try again in ${waitInWords(wait)}.`)
    // Counted before it is checked, so that closing the app gains no guess.
    const guessed = { ...session, wrongGuesses: session.wrongGuesses + 1, lastGuessAt: now }
    await succeeds(saveSession(device, account, guessed))
    const { salt, hash } = session.verifier
    if ((await options.cryptography.slowHash(password, salt)) !== hash)
      throw new ShownError(WRONG_CREDENTIALS)
    account.renewing = connection.isOnline()
    await unlock(account, session).catch((error: unknown) => {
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
      if (verifier) await ifStillSignedIn(() => startSession(account, sessionOf(answer, verifier)))
    } catch (error) {
      if (error instanceof ApiError && error.status === 401)
        await ifStillSignedIn(() => notePasswordReset(device, account))
    }
    account.renewing = false
    update()
    if (account.open) await catchUp(account.open)
  }

  return {
    signIn: credentials => signIn(credentials, 'signIn'),

    async unlockWithPassword(userId, password) {
      const { account } = signedIn(userId)
      try {
        await exclusively(() => unlockLocally(userId, password))
      } catch (refusal) {
        if (!connection.isOnline()) throw refusal
        // The server has the last word: the password may be a new one, or the 7 days may be over.
        return signIn({ username: account.slot.username, password }, 'unlock').catch(
          (error: unknown) => {
            throw error instanceof ConnectionError ? refusal : error
          },
        )
      }
      if (account.renewing) void renew(account, password)
    },

    unlockWithScreenLock: userId =>
      exclusively(async () => {
        const { account, session } = signedIn(userId)
        await time.save()
        if (!canUnlock(session, time.now())) throw new ShownError(UNLOCK_ENDED)
        if (needsPassword(facts(), time.isSuspect()))
          throw new ShownError('Enter your password to unlock.')
        await unlock(account, session)
      }),
  }
}
