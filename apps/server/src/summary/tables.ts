import { AGE_GROUPS, NOT_GIVEN, type CaseFilter, type Scope } from '@mcr/domain'
import {
  placeOf,
  type CountedRow,
  type Counts,
  type PlaceLevel,
  type Summary,
} from '@mcr/domain/summary'
import { entryOf, type ReferenceData } from '../reference/referenceData'
import type { Tallies } from './tallies'

const NONE: Counts = { total: 0, deaths: 0, onTime: 0, recent: 0 }

function addTo<Sum extends Counts>(sum: Sum, { total, deaths, onTime, recent }: Counts): Sum {
  sum.total += total
  sum.deaths += deaths
  sum.onTime += onTime
  sum.recent += recent
  return sum
}

export const sumOf = (parts: Counts[]): Counts => parts.reduce(addTo, { ...NONE })

const mostFirst = (a: Counts, b: Counts): number => b.total - a.total

/** Adds up the tallies that have the same filter. The first of them names the row. */
function rowsOf<Tally extends Counts>(
  tallies: Tally[],
  subjectOf: (tally: Tally) => Omit<CountedRow, keyof Counts>,
  keyOf = (tally: Tally): string => JSON.stringify(subjectOf(tally).filter),
): CountedRow[] {
  const rows = new Map<string, CountedRow>()
  for (const tally of tallies) {
    const key = keyOf(tally)
    rows.set(key, addTo(rows.get(key) ?? { ...subjectOf(tally), ...NONE }, tally))
  }
  return [...rows.values()].sort((a, b) => mostFirst(a, b) || a.name.localeCompare(b.name))
}

export const conditionTable = (tallies: Tallies, { conditions }: ReferenceData): CountedRow[] =>
  rowsOf(tallies.condition, ({ id }) => ({
    name: entryOf(conditions, id).name,
    filter: { conditionId: id },
  }))

/** One step down from the place chosen. A district's facilities each name their sub-district. */
export function placeLevelFor(filter: CaseFilter, scope: Scope): PlaceLevel {
  if (filter.facilityId) return 'locality'
  if (filter.district || filter.subDistrict || filter.locality) return 'facility'
  if (scope === 'national') return filter.province ? 'district' : 'province'
  return scope === 'province' ? 'district' : 'facility'
}

export function placeTable(
  tallies: Tallies,
  { facilities }: ReferenceData,
  level: PlaceLevel,
): CountedRow[] {
  if (level === 'locality')
    // A suburb is typed, so it goes by its commonest spelling.
    return rowsOf(
      tallies.locality.toSorted(mostFirst),
      ({ spelling }) => ({
        name: spelling || 'Not recorded',
        filter: { locality: spelling || NOT_GIVEN },
      }),
      ({ locality }) => locality,
    )
  return rowsOf(tallies.facility, ({ id }) => {
    const facility = entryOf(facilities, id)
    const hasWithin = level === 'facility' && facility.subDistrict
    return {
      ...placeOf(facility, level),
      ...(hasWithin && { within: placeOf(facility, 'subDistrict') }),
    }
  })
}

export const ageTable = (tallies: Tallies): Summary['byAge'] =>
  AGE_GROUPS.map(ageGroup => {
    const bySex = tallies.age.filter(tally => tally.ageGroup === ageGroup)
    const row = { ageGroup, female: 0, male: 0, unknown: 0, deaths: sumOf(bySex).deaths }
    for (const { sex, total } of bySex) row[sex] = total
    return row
  })
