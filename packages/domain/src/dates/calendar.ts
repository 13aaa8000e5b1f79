import dayjs, { type Dayjs } from 'dayjs'
import isoWeek from 'dayjs/plugin/isoWeek.js'
import utc from 'dayjs/plugin/utc.js'

dayjs.extend(utc)
dayjs.extend(isoWeek)

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string

const DAY_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/

// Africa/Johannesburg has no summer time, so a fixed offset is exact and needs no Intl data.
const JOHANNESBURG_OFFSET_MS = 2 * 60 * 60 * 1000

/** An instant as Johannesburg's wall clock shows it, whatever the device's time zone. */
export const wallClock = (instant: number | string | Date): Dayjs =>
  dayjs.utc(new Date(instant).getTime() + JOHANNESBURG_OFFSET_MS)

// Several times quicker than `format`, and every keystroke and exported row comes through here.
const writtenDay = (moment: Dayjs): Day => moment.toISOString().slice(0, 10)

export const dayOf = (instant: number | string | Date): Day => writtenDay(wallClock(instant))

export const midnightOf = (day: Day): Dayjs => dayjs.utc(day)

// Without dayjs, because each keystroke and each accepted case checks several days.
export function isDay(value: string): boolean {
  if (!DAY_PATTERN.test(value)) return false
  const month = Number(value.slice(5, 7)) - 1
  const rolledOver = new Date(Date.UTC(Number(value.slice(0, 4)), month, Number(value.slice(8))))
  return rolledOver.getUTCMonth() === month
}

export function dayFromParts(year: number, month: number, date: number): Day | null {
  const day = `${year}-${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`
  return isDay(day) ? day : null
}

export const addToDay = (day: Day, amount: number, unit: 'day' | 'month' | 'year' = 'day'): Day =>
  writtenDay(midnightOf(day).add(amount, unit))

/** The same date in another year, to compare days with. It may be a 29 February that never was. */
export const limitYearsFrom = (day: Day, years: number): string =>
  `${Number(day.slice(0, 4)) + years}${day.slice(4)}`

export const daysBetween = (from: Day, to: Day): number =>
  midnightOf(to).diff(midnightOf(from), 'day')

/** Whole years. Someone born on 29 February turns a year older on 1 March. */
export const yearsBetween = (from: Day, to: Day): number =>
  Number(to.slice(0, 4)) - Number(from.slice(0, 4)) - Number(to.slice(5) < from.slice(5))

/** The latest day with this two-digit year that is not after `latest`. */
export function dayInLatestCentury(
  twoDigitYear: number,
  month: number,
  date: number,
  latest: Day,
): Day | null {
  const year = Number(latest.slice(0, 2)) * 100 + twoDigitYear
  const day = dayFromParts(year, month, date)
  return day && day > latest ? dayFromParts(year - 100, month, date) : day
}

/** The Monday of a day's week. */
export const weekStartOf = (day: Day): Day => writtenDay(midnightOf(day).startOf('isoWeek'))

/** The ISO week: Monday to Sunday, and week 1 is the one with the year's first Thursday. */
export function epidemiologicalWeek(day: Day): { year: number; week: number } {
  const midnight = midnightOf(day)
  return { year: midnight.isoWeekYear(), week: midnight.isoWeek() }
}
