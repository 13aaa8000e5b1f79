import { epidemiologicalWeek, midnightOf, type Day } from '@mcr/domain'
import {
  LEAST_WEEKS_OF_HISTORY,
  OUT_OF_CONTACT_DAYS,
  type BarSpan,
  type Signal,
} from '@mcr/domain/summary'
import { casesInWords, figure } from '@/utils/figures'

/** Rounding never makes a few into none, or most into all. */
export function share(part: number, whole: number, decimals = 0): string {
  if (!whole) return '–'
  if (!part || part === whole) return part ? '100%' : '0%'
  const [percent, least] = [(100 * part) / whole, 10 ** -decimals]
  if (percent < least) return `<${least}%`
  return `${Math.min(percent, 100 - least).toFixed(decimals)}%`
}

/** 13 Dec */
export const dayAndMonth = (day: Day): string => midnightOf(day).format('D MMM')

/** Tue 5 Jan 2027; Week 1, from 4 Jan 2027 */
export const barInWords = (start: Day, per: BarSpan): string =>
  midnightOf(start).format(
    per === 'day' ? 'ddd D MMM YYYY' : `[Week ${epidemiologicalWeek(start).week}, from] D MMM YYYY`,
  )

export const outOfContactInWords = (count: number): string =>
  count
    ? `${figure(count)} out of contact for ${OUT_OF_CONTACT_DAYS}\u00a0days`
    : 'None out of contact'

/** `when` names the signal's 7 days, such as "the last 7 days". */
export function signalInWords(signal: Signal, when: string): { title: string; message: string } {
  const { condition, place, filter, cases, usual, usualFrom } = signal
  const what = `${condition} ${filter.facilityId ? 'at' : 'in'} ${place}`
  const found = `${casesInWords(cases)} in ${when}.`
  return usual === null
    ? { title: `Cluster: ${what}`, message: found }
    : { title: `Unusual rise: ${what}`, message: `${found} Usual is ${usualFrom} to ${usual}.` }
}

export function shortHistoryInWords([district, ...others]: string[]): string | undefined {
  const who = others.length ? `${others.length + 1} districts have` : `${district} has`
  return (
    district &&
    `${who} under ${LEAST_WEEKS_OF_HISTORY} weeks of history, too little to tell an unusual rise. ` +
      'Only clusters of a category 1 condition are shown there.'
  )
}
