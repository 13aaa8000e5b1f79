import type { User } from '@mcr/domain'
import { eq } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import type { Db } from '../db/connection'
import { links } from '../db/schema'

/** The caller as `GET /me` shows them. Their home facility comes first. */
export async function userOf(db: Db, actor: Actor): Promise<User> {
  const { account, role, nextRoleId, permissions, home, referenceData } = actor
  const { passwordHash, createdAt, ...details } = account
  const rows = await db
    .select({ id: links.facilityId })
    .from(links)
    .where(eq(links.userId, actor.id))
  const linked = new Set(rows.map(row => row.id))
  const facilities = [...new Set([home, ...referenceData.facilities.values()])].filter(({ id }) =>
    linked.has(id),
  )
  return { ...details, roleId: role.id, role, nextRoleId, permissions, facilities }
}
