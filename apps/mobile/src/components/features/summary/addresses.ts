import { addToDay, type Day } from '@mcr/domain'
import type { Signal, SummaryQuery } from '@mcr/domain/summary'
import type { Href } from 'expo-router'

export const fourWeeksTo = (to: Day): { from: Day; to: Day } => ({ from: addToDay(to, -27), to })

/** The signal's condition and place, with the weeks that led up to it. */
export const queryAround = ({ filter }: Signal): SummaryQuery => ({
  ...filter,
  ...fourWeeksTo(filter.to),
})

export function hrefOf(pathname: '/summary' | '/weekly-report', query: SummaryQuery): Href {
  const given = Object.entries(query).filter(([, value]) => value !== undefined)
  return { pathname, params: Object.fromEntries(given.map(pair => pair.map(String))) }
}
