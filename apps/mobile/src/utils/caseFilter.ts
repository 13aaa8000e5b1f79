import {
  fitsCaseSearch,
  readCaseSearch,
  readTypedDate,
  type CaseFilter,
  type Day,
  type Facility,
} from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { Href } from 'expo-router'

const setEntriesOf = (filter: object): [string, unknown][] =>
  Object.entries(filter).filter(([, value]) => value != null && value !== '')

export const isFiltering = (filter: object): boolean => setEntriesOf(filter).length > 0

/** The list behind a figure, or a patient's or a household's cases. Search text is left out. */
export function casesHref(filter: CaseFilter): Href {
  const entries = setEntriesOf({ ...filter, q: undefined })
  return { pathname: '/list', params: Object.fromEntries(entries.map(pair => pair.map(String))) }
}

const AREAS = ['province', 'district', 'subDistrict'] as const
const KNOWN_ON_PHONE: string[] = [
  ...AREAS,
  ...([
    'facilityId',
    'conditionId',
    'from',
    'to',
    'patientId',
    'householdId',
    'q',
    'mine',
  ] as const),
] satisfies (keyof CaseFilter)[]

/** False when it takes the server to say which cases pass, such as those that are counted. */
export const worksOnPhone = (filter: CaseFilter): boolean =>
  setEntriesOf(filter).every(([key]) => KNOWN_ON_PHONE.includes(key))

/** The same test for the phone's own cases. A draft with no readable diagnosis date lies in no range. */
export function localFilter(
  filter: CaseFilter,
  today: Day,
  facilityById: (id: string) => Facility | undefined,
): (item: LocalCase) => boolean {
  const { from, to, q } = filter
  const search = q ? readCaseSearch(q) : undefined
  const fits = (wanted: string | undefined, own: unknown): boolean => !wanted || wanted === own
  function inRange(typed: string): boolean {
    const { day } = readTypedDate(typed, today, 'event')
    return day !== null && day >= (from ?? day) && day <= (to ?? day)
  }
  return ({ id, form, reference, facts }) =>
    fits(filter.conditionId, form.conditionId) &&
    fits(filter.facilityId, form.facilityId) &&
    AREAS.every(area => fits(filter[area], facilityById(form.facilityId)?.[area])) &&
    fits(filter.patientId, form.patient.id) &&
    fits(filter.householdId, form.householdId || id) &&
    (!(from || to) || inRange(form.diagnosisDate)) &&
    (!search || fitsCaseSearch(search, form, [reference, facts?.formerReference]))
}
