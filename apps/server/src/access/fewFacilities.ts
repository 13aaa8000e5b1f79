import { sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import type { Actor } from './actor'
import { facilitiesInView } from './rules'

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
