import { credentialsSchema, normalUsername, SESSION_SECONDS, signInAnswerSchema } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { actorOf } from '../access/actor'
import { requireActive } from '../access/guard'
import { recordAudit } from '../audit/trail'
import { readInstallation } from '../db/installation'
import { users } from '../db/schema'
import { digest } from '../digest'
import type { Routes } from '../http/api'
import { problems } from '../http/problems'
import { networkOf } from '../http/rateLimit'
import { userOf } from '../me/user'
import { hashPassword, newPassword, passwordMatches } from './passwords'
import { refuseIfWaiting, settleGuess } from './throttle'
import { issueToken, passwordMark } from './tokens'

export const authRoutes: Routes = (app, context) => {
  const { db, now } = context
  // An unknown username costs the same work as a wrong password, so timing tells nothing.
  const decoyHash = hashPassword(newPassword())

  app.post(
    '/auth/login',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Sign in for 12 hours',
        body: credentialsSchema,
        response: { 200: signInAnswerSchema },
      },
    },
    async request => {
      const { body, claims, stamp } = request
      const username = normalUsername(body.username)
      const [account] = await db.select().from(users).where(eq(users.username, username))
      // A phone that shows this user's earlier token is counted apart from its shared address.
      const ownPhone =
        account && claims?.sub === account.id && claims.mark === passwordMark(account)
      const guesser = {
        usernameDigest: digest(username),
        source: ownPhone ? digest(claims) : networkOf(request),
      }

      await refuseIfWaiting(db, guesser, now())
      const right = await passwordMatches(account?.passwordHash ?? (await decoyHash), body.password)
      await settleGuess(db, guesser, right, now())
      const admitted = right && account?.status === 'active'
      await recordAudit(db, {
        ...stamp,
        userId: account?.id,
        action: admitted ? 'signIn.accepted' : 'signIn.refused',
      })
      if (!account || !right) throw problems.wrongCredentials()
      requireActive(account)

      const { referenceTag } = await readInstallation(db)
      const actor = actorOf(account, account.roleId, await app.referenceDataAt(referenceTag))
      return {
        accessToken: issueToken(app, actor, now()),
        expiresIn: SESSION_SECONDS,
        user: await userOf(context, actor),
      }
    },
  )
}
