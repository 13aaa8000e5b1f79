import type { AgeGroup, CaseFilter, Day, Sex } from '@mcr/domain'
import type { CountedClassification, Counts, CurveDate, Summary } from '@mcr/domain/summary'
import { sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { AGE_GROUP, casesSeenBy, LOCALITY } from '../cases/filter'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'

/** The same counted cases, divided in each of the ways that a summary needs. */
export interface Tallies {
  day: (Counts & { day: Day | null; classification: CountedClassification })[]
  condition: (Counts & { id: string })[]
  facility: (Counts & { id: string })[]
  age: (Counts & { ageGroup: AgeGroup; sex: Sex })[]
  delay: (Counts & { days: number })[]
  locality: (Counts & { locality: string; spelling: string })[]
}

interface Choices {
  dateOf: CurveDate
  recentFrom: Day
  byLocality: boolean
}

/** One pass over the cases, so that the tallies agree even while cases arrive. */
export async function readTallies(
  db: Db,
  actor: Actor,
  filter: CaseFilter,
  { dateOf, recentFrom, byLocality }: Choices,
): Promise<Tallies> {
  // Without `offset 0`, PostgreSQL expects a group for each time of receipt, and sorts on disk.
  const { rows } = await db.execute<{ tally: keyof Tallies }>(sql`
    select
      case when grouping(day) = 0 then 'day' when grouping(condition_id) = 0 then 'condition'
        when grouping(facility_id) = 0 then 'facility' when grouping(sex) = 0 then 'age'
        when grouping(days) = 0 then 'delay' else 'locality' end as tally,
      day::text, classification, coalesce(condition_id, facility_id) as id, "ageGroup", sex, days,
      ${sql.raw(byLocality ? 'locality, spelling,' : '')}
      count(*)::int as total,
      count(*) filter (where counted_death)::int as deaths,
      count(*) filter (where on_time)::int as "onTime",
      count(*) filter (where diagnosis_date >= ${recentFrom})::int as recent
    from (
      select ${dateOf === 'onset' ? cases.onsetDate : cases.diagnosisDate} as day, classification,
        condition_id, facility_id, ${AGE_GROUP} as "ageGroup", sex,
        (submitted_at at time zone interval '+02:00')::date - diagnosis_date as days,
        ${LOCALITY} as locality, ${cases.locality} as spelling,
        counted_death, on_time, diagnosis_date
      from ${cases} where ${await casesSeenBy(db, actor, { ...filter, counted: true })} offset 0
    ) as counted
    group by grouping sets ((day, classification), condition_id, facility_id, ("ageGroup", sex), days
      ${sql.raw(byLocality ? ', (locality, spelling)' : '')})`)
  const tallies: Tallies = {
    day: [],
    condition: [],
    facility: [],
    age: [],
    delay: [],
    locality: [],
  }
  for (const row of rows) tallies[row.tally].push(row as never)
  return tallies
}

export async function readLeftOut(
  db: Db,
  actor: Actor,
  filter: CaseFilter,
): Promise<Summary['leftOutAs']> {
  const { rows } = await db.execute<Summary['leftOutAs'][number]>(sql`
    select case when withdrawn then 'withdrawn' else classification end as reason, count(*)::int as total
    from ${cases} where ${await casesSeenBy(db, actor, { ...filter, counted: false })}
    group by reason order by total desc, reason`)
  return rows
}
