import { addToDay, dayOf, type Day } from '@mcr/domain'
import {
  barsBetween,
  barSpanFor,
  curveOf,
  MAX_BARS,
  type Summary,
  type SummaryQuery,
} from '@mcr/domain/summary'
import type { Actor } from '../access/actor'
import type { Context } from '../context'
import { problems } from '../http/problems'
import { countFacilities, facilityActivity } from './facilityActivity'
import { ageTable, conditionTable, placeLevelFor, placeTable, sumOf } from './tables'
import { readLeftOut, readTallies, type Tallies } from './tallies'

function checkPeriod({ from, per }: SummaryQuery, to: Day): void {
  if (!from) return
  if (from > to) throw problems.invalid({ from: 'The first day must not be after the last' })
  if (barsBetween(from, to, per ?? 'week') > MAX_BARS)
    throw problems.invalid({
      from: `A curve has at most ${MAX_BARS} bars. Choose a shorter period${per === 'day' ? ', or weeks' : ''}`,
    })
}

function medianDelay(delays: Tallies['delay']): number | null {
  let toMiddle = sumOf(delays).total / 2
  const shortestFirst = delays.toSorted((a, b) => a.days - b.days)
  return shortestFirst.find(({ total }) => (toMiddle -= total) <= 0)?.days ?? null
}

export async function summarise(
  context: Context,
  actor: Actor,
  query: SummaryQuery,
): Promise<Summary> {
  const { db } = context
  const today = dayOf(context.now())
  const { to = today, dateOf = 'diagnosis', by = placeLevelFor(query, actor.role.scope) } = query
  checkPeriod(query, to)
  const weekBack = addToDay(to < today ? to : today, -6)
  const recentFrom = query.from && query.from > weekBack ? query.from : weekBack

  const [tallies, leftOutAs] = await Promise.all([
    readTallies(db, actor, query, { dateOf, recentFrom, byLocality: by === 'locality' }),
    readLeftOut(db, actor, query),
  ])
  const totals = new Map(tallies.facility.map(({ id, total }) => [id, total]))
  const counts = sumOf(tallies.condition)

  const dated = tallies.day.flatMap(({ day, ...tally }) => (day ? [{ day, ...tally }] : []))
  const from = query.from ?? dated.reduce((first, { day }) => (day < first ? day : first), to)
  const per = query.per ?? barSpanFor(from, to)
  const curve = curveOf(dated, from, to, per, today)

  return {
    ...counts,
    per,
    dateOf,
    by,
    recentFrom,
    curve,
    leftOutAs,
    medianDaysToNotify: medianDelay(tallies.delay),
    leftOut: leftOutAs.reduce((sum, { total }) => sum + total, 0),
    facilities: countFacilities(await facilityActivity(context, actor, query, totals)),
    offCurve: curve.reduce((rest, bar) => rest - bar.total, counts.total),
    undated: counts.total - sumOf(dated).total,
    byCondition: conditionTable(tallies, actor.referenceData),
    byPlace: placeTable(tallies, actor.referenceData, by),
    byAge: ageTable(tallies),
  }
}
