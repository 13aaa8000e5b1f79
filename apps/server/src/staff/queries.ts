import { foldWords } from '@mcr/domain'
import type { StaffDetail, StaffMember } from '@mcr/domain/staff'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInScope } from '../access/rules'
import { mayUnlink, staffInView, whyNoResetCode } from '../access/staffRules'
import type { Db } from '../db/connection'
import { facilities, lastContacts, links, users } from '../db/schema'

/** An official may have thousands. */
const FACILITIES_IN_LIST = 3

function staffColumns(db: Db, actor: Actor, mostFacilities: number | null) {
  const { id, username, fullName, jobTitle, phone, roleId, status, activeFacilityId } = users
  return {
    ...{ id, username, fullName, jobTitle, phone, roleId, status, activeFacilityId },
    facilityIds: sql<string[]>`array(select ${facilities.id}::text
      from ${links} join ${facilities} on ${facilities.id} = ${links.facilityId}
      where ${links.userId} = ${id} and ${facilityInScope(actor, links.facilityId)}
      order by ${facilities.id} <> ${activeFacilityId}, ${facilities.name} limit ${mostFacilities})`,
    linkCount: db.$count(links, eq(links.userId, id)),
    lastContactAt: lastContacts.at,
  }
}

/** Each word is somewhere in the name or the username, whatever its case, accents or apostrophes. */
export const namedLike = (typed: string): SQL | undefined =>
  and(
    ...foldWords(typed).map(
      word => sql`strpos(lower(regexp_replace(
        normalize(${users.fullName} || ' ' || ${users.username}, nfkd),
        ${"[\u0300-\u036f'’]"}, '', 'g')), ${word}) > 0`,
    ),
  )

/** In order of name. */
export async function findStaff(
  db: Db,
  actor: Actor,
  where: SQL | undefined,
  limit: number,
): Promise<StaffMember[]> {
  const rows = await db
    .select(staffColumns(db, actor, FACILITIES_IN_LIST))
    .from(users)
    .leftJoin(lastContacts, eq(lastContacts.userId, users.id))
    .where(and(staffInView(actor), where))
    .orderBy(users.fullName, users.id)
    .limit(limit)
  return rows.map(row => ({ ...row, lastContactAt: row.lastContactAt?.toISOString() ?? null }))
}

export async function findStaffMember(
  db: Db,
  actor: Actor,
  id: string,
): Promise<StaffDetail | undefined> {
  const [row] = await db
    .select({
      ...staffColumns(db, actor, null),
      mayUnlink: mayUnlink(actor),
      whyNoResetCode: whyNoResetCode(actor),
    })
    .from(users)
    .leftJoin(lastContacts, eq(lastContacts.userId, users.id))
    .where(and(staffInView(actor), eq(users.id, id)))
  return row && { ...row, lastContactAt: row.lastContactAt?.toISOString() ?? null }
}
