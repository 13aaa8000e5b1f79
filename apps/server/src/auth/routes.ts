import {
  credentialsSchema,
  normalUsername,
  passwordChangeSchema,
  passwordResetSchema,
  signInAnswerSchema,
  type Credentials,
  type PasswordReset,
  type SignInAnswer,
} from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'
import type { Account } from '../access/actor'
import { requireActive } from '../access/guard'
import { storePassword } from '../accounts/changeAccount'
import { auditedChange } from '../audit/auditedChange'
import { recordAudit } from '../audit/trail'
import { users } from '../db/schema'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import { problems } from '../http/problems'
import { networkOf } from '../http/rateLimit'
import { REJECTION_OF_ACCOUNT } from '../requests/queries'
import { confirmPassword, isRightPassword } from './checkPassword'
import { inPasswordQueue } from './passwordQueue'
import { hashPassword } from './passwords'
import { mayStillIssue, spendResetCode, tryResetCode, wrongCode } from './resetCodes'
import { freshActor, startSession } from './session'
import { throttledGuess } from './throttle'

/** Hashes the password that a user chose, unless it is easy to guess. */
async function hashChosenPassword(next: string, account: Account): Promise<string> {
  // Its word lists take memory that a server needs only once someone changes a password.
  const { isEasyToGuess } = await import('./strength')
  if (isEasyToGuess(next, [account.username, ...account.fullName.split(' ')]))
    throw problems.invalid({ next: 'This is too easy to guess. Try three or four unrelated words' })
  return hashPassword(next)
}

export const authRoutes: Routes = (app, context) => {
  const { db } = context
  const response = { 200: signInAnswerSchema }

  async function signIn(request: FastifyRequest, typed: Credentials): Promise<SignInAnswer> {
    const username = normalUsername(typed.username)
    const [found] = await db
      .select({ account: users, rejection: REJECTION_OF_ACCOUNT })
      .from(users)
      .where(eq(users.username, username))
    const account = found?.account
    const right = await isRightPassword(context, request, { ...typed, username }, account)
    const action = right && account?.status === 'active' ? 'signIn.accepted' : 'signIn.refused'
    await recordAudit(db, { ...request.stamp, userId: account?.id, action })
    if (!account || !right) throw problems.wrongCredentials()
    if (found.rejection) throw problems.accountRejected(found.rejection)
    requireActive(account)
    return startSession(app, context, account)
  }

  async function resetPassword(
    request: FastifyRequest,
    typed: PasswordReset,
  ): Promise<SignInAnswer> {
    const { stamp } = request
    const username = normalUsername(typed.username)
    const [account] = await db.select().from(users).where(eq(users.username, username))
    // Counted apart from wrong passwords, of which she has probably just made several.
    const guesser = { usernameDigest: digest(['reset', username]), source: networkOf(request) }
    const code = await throttledGuess(context, guesser, () =>
      tryResetCode(db, account, typed.code, stamp.at),
    )
    const issuer = code && (await freshActor(app, context, code.issuer))
    if (!account || !issuer || !(await mayStillIssue(db, issuer, account))) {
      await recordAudit(db, { ...stamp, userId: account?.id, action: 'resetCode.refused' })
      throw wrongCode()
    }
    const passwordHash = await hashChosenPassword(typed.next, account)
    const changed = await spendResetCode(db, code, { account, passwordHash }, stamp)
    return startSession(app, context, changed)
  }

  async function changePassword(
    { actor: { account }, stamp }: FastifyRequest,
    next: string,
  ): Promise<SignInAnswer> {
    const passwordHash = await hashChosenPassword(next, account)
    const changed = await auditedChange(db, { ...stamp, action: 'password.changed' }, async tx => {
      // A reset made while this waited its turn was meant to shut the caller out, so it stands.
      const unchanged = and(eq(users.id, account.id), eq(users.passwordHash, account.passwordHash))
      const [current] = await tx.select().from(users).where(unchanged).for('no key update')
      if (!current) throw problems.passwordReset()
      requireActive(current)
      return storePassword(tx, current, { passwordHash, passwordIssued: false })
    })
    return startSession(app, context, changed)
  }

  app.post(
    '/auth/login',
    {
      config: { access: 'anyone' },
      schema: { summary: 'Sign in for 12 hours', body: credentialsSchema, response },
    },
    request => inPasswordQueue(request, () => signIn(request, request.body)),
  )

  app.post(
    '/auth/reset',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "Choose a new password with an approver's reset code, and sign in",
        body: passwordResetSchema,
        response,
      },
    },
    request => inPasswordQueue(request, () => resetPassword(request, request.body)),
  )

  app.post(
    '/me/password',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "Change one's password. Every earlier token ends, and a new one is given",
        body: passwordChangeSchema,
        response,
      },
    },
    async request => {
      const { body } = request
      await confirmPassword(context, request, body.current, 'current')
      if (body.next === body.current)
        throw problems.invalid({ next: 'Choose a password that differs from the current one' })
      return inPasswordQueue(request, () => changePassword(request, body.next))
    },
  )
}
