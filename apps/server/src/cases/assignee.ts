import { MAX_PAGE_SIZE, type AssigneeChoice } from '@mcr/domain'
import { and, desc, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { cases, roles, users } from '../db/schema'

/** A condition on `users`: only an active one who is linked to a facility can receive its cases. */
const canReceiveAt = (facilityId: SQLWrapper): SQL<boolean> =>
  sql`(users.status = 'active' and ${linkedTo(sql`users.id`, facilityId)})`

/** A condition on `cases`. */
export const ASSIGNEE_IS_REACHABLE = sql`(
  select ${canReceiveAt(cases.facilityId)} from ${users} where users.id = ${cases.assigneeId})`

export async function findReceiver(
  db: Db,
  userId: string,
  facilityId: string,
): Promise<{ fullName: string; reachable: boolean } | undefined> {
  const [user] = await db
    .select({ fullName: users.fullName, reachable: canReceiveAt(sql`${facilityId}`) })
    .from(users)
    .where(eq(users.id, userId))
  return user
}

/** Who else can receive a case. The facility's own staff come before visitors and officials. */
export const listReceivers = (
  db: Db,
  { facilityId, assigneeId }: { facilityId: string; assigneeId: string },
  namePart = '',
): Promise<AssigneeChoice[]> =>
  db
    .select({
      id: users.id,
      fullName: users.fullName,
      roleName: roles.name,
      jobTitle: users.jobTitle,
    })
    .from(users)
    .innerJoin(roles, eq(roles.id, users.roleId))
    .where(
      and(
        canReceiveAt(sql`${facilityId}`),
        ne(users.id, assigneeId),
        sql`strpos(lower(${users.fullName}), lower(${namePart})) > 0`,
      ),
    )
    .orderBy(
      desc(eq(roles.scope, 'facility')),
      desc(eq(users.activeFacilityId, facilityId)),
      users.fullName,
    )
    .limit(MAX_PAGE_SIZE)
