import { SESSION_SECONDS, type SignInAnswer } from '@mcr/domain'
import { actorOf, type Account, type Actor } from '../access/actor'
import { recordContact } from '../accounts/contact'
import type { Context } from '../context'
import { readInstallation } from '../db/installation'
import type { Api } from '../http/api'
import { userOf } from '../me/user'
import { issueToken } from './tokens'

/** The account with all that its present role allows. */
export async function freshActor(app: Api, { db }: Context, account: Account): Promise<Actor> {
  const { referenceTag } = await readInstallation(db)
  return actorOf(account, account.roleId, await app.referenceDataAt(referenceTag))
}

/** What a user gets once she has shown who she is. */
export async function startSession(
  app: Api,
  context: Context,
  account: Account,
): Promise<SignInAnswer> {
  const actor = await freshActor(app, context, account)
  await recordContact(context.db, account.id, context.now())
  return {
    accessToken: issueToken(app, actor, context.now()),
    expiresIn: SESSION_SECONDS,
    user: await userOf(context, actor),
  }
}
