import { profileSchema, userSchema } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import { recordAudit } from '../audit/trail'
import { users } from '../db/schema'
import type { Routes } from '../http/api'
import { userOf } from './user'

export const meRoutes: Routes = (app, context) => {
  const { db } = context

  app.get(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    },
    ({ actor }) => userOf(context, actor),
  )

  app.patch(
    '/me',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Change phone, e-mail, job title or practice number; anything else is ignored',
        body: profileSchema.partial(),
        response: { 200: userSchema },
      },
    },
    async ({ actor, body, stamp }) => {
      const fields = Object.keys(body)
      if (fields.length)
        await db.transaction(async tx => {
          await tx.update(users).set(body).where(eq(users.id, actor.id))
          await recordAudit(tx, { ...stamp, action: 'profile.change', detail: { fields } })
        })
      return userOf(context, { ...actor, account: { ...actor.account, ...body } })
    },
  )
}
