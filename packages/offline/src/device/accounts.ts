import { PROBLEM_CODES, type User } from '@mcr/domain'
import { ApiError, ConnectionError, ShownError } from '../errors'
import { explainFailure } from '../transport/failures'
import { succeeds } from '../mutex'
import type { ServerLink } from '../workspace/host'
import { openWorkspace, type OpenWorkspace } from '../workspace/openWorkspace'
import type { Account, DeviceContext } from './context'
import { hasUsableToken } from './deviceState'
import { hasLiveToken, type Session } from './session'
import { timeIn } from './timekeeper'

/** The life of one account on the phone. Whatever changes an account is called in turn. */

const PASSWORD_WAS_RESET =
  'Your password was changed. Sign in with the new one. Your cases are still on this phone.'

export const isSuspension = (error: unknown): boolean =>
  error instanceof ApiError &&
  error.status === 403 &&
  error.problem.code === PROBLEM_CODES.accountSuspended

export async function saveSession(
  { keychain, update }: DeviceContext,
  account: Account,
  session: Session,
): Promise<void> {
  account.session = session
  update()
  await keychain.session(account.slot.id).write(session)
}

export async function closeAccount(device: DeviceContext, account: Account): Promise<void> {
  const { open } = account
  account.open = null
  account.session = null
  device.update(
    device.facts().activeAccount === account ? { activeAccount: null, locked: true } : {},
  )
  await open?.close()
}

/** Gives the words that tell the user what went. */
export async function wipeAccount(device: DeviceContext, account: Account): Promise<string> {
  const { activeAccount, locked } = device.facts()
  // The notice shows on Sign-in, but a colleague who is at work is not disturbed by it.
  if (activeAccount === account || locked) device.update({ askedToSignIn: true })
  await closeAccount(device, account)
  const unsent = await device.slots.countUnsent(account.slot)
  const cases = unsent === 1 ? '1 unsent case' : `${unsent || 'no'} unsent cases`
  const notice = `The account ${account.slot.username} is suspended. Its data was removed from this phone, with ${cases}.`
  await succeeds(device.keychain.notice.write(notice))
  await succeeds(device.slots.wipe(account.slot))
  device.update({ accounts: device.facts().accounts.filter(other => other !== account), notice })
  return notice
}

/** Ends offline unlock, and keeps the data. */
export async function notePasswordReset(device: DeviceContext, account: Account): Promise<void> {
  if (!account.session?.verifier) return
  const saving = saveSession(device, account, { ...account.session, verifier: null })
  if (device.facts().activeAccount === account)
    device.update({ locked: true, askedToSignIn: true, notice: PASSWORD_WAS_RESET })
  await succeeds(saving)
}

type Caller = 'user' | 'background'

async function actOnRefusal(
  device: DeviceContext,
  account: Account,
  error: ApiError,
  caller: Caller,
): Promise<unknown> {
  if (isSuspension(error)) return wipeAccount(device, account)
  if (error.problem.code === PROBLEM_CODES.passwordReset) return notePasswordReset(device, account)
  // A refresh with an expired token only checks for a suspension, and must not interrupt capture.
  if (caller === 'background' && !hasLiveToken(account.session, device.time.now())) return
  const token = account.session?.token ?? null
  const { activeAccount, locked } = device.facts()
  const interrupts = account.refusedToken !== token && activeAccount === account && !locked
  account.refusedToken = token
  device.update(interrupts && !account.renewing ? { askedToSignIn: true } : {})
}

async function callAs<Result>(
  device: DeviceContext,
  account: Account,
  caller: Caller,
  request: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = account.session?.token
  if (!token) throw new ApiError(401, { code: 'signed_out', message: 'Sign in again.' })
  try {
    return await device.connection.guard(request(token))
  } catch (thrown) {
    const error = explainFailure(thrown)
    if (error instanceof ApiError && (error.status === 401 || isSuspension(error)))
      await device.exclusively(async () => {
        // A late answer about a token that has since been replaced says nothing about this session.
        if (account.session?.token === token) await actOnRefusal(device, account, error, caller)
      })
    throw error
  }
}

export async function openAccount(
  device: DeviceContext,
  account: Account,
  signedInUser?: User,
): Promise<OpenWorkspace> {
  if (account.open) return account.open
  const { options, connection, time } = device
  const server: ServerLink = {
    connection,
    canSend: () => connection.isOnline() && hasUsableToken(account, time.now()),
    call: request =>
      callAs(device, account, 'background', token => request(options.transport, token)),
  }
  try {
    account.open = await openWorkspace({
      vault: await device.slots.vaultOf(account.slot),
      server,
      signedInUser,
      withToken: request =>
        callAs(device, account, 'user', request).catch((error: unknown) => {
          if (error instanceof ConnectionError && connection.isOnline()) void connection.check()
          throw error
        }),
      host: {
        now: time.now,
        learnTimeFrom: asking => time.learnFrom(asking, timeIn),
        clockSuspect: time.isSuspect,
        after: (wait, call) => options.clock.after(wait, call),
        newId: () => options.cryptography.newId(),
        isActiveAccount: () => device.facts().activeAccount === account,
        announce(announcement) {
          if ((device.facts().activeAccount ?? account) === account) options.announce(announcement)
        },
      },
    })
  } catch (error) {
    if (error instanceof ShownError) throw error
    throw new ShownError('The storage on this phone cannot be read. Restart the app and try again.')
  }
  device.update()
  return account.open
}
