import { addToDay, dayOf, daysBetween, type CaseFilter, type Day } from '@mcr/domain'
import { findRises, WEEKS_READ, type PlaceWeeks } from '@mcr/domain/signals'
import {
  LEAST_WEEKS_OF_HISTORY,
  placeOf,
  type Signal,
  type SignalQuery,
  type Signals,
  type Subject,
} from '@mcr/domain/summary'
import { and, sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView } from '../access/rules'
import { casesSeenBy, facilitiesMatching } from '../cases/filter'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { cases, facilities } from '../db/schema'
import { entryOf } from '../reference/referenceData'

/**
 * For each district that the filter touches, how many earlier weeks are evidence: those since its
 * first case in view, of any condition. Before that it may simply not have been notifying.
 */
async function weeksOfHistory(
  db: Db,
  actor: Actor,
  filter: CaseFilter & { from: Day; to: Day },
): Promise<Map<string, number>> {
  const ofDistrict = sql`${cases} where counted and facility_id = any(area.ids)`
  const { rows } = await db.execute<{ district: string; first: Day | null }>(sql`
    select district, case
        when exists (select from ${ofDistrict} and diagnosis_date < ${filter.from}) then ${filter.from}
        else (select min(diagnosis_date::text) from ${ofDistrict})
      end as first
    from (
      select district, array_agg(id) as ids from ${facilities}
      where ${facilityInView(actor, facilities.id)}
      group by district having bool_or(${and(sql`true`, facilitiesMatching(filter))})
    ) as area
    order by district`)
  const weeksSince = (first: Day | null): number =>
    Math.max(0, Math.floor(daysBetween(first ?? filter.to, filter.to) / 7))
  return new Map(rows.map(({ district, first }) => [district, weeksSince(first)]))
}

/** How far a signal's cases lie above the usual, in rough standard deviations. */
const strengthOf = ({ cases, usual }: Signal): number =>
  (cases - (usual ?? 1)) / Math.sqrt(usual ?? 1)

export async function findSignals(
  { db, now }: Context,
  actor: Actor,
  { on = dayOf(now()), ...asked }: SignalQuery,
): Promise<Signals> {
  const { conditions, facilities } = actor.referenceData
  const filter = { ...asked, counted: true, from: addToDay(on, -6 - 7 * WEEKS_READ), to: on }
  const [history, { rows }] = await Promise.all([
    weeksOfHistory(db, actor, filter),
    // Each case as the number of whole weeks from its diagnosis to `on`.
    db.execute<{ conditionId: string; facilityId: string; weeksAgo: number[] }>(sql`
      select condition_id as "conditionId", facility_id as "facilityId",
        json_agg((${on}::date - diagnosis_date) / 7) as "weeksAgo"
      from ${cases} where ${await casesSeenBy(db, actor, filter)}
      group by condition_id, facility_id`),
  ])

  // For each condition, a tree of its districts, their sub-districts and their facilities.
  const districts: { conditionId: string; area: PlaceWeeks<Subject> }[] = []
  const places = new Map<string, PlaceWeeks<Subject>>()
  for (const { conditionId, facilityId, weeksAgo } of rows) {
    const facility = entryOf(facilities, facilityId)
    const length = 1 + (history.get(facility.district) ?? 0)
    let around: PlaceWeeks<Subject> | undefined
    for (const level of ['district', 'subDistrict', 'facility'] as const) {
      if (level === 'subDistrict' && !facility.subDistrict) continue
      const place = placeOf(facility, level)
      const key = [conditionId, ...Object.values(place.filter)].join('\n')
      let area = places.get(key)
      if (!area) {
        places.set(key, (area = { place, weeks: Array<number>(length).fill(0), parts: [] }))
        if (around) around.parts.push(area)
        else districts.push({ conditionId, area })
      }
      for (const week of weeksAgo) if (week < length) area.weeks[week] = (area.weeks[week] ?? 0) + 1
      around = area
    }
  }

  const items = districts.flatMap(({ conditionId, area }) => {
    const { name: condition, category } = entryOf(conditions, conditionId)
    return findRises(area, category === 'category1').map(({ place, cases, usual }) => ({
      ...{ conditionId, condition, place: place.name, cases },
      filter: { ...place.filter, conditionId, from: addToDay(on, -6), to: on },
      usual: usual && usual.high,
      usualFrom: usual && usual.low,
    }))
  })
  return {
    items: items.sort((a, b) => strengthOf(b) - strengthOf(a) || a.place.localeCompare(b.place)),
    nextCursor: null,
    shortHistory: [...history]
      .filter(([, weeks]) => weeks < LEAST_WEEKS_OF_HISTORY)
      .map(([district]) => district),
  }
}
