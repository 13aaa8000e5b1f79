import { dayOf, daysBetween, midnightOf, wallClock, yearsBetween, type Day } from './calendar'

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`

const SHORT_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')

/** 6 Jan 2027. Without dayjs, because a search writes one for each row at each key. */
export const shortDay = (day: Day): string =>
  `${Number(day.slice(8))} ${SHORT_MONTHS[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`

/** 6 January 2027 */
export const longDay = (day: Day): string => midnightOf(day).format('D MMMM YYYY')

/** today, yesterday, 4 days ago, tomorrow, in 5 days */
export function relativeDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day)
  if (Math.abs(ahead) <= 1) return ahead === 0 ? 'today' : ahead < 0 ? 'yesterday' : 'tomorrow'
  return ahead < 0 ? `${-ahead} days ago` : `in ${ahead} days`
}

/** Saturday 2 January · 4 days ago. The year shows when it is not this one. */
export function echoEventDay(day: Day, today: Day): string {
  const format = day.slice(0, 4) === today.slice(0, 4) ? 'dddd D MMMM' : 'dddd D MMMM YYYY'
  return `${midnightOf(day).format(format)} · ${relativeDay(day, today)}`
}

/** 36 years, 5 months, 12 days */
export function ageInWords(dateOfBirth: Day, on: Day): string {
  const years = yearsBetween(dateOfBirth, on)
  if (years >= 2) return countOf(years, 'year')
  const months = midnightOf(on).diff(midnightOf(dateOfBirth), 'month')
  return months >= 1 ? countOf(months, 'month') : countOf(daysBetween(dateOfBirth, on), 'day')
}

/** 14 March 1990 · 36 years */
export const echoBirthDay = (day: Day, today: Day): string =>
  day > today ? longDay(day) : `${longDay(day)} · ${ageInWords(day, today)}`

/** Today 11:40, Yesterday 08:05, 2 Jan 2027 16:20, in South African time. */
export function momentInWords(instant: number | string, today: Day): string {
  const day = dayOf(instant)
  const ago = daysBetween(day, today)
  const name = ago === 0 ? 'Today' : ago === 1 ? 'Yesterday' : shortDay(day)
  return `${name} ${wallClock(instant).format('HH:mm')}`
}
