import { LEAST_WEEKS_OF_HISTORY } from '../summary/signal'
import { usualWeek, type UsualWeek } from './usualWeek'

const LEAST_IN_CLUSTER = 3

/** One condition's cases at a place, and at the smaller places that make it up. */
export interface PlaceWeeks<Place> {
  place: Place
  /** The last 7 days, then each 7 days before, back to the first with evidence. */
  weeks: number[]
  /** Left out for a facility. A part with under two cases in the 7 days need not be listed. */
  parts?: PlaceWeeks<Place>[]
}

export interface Rise<Place> {
  place: Place
  cases: number
  /** Null for a cluster, which is found without a history. */
  usual: UsualWeek | null
}

const excessOf = ({ cases, usual }: Rise<unknown>): number => cases - (usual?.mean ?? 0)

/**
 * One rise for each outbreak. A smaller place speaks for a larger one if it is the only part to
 * rise, and has most of the extra cases. With too short a history, only a category 1 condition's
 * clusters at facilities are found.
 */
export function findRises<Place>(area: PlaceWeeks<Place>, category1: boolean): Rise<Place>[] {
  const { place, parts } = area
  const [cases = 0, ...earlier] = area.weeks
  if (cases < 2) return []
  const within = parts?.flatMap(part => findRises(part, category1)) ?? []
  if (earlier.length < LEAST_WEEKS_OF_HISTORY)
    return category1 && !parts && cases >= LEAST_IN_CLUSTER
      ? [{ place, cases, usual: null }]
      : within
  const rise = { place, cases, usual: usualWeek(earlier) }
  const explained = within.length === 1 && within.every(part => excessOf(part) > excessOf(rise) / 2)
  return cases > rise.usual.high && !explained ? [rise] : within
}
