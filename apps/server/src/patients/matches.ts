import type { KnownPatient } from '@mcr/domain'
import { and, desc, max, min, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { fewFacilitiesInView } from '../access/fewFacilities'
import { facilityInView, rowByRow } from '../access/rules'
import type { Db } from '../db/connection'
import { patients, PERIOD_LENGTH, periodOf } from '../db/schema'
import { readByStretch, STRETCH } from '../db/stretches'
import { KNOWN_PATIENT_COLUMNS, knownPatientOf } from './known'

/** Where the best page of a sample began and ended, as places among the tiers. */
export interface Crowd {
  firstTier: number
  lastTier: number
}

/**
 * Few matches are quickest read all at once, and many one period after another, from the newest
 * back. Left to choose, the planner takes seconds when it guesses wrong, so each query here is
 * written to allow one plan.
 */
export interface Matches {
  /** The first of those who match `query`, in order of `tiers` and then newest, unless many do. */
  ifFew(query: string, tiers: string[]): Promise<KnownPatient[] | Crowd>
  newest(query: string): Promise<KnownPatient[]>
}

/** Each query by facility first reads their whole index, so one long one beats several. */
const MANY_MATCHES = { byFacility: 1500, byRow: 100 }
/** More than a page, since someone notified at two facilities has two rows. */
export const ROWS = 30

const PERIODS = sql`generate_series(
  (select ${periodOf(max(patients.updatedAt))} from ${patients}),
  (select ${periodOf(min(patients.updatedAt))} from ${patients}), -${PERIOD_LENGTH})`

// The planner cannot see into a subquery's value, and so expects few rows of it.
export const matching = (query: string): SQL => sql`${patients.terms} @@ (select ${query}::tsquery)`

const placeAmong = (tiers: string[]): SQL<number> =>
  sql`case ${sql.join(
    tiers.map((tier, place) => sql`when ${matching(tier)} then ${place}::int `),
  )} else ${tiers.length - 1}::int end`

export async function matchesInView(db: Db, actor: Actor): Promise<Matches> {
  const few = await fewFacilitiesInView(db, actor)
  const inView = few
    ? sql`${patients.facilityId} = any((select ${few}::uuid[])::uuid[])`
    : rowByRow(facilityInView(actor, patients.facilityId))
  const many = few ? MANY_MATCHES.byFacility : MANY_MATCHES.byRow
  const found = (rows: SQL) => db.with(db.$with('patients', {}).as(rows))

  return {
    async ifFew(query, tiers) {
      const rows = await found(
        sql`select * from ${patients} where ${and(matching(query), inView)} limit ${many}`,
      )
        .select({
          ...KNOWN_PATIENT_COLUMNS,
          tier: placeAmong(tiers).as('tier'),
          total: sql<number>`count(*) over ()::int`,
        })
        .from(patients)
        .orderBy(sql`tier`, desc(patients.updatedAt))
        .limit(ROWS)
      const [first, last] = [rows[0], rows.at(-1)]
      return first && last?.total === many
        ? { firstTier: first.tier, lastTier: last.tier }
        : rows.map(knownPatientOf)
    },
    async newest(query) {
      // `offset 0` has the term index find a period's matches, and the view checked last.
      const inPeriod = sql`select * from (
          select * from (
            select * from ${patients}
            where ${matching(query)} and array[${periodOf(patients.updatedAt)}] @> array[${STRETCH}]
            offset 0) as matches
          order by updated_at desc offset 0) as patients
        where ${inView}`
      const rows = await found(readByStretch(PERIODS, inPeriod, ROWS))
        .select(KNOWN_PATIENT_COLUMNS)
        .from(patients)
      return rows.map(knownPatientOf)
    },
  }
}
