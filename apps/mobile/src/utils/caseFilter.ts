import { readTypedDate, type CaseForm, type Day } from '@mcr/domain'

export interface CaseFilter {
  conditionId?: string
  facilityId?: string
  /** Diagnosis days, inclusive. */
  from?: Day
  to?: Day
}

export const isFiltering = (filter: object): boolean => Object.values(filter).some(Boolean)

/** A draft with no readable diagnosis date lies in no range. */
export function passesFilter(form: CaseForm, filter: CaseFilter, today: Day): boolean {
  const { conditionId, facilityId, from, to } = filter
  if (conditionId && form.conditionId !== conditionId) return false
  if (facilityId && form.facilityId !== facilityId) return false
  if (!from && !to) return true
  const { day } = readTypedDate(form.diagnosisDate, today, 'event')
  return day !== null && day >= (from ?? day) && day <= (to ?? day)
}
