import { readTypedDate, type CaseFilter, type CaseForm, type Day } from '@mcr/domain'
import type { Href } from 'expo-router'

export const isFiltering = (filter: object): boolean =>
  Object.values(filter).some(value => value !== undefined && value !== '')

/** The list behind a figure, or a patient's or a household's cases. Search text is left out. */
export function casesHref(filter: CaseFilter): Href {
  const entries = Object.entries(filter).filter(([key, value]) => key !== 'q' && value != null)
  return { pathname: '/list', params: Object.fromEntries(entries.map(pair => pair.map(String))) }
}

/** A draft with no readable diagnosis date lies in no range. */
export function passesFilter(form: CaseForm, filter: CaseFilter, today: Day): boolean {
  const { conditionId, facilityId, from, to } = filter
  if (conditionId && form.conditionId !== conditionId) return false
  if (facilityId && form.facilityId !== facilityId) return false
  if (!from && !to) return true
  const { day } = readTypedDate(form.diagnosisDate, today, 'event')
  return day !== null && day >= (from ?? day) && day <= (to ?? day)
}
