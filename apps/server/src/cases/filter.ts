import {
  AGE_RANGES,
  DISTRICT_UNKNOWN,
  NOT_GIVEN,
  type AgeGroup,
  type CaseFilter,
} from '@mcr/domain'
import { and, eq, gte, isNotNull, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { resolvedView } from '../access/fewFacilities'
import { ownCase } from '../access/rules'
import type { Db } from '../db/connection'
import { cases, conditions, facilities } from '../db/schema'
import { needsAttention } from './attention'
import { foundBy } from './search'

// Counts are grouped by these three, so that a figure and the list behind it hold the same cases.
export const LOCALITY = sql<string>`lower(${cases.locality})`
export const ON_TIME = sql<boolean>`${cases.onTime}`
export const AGE_GROUP = sql<AgeGroup>`(case when ${cases.ageYears} is null then 'unknown' ${sql.join(
  Object.entries(AGE_RANGES)
    .filter(([, { to }]) => to !== undefined)
    .map(([group, { to }]) => sql`when ${cases.ageYears} <= ${sql.raw(`${to} then '${group}'`)} `),
)} else '65plus' end)`

/** A filter that is left out, or blank, lets every case through. */
const given = <Value>(
  value: Value | undefined,
  conditionOf: (value: Value) => SQL | undefined,
): SQL | undefined => (value === undefined || value === '' ? undefined : conditionOf(value))

const equals = (column: SQLWrapper, value: string | undefined): SQL | undefined =>
  given(value, () => sql`${column} = ${value}`)

const holds = (condition: SQLWrapper, flag: boolean | undefined): SQL | undefined =>
  given(flag, () => (flag ? sql`(${condition})` : sql`not (${condition})`))

const nameOrBlank = (name: string): string => (name === NOT_GIVEN ? '' : name)

const LIVES_ELSEWHERE = sql`${cases.patientDistrict} not in ('', ${DISTRICT_UNKNOWN}) and
  (${cases.facilityId}, ${cases.patientDistrict}) not in (select id, district from ${facilities})`

/** Two facilities may each have a record of one patient, under the same ID number. */
const ofPatient = (
  id: string,
): SQL => sql`(${cases.patientId} = ${id} or ${cases.identityKeys} && array(
  select key from ${cases} as own, unnest(own.identity_keys) as key
  where own.patient_id = ${id} and key like 'id:%'))`

const inAreaOf = ({ province, district, subDistrict }: CaseFilter): SQL | undefined =>
  and(
    equals(facilities.province, province),
    equals(facilities.district, district),
    given(subDistrict, name => sql`coalesce(${facilities.subDistrict}, '') = ${nameOrBlank(name)}`),
  )

/** The filter's places, as a condition on `facilities`. */
export const facilitiesMatching = (filter: CaseFilter): SQL | undefined =>
  and(inAreaOf(filter), equals(facilities.id, filter.facilityId))

export const diagnosedWithin = ({ from, to }: CaseFilter): SQL | undefined =>
  and(
    given(from, day => gte(cases.diagnosisDate, day)),
    given(to, day => lte(cases.diagnosisDate, day)),
  )

/** The filters that need no viewer. They say nothing of who may see a case. */
export const casesMatching = (filter: CaseFilter): SQL | undefined =>
  and(
    diagnosedWithin(filter),
    given(filter.onsetFrom, day => gte(cases.onsetDate, day)),
    given(filter.onsetTo, day => lte(cases.onsetDate, day)),
    holds(isNotNull(cases.onsetDate), filter.hasOnset),

    given(
      inAreaOf(filter),
      area => sql`${cases.facilityId} in (select id from ${facilities} where ${area})`,
    ),
    equals(cases.facilityId, filter.facilityId),
    given(filter.locality, name => sql`${LOCALITY} = lower(${nameOrBlank(name)})`),
    holds(LIVES_ELSEWHERE, filter.livesElsewhere),

    equals(cases.conditionId, filter.conditionId),
    given(
      filter.category,
      category =>
        sql`${cases.conditionId} in (select id from ${conditions} where ${eq(conditions.category, category)})`,
    ),
    equals(cases.outcome, filter.outcome),
    equals(cases.sex, filter.sex),
    equals(AGE_GROUP, filter.ageGroup),
    given(filter.patientId, ofPatient),
    // A household is known by its first case.
    given(filter.householdId, id => or(eq(cases.householdId, id), eq(cases.id, id))),
    given(filter.q, foundBy),

    equals(cases.status, filter.status),
    equals(cases.classification, filter.classification),
    holds(cases.withdrawn, filter.withdrawn),
    holds(cases.counted, filter.counted),
    holds(cases.countedDeath, filter.death),
    holds(ON_TIME, filter.onTime),
  )

/** What the actor may see, narrowed by the whole filter. */
export async function casesSeenBy(db: Db, actor: Actor, filter: CaseFilter): Promise<SQL> {
  const { overseen, inView } = await resolvedView(db, actor)
  return sql`${and(
    // An official's own case in another district is neither in her figures nor left out of them.
    filter.counted !== undefined && actor.role.canOversee ? overseen : inView,
    filter.mine ? ownCase(actor) : undefined,
    given(filter.attention, flag => holds(needsAttention(actor), flag)),
    casesMatching(filter),
  )}`
}
