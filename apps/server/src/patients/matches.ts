import type { KnownPatient } from '@mcr/domain'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView, rowByRow } from '../access/rules'
import type { Db } from '../db/connection'
import { links, patients } from '../db/schema'
import { KNOWN_PATIENT_COLUMNS, knownPatientOf } from './known'

/**
 * Few matches are quickest found through the term index, and many by reading from the newest
 * patient back. Left to choose, the planner takes seconds when it guesses wrong, so each query
 * here is written to allow one plan.
 */
export interface Matches {
  /** The first of those who match, in order of `tiers` and then newest. Null if they are many. */
  ifFew(query: string, tiers?: string[]): Promise<KnownPatient[] | null>
  newest(query: string): Promise<KnownPatient[]>
}

const MANY_MATCHES = 1500
const MANY_FACILITIES = 400
/** More than a page, since someone notified at two facilities has two rows. */
const ROWS = 30

export async function matchesInView(db: Db, actor: Actor): Promise<Matches> {
  const view = await db
    .select({ id: links.facilityId })
    .from(links)
    .where(and(eq(links.userId, actor.id), rowByRow(facilityInView(actor, links.facilityId))))
    .limit(MANY_FACILITIES)
  const checkedByRow = rowByRow(facilityInView(actor, patients.facilityId))
  // The planner cannot see into a subquery's value, and so expects few rows of it.
  const inView =
    view.length < MANY_FACILITIES
      ? sql`${patients.facilityId} = any((select ${`{${view.map(({ id }) => id)}}`})::uuid[])`
      : checkedByRow
  const matching = (query: string): SQL => sql`${patients.terms} @@ (select ${query}::tsquery)`

  return {
    async ifFew(query, tiers = []) {
      const matches = db
        .select()
        .from(patients)
        .where(and(matching(query), inView))
        .limit(MANY_MATCHES)
      const rows = await db
        .with(db.$with('patients').as(matches))
        .select({ ...KNOWN_PATIENT_COLUMNS, total: sql<number>`count(*) over ()::int` })
        .from(patients)
        .orderBy(...tiers.map(tier => desc(matching(tier))), desc(patients.updatedAt))
        .limit(ROWS)
      return rows[0]?.total === MANY_MATCHES ? null : rows.map(knownPatientOf)
    },
    async newest(query) {
      const rows = await db
        .select(KNOWN_PATIENT_COLUMNS)
        .from(patients)
        .where(and(sql`(${matching(query)}) is true`, checkedByRow))
        .orderBy(desc(patients.updatedAt))
        .limit(ROWS)
      return rows.map(knownPatientOf)
    },
  }
}
