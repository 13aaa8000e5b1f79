import quantile from '@stdlib/stats-base-dists-negative-binomial-quantile'

/** The latest weeks may hold the start of the same outbreak. */
const WEEKS_LEFT_OUT = 2
const WEEKS_COMPARED = 52
/** How many earlier weeks `usualWeek` reads. */
export const WEEKS_READ = WEEKS_LEFT_OUT + WEEKS_COMPARED

/** The share of ordinary weeks that may lie above the usual range, and below it. */
const TAIL = 0.02
/** How many standard deviations above the other weeks make a week a past outbreak. */
const OUTBREAK_DEVIATIONS = 4
const SEASON_WEEKS = 4

export interface UsualWeek {
  mean: number
  /** The usual range. More cases than `high` are an unusual rise. */
  low: number
  high: number
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length

/** With half a case more, since weeks of none do not make a case impossible. */
const rateOf = (weeks: number[]): number => meanOf(weeks) + 0.5 / weeks.length

function varianceOf(weeks: number[]): number {
  const mean = meanOf(weeks)
  return (meanOf(weeks.map(cases => (cases - mean) ** 2)) * weeks.length) / (weeks.length - 1)
}

/** The variance from one week to the next, in which a slow season has no part. */
const noiseOf = (weeks: number[]): number =>
  meanOf(weeks.slice(1).map((cases, index) => (cases - (weeks[index] ?? 0)) ** 2)) / 2

/**
 * Leaves out past outbreaks, which would hide the next one. It starts from the quietest three
 * quarters of the weeks, and takes in each week that is near enough to those taken.
 */
function ordinaryWeeks(weeks: number[]): number[] {
  let most = weeks.toSorted((a, b) => a - b)[Math.floor(weeks.length * 0.75)] ?? 0
  for (;;) {
    const taken = weeks.filter(cases => cases <= most)
    const rate = rateOf(taken)
    const reach = rate + OUTBREAK_DEVIATIONS * Math.sqrt(Math.max(rate, varianceOf(taken))) + 1
    if (!weeks.some(cases => cases > most && cases <= reach)) return taken
    most = reach
  }
}

/** The latest weeks' level, raised where the same weeks a year ago show that a season is coming. */
function seasonalLevel(weeks: number[], wholeYear: boolean): number {
  const latest = meanOf(weeks.slice(0, SEASON_WEEKS))
  const yearAgo = wholeYear ? meanOf(weeks.slice(-SEASON_WEEKS)) : 0
  return Math.max(latest, (latest + yearAgo) / 2)
}

/**
 * What to expect of 7 days, by a negative binomial distribution fitted to the weeks before them.
 * `earlierWeeks` has the cases of at least 8 weeks, latest first. docs/numbers.md gives the method.
 */
export function usualWeek(earlierWeeks: readonly number[]): UsualWeek {
  const weeks = ordinaryWeeks(earlierWeeks.slice(WEEKS_LEFT_OUT, WEEKS_READ))
  const rate = rateOf(weeks)
  const noise = Math.max(rate, noiseOf(weeks))
  // The share of the variance that noise does not explain: near 0 for a steady condition.
  const seasonality = Math.max(0, 1 - noise / varianceOf(weeks))
  const level = seasonalLevel(weeks, earlierWeeks.length >= WEEKS_READ)
  const mean = rate + seasonality * (level - rate)
  // The variance over the mean, widened because the mean is itself an estimate.
  const dispersion = (noise / rate) * (1 + 1 / weeks.length + seasonality / SEASON_WEEKS)
  const limit = (share: number): number => quantile(share, mean / (dispersion - 1), 1 / dispersion)
  // One case is never a rise.
  return { mean, low: Math.max(0, limit(TAIL)), high: Math.max(1, limit(1 - TAIL)) }
}
