import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { links } from '../db/schema'
import type { Actor } from './actor'
import { caseInView, caseOverseen, facilitiesInView } from './rules'

const MANY_FACILITIES = 400

/**
 * The facilities in view, as the text of an array, or null if they are many. Given the list, the
 * planner can judge how few rows the actor sees, and find them by facility.
 */
export async function fewFacilitiesInView(db: Db, actor: Actor): Promise<string | null> {
  const { rows } = await db.execute<{ ids: string }>(sql`
    select coalesce(array_agg(facility_id), '{}')::text as ids
    from (${facilitiesInView(actor)} limit ${MANY_FACILITIES}) as in_view
    having count(*) < ${MANY_FACILITIES}`)
  return rows[0]?.ids ?? null
}

/**
 * `caseOverseen` and `caseInView` with the actor's links already looked up. A count of many cases
 * can then read one index, and check no links.
 */
export async function resolvedView(
  db: Db,
  actor: Actor,
): Promise<{ overseen: SQL; inView: SQL | undefined }> {
  if (!actor.role.canOversee) return { overseen: caseOverseen(actor), inView: caseInView(actor) }
  const { rows } = await db.execute<{ ids: string | null; linkedElsewhere: boolean }>(sql`
    select case when count(*) <> ${actor.referenceData.facilities.size}
        then array(${facilitiesInView(actor)})::text end as ids,
      ${actor.role.scope !== 'national'}
        and count(*) < (select count(*) from ${links} where ${links.userId} = ${actor.id}) as "linkedElsewhere"
    from (${facilitiesInView(actor)}) as in_view`)
  const { ids = '{}', linkedElsewhere } = rows[0] ?? {}
  const seesEveryFacility = ids === null
  const overseen = seesEveryFacility ? sql`true` : caseOverseen(actor, ids)
  return { overseen, inView: linkedElsewhere ? caseInView(actor, ids) : overseen }
}
