import { z } from 'zod'
import { addToDay, daysBetween, weekStartOf, type Day } from '../dates'
import type { CaseFilter } from '../lists'

export const BAR_SPANS = ['day', 'week'] as const
export const CURVE_DATES = ['diagnosis', 'onset'] as const
/** From the foot of a bar to its top. */
export const COUNTED_CLASSIFICATIONS = ['confirmed', 'probable', 'suspected'] as const

/** Three years of days, or 21 years of weeks. */
export const MAX_BARS = 1100
const DAYS_STILL_ARRIVING = 3
const MOST_DAYS_DRAWN_UNASKED = 92
const DAYS_IN = { day: 1, week: 7 }

export const barSchema = z.object({
  start: z.string().describe("The day, or the week's Monday"),
  total: z.number(),
  confirmed: z.number(),
  probable: z.number(),
  suspected: z.number(),
  arriving: z.boolean().describe('So recent that more cases are likely'),
})

export type Bar = z.infer<typeof barSchema>
export type BarSpan = (typeof BAR_SPANS)[number]
export type CurveDate = (typeof CURVE_DATES)[number]
export type CountedClassification = (typeof COUNTED_CLASSIFICATIONS)[number]

export const barSpanFor = (from: Day, to: Day): BarSpan =>
  daysBetween(from, to) < MOST_DAYS_DRAWN_UNASKED ? 'day' : 'week'

const startOfBar = (day: Day, per: BarSpan): Day => (per === 'week' ? weekStartOf(day) : day)

export const barsBetween = (from: Day, to: Day, per: BarSpan): number =>
  Math.floor(daysBetween(startOfBar(from, per), to) / DAYS_IN[per]) + 1

export interface DayCount {
  day: Day
  classification: CountedClassification
  total: number
}

/** A bar for every day or week, empty ones too: the latest `MAX_BARS` of them. */
export function curveOf(counts: DayCount[], from: Day, to: Day, per: BarSpan, today: Day): Bar[] {
  const step = DAYS_IN[per]
  const length = Math.min(MAX_BARS, barsBetween(from, to, per))
  const first = addToDay(startOfBar(to, per), (1 - length) * step)
  const firstArriving = startOfBar(addToDay(today, 1 - DAYS_STILL_ARRIVING), per)
  const bars = Array.from({ length }, (_, index): Bar => {
    const start = addToDay(first, index * step)
    const arriving = start >= firstArriving
    return { start, total: 0, confirmed: 0, probable: 0, suspected: 0, arriving }
  })
  for (const { day, classification, total } of counts) {
    const bar = bars[Math.floor(daysBetween(first, day) / step)]
    if (!bar) continue
    bar.total += total
    bar[classification] += total
  }
  return bars
}

/** The cases of one bar, among those of the curve's filter. */
export function filterOfBar(
  filter: CaseFilter,
  { per, dateOf }: { per: BarSpan; dateOf: CurveDate },
  start: Day,
): CaseFilter {
  const [from, to] =
    dateOf === 'onset' ? (['onsetFrom', 'onsetTo'] as const) : (['from', 'to'] as const)
  const end = addToDay(start, DAYS_IN[per] - 1)
  const [earliest = start, latest = end] = [filter[from], filter[to]]
  return {
    ...filter,
    [from]: earliest > start ? earliest : start,
    [to]: latest < end ? latest : end,
  }
}
