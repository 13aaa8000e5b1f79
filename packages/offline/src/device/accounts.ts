import { PROBLEM_CODES, type User } from '@mcr/domain'
import { ApiError, ConnectionError, ShownError } from '../errors'
import type { ServerLink } from '../workspace/host'
import { openWorkspace, type OpenWorkspace } from '../workspace/openWorkspace'
import { changeSession, type Account, type DeviceContext } from './context'
import { hasUsableToken } from './session'
import { timeIn } from './timekeeper'
import type { Announcement } from './types'
import { wipeAccount } from './wipe'

/** How one account reaches the server, and what the server's refusals do to it. */

export const isSuspension = (error: unknown): boolean =>
  error instanceof ApiError &&
  error.status === 403 &&
  error.problem.code === PROBLEM_CODES.accountSuspended

/** Ends offline unlock, and keeps the data. */
export async function notePasswordChange(
  device: DeviceContext,
  account: Account,
  passwordAdvice = account.session?.passwordAdvice,
): Promise<void> {
  if (!account.session?.verifier && passwordAdvice === account.session?.passwordAdvice) return
  const { activeAccount, locked } = device.facts()
  const saving = changeSession(device, account, { verifier: null, passwordAdvice })
  if (activeAccount === account && !locked)
    device.update({ locked: true, askedToSignIn: true, addressee: account.slot.username })
  await saving
}

type Caller = 'user' | 'background'

async function noteRefusedToken(
  device: DeviceContext,
  account: Account,
  { problem }: ApiError,
  caller: Caller,
): Promise<void> {
  if (problem.code === PROBLEM_CODES.passwordReset)
    return notePasswordChange(device, account, problem.message)
  const { session, renewing, slot } = account
  const { activeAccount, locked } = device.facts()
  const restored = problem.code === PROBLEM_CODES.serverRestored
  // A refresh with an expired token only checks for a suspension, and must not interrupt capture.
  const expected = caller === 'background' && !hasUsableToken(session, device.time.latest())
  if (session?.refused === 'restored' || (!restored && (expected || session?.refused))) return
  const saving = changeSession(device, account, { refused: restored ? 'restored' : 'ended' })
  if (!expected && !renewing && activeAccount === account && !locked)
    device.update({ askedToSignIn: true, addressee: slot.username })
  await saving
}

/** Makes a call with the account's token, and acts on a 401 or a suspension. */
export async function callAs<Result>(
  device: DeviceContext,
  account: Account,
  caller: Caller,
  request: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = account.session?.token
  if (!token) throw new ApiError(401, { code: 'signed_out', message: 'Sign in again.' })
  // A late answer about a token that has since been replaced says nothing about this session.
  const isCurrent = (): boolean => account.session?.token === token
  try {
    return await device.connection.guard(request(token))
  } catch (error) {
    if (isSuspension(error) && isCurrent()) await wipeAccount(device, account)
    if (error instanceof ApiError && error.status === 401)
      await device.exclusively(async () => {
        if (isCurrent()) await noteRefusedToken(device, account, error, caller)
      })
    throw error
  }
}

/** A colleague who is at work is not told of another's cases. Gives whether it was announced. */
export function announceFor(
  device: DeviceContext,
  account: Account,
  announcement: Announcement,
): boolean {
  const isHers = (device.facts().activeAccount ?? account) === account
  if (isHers) device.announce(announcement)
  return isHers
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
    canSend: () => connection.isOnline() && hasUsableToken(account.session, time.latest()),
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
        announce: announcement => void announceFor(device, account, announcement),
      },
    })
  } catch (error) {
    if (error instanceof ShownError) throw error
    throw new ShownError('The storage on this phone cannot be read. Restart the app and try again.')
  }
  device.update()
  return account.open
}
