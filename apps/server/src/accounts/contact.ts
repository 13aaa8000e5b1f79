import { sql, type SQL } from 'drizzle-orm'
import { linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { lastContacts, roles, users } from '../db/schema'

const PRECISION_MS = 10 * 60_000

export async function recordContact(db: Db, userId: string, at: Date): Promise<void> {
  await db
    .insert(lastContacts)
    .values({ userId, at })
    .onConflictDoUpdate({ target: lastContacts.userId, set: { at } })
}

/** Cheap enough to call on every request: it writes for a user at most once in ten minutes. */
export function contactRecorder(db: Db): (userId: string, at: Date) => Promise<void> {
  const writtenAt = new Map<string, number>()
  return async (userId, at) => {
    if (Math.abs(at.getTime() - (writtenAt.get(userId) ?? 0)) < PRECISION_MS) return
    writtenAt.set(userId, at.getTime())
    await recordContact(db, userId, at)
  }
}

/**
 * The facilities whose own staff have reached the server, as a query of ids. An official who is
 * based at one, or a doctor who visits it, says nothing of whether it can notify.
 */
export const facilitiesInContactSince = (since: Date): SQL => sql`
  select ${users.activeFacilityId} from ${users}
  join ${roles} on ${roles.id} = ${users.roleId} and ${roles.scope} = 'facility'
  join ${lastContacts} on ${lastContacts.userId} = ${users.id}
  where ${users.status} = 'active' and ${lastContacts.at} >= ${since.toISOString()}::timestamptz
    and ${linkedTo(users.id, users.activeFacilityId)}`
