import type { AccessRequest } from '@mcr/domain'
import { and, count, desc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm'
import { STANDING_AREAS } from '../accounts/links'
import type { Db } from '../db/connection'
import { links, requests, users } from '../db/schema'

const byRequester = eq(users.id, requests.requesterId)

export const AWAITS_FIRST_APPROVAL = and(
  eq(requests.type, 'newUser'),
  eq(requests.status, 'pending'),
)

/** A suspended user's requests wait out of sight, in case she is reinstated. */
export const AWAITS_DECISION = and(eq(requests.status, 'pending'), ne(users.status, 'suspended'))

/** For a row of `users`: the reason why an approver rejected this new account, or null. */
export const REJECTION_OF_ACCOUNT = sql<string | null>`(select reason from ${requests}
  where requester_id = users.id and type = 'newUser' and requests.status = 'rejected'
    and users.status = 'pending' limit 1)`

/** A role acts at every link that its requester has. Those of a standing link go by their area. */
const FACILITIES_OF_ROLE = sql<string[]>`array(select facility_id::text from ${links}
  where user_id = users.id and not by_district
    and requests.target_role_id is not null and requests.status = 'pending'
  order by facility_id <> users.active_facility_id, facility_id)`

const listOf = (value: string | null): string[] => (value ? [value] : [])

/** Newest first. `where` may name the columns of `requests`, and of `users` for the requester. */
export async function findRequests(
  db: Db,
  where: SQL | undefined,
  limit?: number,
): Promise<AccessRequest[]> {
  const { username, fullName, email, phone, jobTitle, practiceNumber } = users
  const details = { username, fullName, email, phone, jobTitle, practiceNumber }
  const query = db
    .select({
      ...getTableColumns(requests),
      requester: { ...details, roleId: users.roleId, activeFacilityId: users.activeFacilityId },
      placesOfRole: { facilityIds: FACILITIES_OF_ROLE, areas: STANDING_AREAS },
    })
    .from(requests)
    .innerJoin(users, byRequester)
    .where(where)
    .orderBy(desc(requests.createdAt), desc(requests.id))
  const rows = await (limit ? query.limit(limit) : query)
  return rows.map(({ placesOfRole, ...row }) => ({
    ...row,
    appliesTo:
      row.targetRoleId && row.status === 'pending'
        ? placesOfRole
        : { facilityIds: listOf(row.targetFacilityId), areas: listOf(row.targetArea) },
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
