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
import { entryOf, type ReferenceData } from '../reference/referenceData'

type DatedFilter = CaseFilter & { from: Day; to: Day }

/**
 * For each district that the filter touches, how many earlier weeks are evidence: those since its
 * first case in view, of any condition. Before that it may simply not have been notifying.
 */
async function weeksOfHistory(
  db: Db,
  actor: Actor,
  filter: DatedFilter,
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

type BusyPlace = {
  conditionId: string
  district: string
  /** Null for a whole district, and empty for the facilities that have none. */
  subDistrict: string | null
  facilityId: string | null
  /** For each case, the whole weeks from its diagnosis to the last day. */
  weeksAgo: number[]
}

/** Each condition's places with more than one case in the last 7 days, largest places first. */
async function busyPlaces(db: Db, actor: Actor, filter: DatedFilter): Promise<BusyPlace[]> {
  const { rows } = await db.execute<BusyPlace>(sql`
    select condition_id as "conditionId", district, "subDistrict", id as "facilityId",
      json_agg(weeks_ago) as "weeksAgo"
    from (
      select condition_id, facility_id as id, (${filter.to}::date - diagnosis_date) / 7 as weeks_ago
      from ${cases} where ${await casesSeenBy(db, actor, filter)}
    ) as counted join (
      select id, district collate "C", coalesce(sub_district, '') collate "C" as "subDistrict"
      from ${facilities}
    ) as place using (id)
    group by condition_id, district, rollup ("subDistrict", id)
    having count(*) filter (where weeks_ago = 0) > 1
    order by grouping("subDistrict", id) desc`)
  return rows
}

/** Gives the districts, each with its busy sub-districts and facilities as its parts. */
function nested(
  places: BusyPlace[],
  history: Map<string, number>,
  { facilities }: ReferenceData,
): { conditionId: string; area: PlaceWeeks<Subject> }[] {
  const partsOf = new Map<string, PlaceWeeks<Subject>[]>()
  return places.flatMap(({ conditionId, district, subDistrict, facilityId, weeksAgo }) => {
    const weeks = Array<number>(1 + (history.get(district) ?? 0)).fill(0)
    for (const week of weeksAgo) if (week < weeks.length) weeks[week] = (weeks[week] ?? 0) + 1
    const keyOf = (part: string | null): string => [conditionId, district, part].join('\n')
    const parts: PlaceWeeks<Subject>[] = []
    if (facilityId) {
      const place = placeOf(entryOf(facilities, facilityId), 'facility')
      partsOf.get(keyOf(subDistrict))?.push({ place, weeks })
    } else if (subDistrict) {
      const place = { name: subDistrict, filter: { district, subDistrict } }
      partsOf.set(keyOf(subDistrict), parts).get(keyOf(''))?.push({ place, weeks, parts })
    } else if (subDistrict === null) {
      partsOf.set(keyOf(''), parts)
      return {
        conditionId,
        area: { place: { name: district, filter: { district } }, weeks, parts },
      }
    }
    return []
  })
}

const extraCasesOf = ({ cases, usual }: Signal): number => cases - (usual ?? 1)

export async function findSignals(
  { db, now }: Context,
  actor: Actor,
  { on = dayOf(now()), ...asked }: SignalQuery,
): Promise<Signals> {
  const { conditions } = actor.referenceData
  const filter = { ...asked, counted: true, from: addToDay(on, -6 - 7 * WEEKS_READ), to: on }
  const history = await weeksOfHistory(db, actor, filter)
  const districts = nested(await busyPlaces(db, actor, filter), history, actor.referenceData)
  const items = districts.flatMap(({ conditionId, area }) => {
    const { name: condition, category } = entryOf(conditions, conditionId)
    return findRises(area, category === 'category1').map(({ place, cases, usual }) => ({
      conditionId,
      condition,
      place: place.name,
      cases,
      filter: { ...place.filter, conditionId, from: addToDay(on, -6), to: on },
      usual: usual && usual.high,
      usualFrom: usual && usual.low,
    }))
  })
  return {
    items: items.sort(
      (a, b) =>
        extraCasesOf(b) - extraCasesOf(a) || b.cases - a.cases || a.place.localeCompare(b.place),
    ),
    nextCursor: null,
    shortHistory: [...history]
      .filter(([, weeks]) => weeks < LEAST_WEEKS_OF_HISTORY)
      .map(([district]) => district),
  }
}
