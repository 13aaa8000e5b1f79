import { cleanText } from '../inputs'
import { dayFromParts, dayInLatestCentury, limitYearsFrom, midnightOf, type Day } from './calendar'

/** A two-digit birth year is never ahead; a two-digit event year is the nearest, so a slip shows. */
export type DateKind = 'birth' | 'event'

export type TypedDate = { day: Day; error?: undefined } | { day: null; error?: string }

// English, then the Afrikaans names that English prefixes do not cover.
const MONTH_NAMES = [
  'january januarie',
  'february februarie',
  'march maart mrt',
  'april',
  'may mei',
  'june junie',
  'july julie',
  'august augustus',
  'september',
  'october oktober',
  'november',
  'december desember',
].map(names => names.split(' '))

const UNREADABLE = 'Type the day, month and year, like 06/01/2027'
const EVENT_YEARS_AHEAD = 10

const monthNumber = (word: string): number =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex(names => names.some(n => n.startsWith(word))) + 1

/** Splits into day, month and year, or into something that is not three parts. */
function splitParts(text: string): string[] {
  if (/^\d{6}$|^\d{8}$/.test(text)) {
    // Day-first digits have a century here, where year-first digits have a month.
    const yearFirst = text.length === 8 && Number(text.slice(4, 6)) <= 12 && /^(19|20)/.test(text)
    return yearFirst
      ? [text.slice(6), text.slice(4, 6), text.slice(0, 4)]
      : [text.slice(0, 2), text.slice(2, 4), text.slice(4)]
  }
  const parts =
    text.replace(/(\d)(st|nd|rd|th)\b/, '$1').match(/\d+|[a-z]+|[^\s/.,\\\u2010-\u2015-]/g) ?? []
  const [first = '', second = '', ...rest] = parts
  if (/^\d{4}$/.test(first)) return [...parts].reverse()
  return monthNumber(first) ? [second, first, ...rest] : [...parts]
}

/** Reads a date as people type it, day first. Blank text is no date and no error. */
export function readTypedDate(typed: string, today: Day, kind: DateKind): TypedDate {
  const text = cleanText(typed).toLowerCase()
  if (!text) return { day: null }

  const parts = splitParts(text)
  const [dateText = '', monthText = '', yearText = ''] = parts
  const month = /^\d\d?$/.test(monthText) ? Number(monthText) : monthNumber(monthText) || null
  if (month === null || !/^\d\d?$/.test(dateText)) return { day: null, error: UNREADABLE }
  if (parts.length === 2) return { day: null, error: 'Add the year, like 06/01/2027' }
  if (parts.length !== 3 || !/^(\d\d){1,2}$/.test(yearText)) return { day: null, error: UNREADABLE }

  const [date, year] = [Number(dateText), Number(yearText)]
  if (month > 12) return { day: null, error: `There is no month ${month}. Type the day first` }
  if (yearText.length === 4 && (year < 1900 || year > 2999))
    return { day: null, error: 'Check the year' }

  const latest = kind === 'birth' ? today : limitYearsFrom(today, EVENT_YEARS_AHEAD)
  const day =
    yearText.length === 2
      ? dayInLatestCentury(year, month, date, latest)
      : dayFromParts(year, month, date)
  return day ? { day } : { day: null, error: 'There is no such day' }
}

/** A day as a date field shows it. */
export const typedDateOf = (day: Day | null): string =>
  day ? midnightOf(day).format('DD/MM/YYYY') : ''
