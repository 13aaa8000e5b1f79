import { addToDay, epidemiologicalWeek, shortDay, type Day } from '@mcr/domain'
import type { WeeklyReport } from '@mcr/domain/summary'
import { figure } from '@/utils/figures'
import { dayAndMonth, outOfContactInWords, share } from './numberWords'

/** What the report says, on the screen and on paper alike. */

const MOST_FACILITIES_NAMED = 40

export const weekName = (monday: Day): string => `Week ${epidemiologicalWeek(monday).week}`

/** Week 53 of 2026: 28 Dec to 3 Jan 2027 */
export const weekInWords = (monday: Day): string =>
  `${weekName(monday)} of ${epidemiologicalWeek(monday).year}: ` +
  `${dayAndMonth(monday)} to ${shortDay(addToDay(monday, 6))}`

export const earlierMondays = ({ from, all }: WeeklyReport): Day[] =>
  all.earlier.map((_, index) => addToDay(from, 7 * (index - all.earlier.length)))

export function averageOf(weeks: number[]): string {
  const average = weeks.reduce((sum, cases) => sum + cases, 0) / weeks.length
  return average < 100 ? average.toFixed(1) : figure(Math.round(average))
}

type Headlines = Record<
  'cases' | 'deaths' | 'onTime' | 'facilities',
  { label: string; value: string; note: string }
>

export const headlinesOf = ({ all, facilities }: WeeklyReport): Headlines => ({
  cases: {
    label: 'Cases',
    value: figure(all.total),
    note: `Earlier average: ${averageOf(all.earlier)}`,
  },
  deaths: {
    label: 'Deaths',
    value: figure(all.deaths),
    note: all.total ? `${share(all.deaths, all.total, 1)} of cases` : 'No cases',
  },
  onTime: {
    label: 'Notified on time',
    value: share(all.onTime, all.total),
    note: `${figure(all.total - all.onTime)} late`,
  },
  facilities: {
    label: 'Facilities notifying',
    value: `${figure(facilities.notifying)} of ${figure(facilities.total)}`,
    note: outOfContactInWords(facilities.outOfContact),
  },
})

export function silentFacilitiesInWords({ outOfContact: names }: WeeklyReport): string {
  const more = names.length - MOST_FACILITIES_NAMED
  const named = names.slice(0, MOST_FACILITIES_NAMED).join('; ')
  return names.length
    ? `${named}${more > 0 ? `; and ${figure(more)} more` : ''}. No app of their own staff has ` +
        'reached the server in the 7 days up to today, so they may have cases that are not counted.'
    : 'None. Staff of every open facility have reached the server in the 7 days up to today.'
}
