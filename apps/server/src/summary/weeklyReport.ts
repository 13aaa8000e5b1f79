import { addToDay, dayOf, weekStartOf } from '@mcr/domain'
import {
  EARLIER_WEEKS_IN_REPORT,
  lastFullWeek,
  type Subject,
  type WeeklyReport,
  type WeeklyReportQuery,
  type WeekRow,
} from '@mcr/domain/summary'
import { sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { casesSeenBy } from '../cases/filter'
import type { Context } from '../context'
import { cases } from '../db/schema'
import { entryOf } from '../reference/referenceData'
import { countFacilities, listFacilityActivity } from './facilityActivity'
import { findSignals } from './signals'

/** Weeks count from 0, for the earliest in the report. */
type Tally = { conditionId: string; week: number; total: number; deaths: number; onTime: number }

function rowOf(subject: Subject, tallies: Tally[]): WeekRow {
  const sum = (what: 'total' | 'deaths' | 'onTime', week = EARLIER_WEEKS_IN_REPORT): number =>
    tallies.reduce((sum, tally) => sum + (tally.week === week ? tally[what] : 0), 0)
  return {
    ...subject,
    total: sum('total'),
    deaths: sum('deaths'),
    onTime: sum('onTime'),
    earlier: Array.from({ length: EARLIER_WEEKS_IN_REPORT }, (_, week) => sum('total', week)),
  }
}

export async function weeklyReport(
  context: Context,
  actor: Actor,
  { week, ...filter }: WeeklyReportQuery,
): Promise<WeeklyReport> {
  const { db, now } = context
  const from = week ? weekStartOf(week) : lastFullWeek(dayOf(now()))
  const [first, to] = [addToDay(from, -7 * EARLIER_WEEKS_IN_REPORT), addToDay(from, 6)]
  const { rows: tallies } = await db.execute<Tally>(sql`
    select condition_id as "conditionId", (diagnosis_date - ${first}::date) / 7 as week,
      count(*)::int as total,
      count(*) filter (where counted_death)::int as deaths,
      count(*) filter (where on_time)::int as "onTime"
    from ${cases} where ${await casesSeenBy(db, actor, { ...filter, counted: true, from: first, to })}
    group by condition_id, week`)
  const { items: activity } = await listFacilityActivity(context, actor, { ...filter, from, to })

  const byCondition = [...new Set(tallies.map(tally => tally.conditionId))].map(conditionId =>
    rowOf(
      { name: entryOf(actor.referenceData.conditions, conditionId).name, filter: { conditionId } },
      tallies.filter(tally => tally.conditionId === conditionId),
    ),
  )
  return {
    from,
    to,
    all: rowOf({ name: 'Total', filter: {} }, tallies),
    byCondition: byCondition.sort((a, b) => b.total - a.total || a.name.localeCompare(b.name)),
    signals: await findSignals(context, actor, { ...filter, on: to }),
    facilities: countFacilities(activity),
    outOfContact: activity.filter(facility => facility.outOfContact).map(({ name }) => name),
  }
}
