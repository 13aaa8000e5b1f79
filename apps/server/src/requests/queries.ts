import type { AccessRequest } from '@mcr/domain'
import { and, count, desc, eq, getTableColumns, type SQL } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { requests, users } from '../db/schema'

const byRequester = eq(users.id, requests.requesterId)

export const AWAITS_FIRST_APPROVAL = and(
  eq(requests.type, 'newUser'),
  eq(requests.status, 'pending'),
)

/** Newest first. `where` may name the columns of `requests`, and of `users` for the requester. */
export async function findRequests(
  db: Db,
  where: SQL | undefined,
  limit?: number,
): Promise<AccessRequest[]> {
  const { username, fullName, email, phone, jobTitle, roleId, activeFacilityId } = users
  const query = db
    .select({
      ...getTableColumns(requests),
      requester: { username, fullName, email, phone, jobTitle, roleId, activeFacilityId },
    })
    .from(requests)
    .innerJoin(users, byRequester)
    .where(where)
    .orderBy(desc(requests.createdAt), desc(requests.id))
  const rows = await (limit ? query.limit(limit) : query)
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  }))
}

export async function findRequest(
  db: Db,
  id: string,
  where?: SQL,
): Promise<AccessRequest | undefined> {
  const [request] = await findRequests(db, and(eq(requests.id, id), where))
  return request
}

export async function countRequests(db: Db, where: SQL | undefined): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(requests)
    .innerJoin(users, byRequester)
    .where(where)
  return row?.total ?? 0
}
