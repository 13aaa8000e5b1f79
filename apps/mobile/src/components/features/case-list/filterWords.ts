import { AGE_RANGES, NOT_GIVEN, shortDay, type CaseFilter, type Day } from '@mcr/domain'
import { CASE_STATUS } from '@/constants/caseStatus'
import { classificationLook } from '@/constants/classifications'

export function rangeInWords(from?: Day, to?: Day): string | undefined {
  if (from && to) return from === to ? shortDay(from) : `${shortDay(from)} to ${shortDay(to)}`
  return from ? `From ${shortDay(from)}` : to && `Up to ${shortDay(to)}`
}

const either = (yes: string, no: string) => (flag: boolean) => (flag ? yes : no)

type Values = Required<CaseFilter>

/** For the filters that have no chip of their own. */
const WORDS: { [Key in keyof Values]?: (value: Values[Key]) => string } = {
  patientId: () => 'One patient',
  householdId: () => 'One household',
  onsetFrom: day => `Onset from ${shortDay(day)}`,
  onsetTo: day => `Onset up to ${shortDay(day)}`,
  hasOnset: either('With an onset date', 'No onset date'),
  locality: name => (name === NOT_GIVEN ? 'No suburb or village' : name),
  livesElsewhere: either('Lives in another district', 'Not from another district'),
  category: category => `Category ${category.slice(-1)}`,
  outcome: outcome => ({ alive: 'Alive', died: 'Died', unknown: 'Outcome unknown' })[outcome],
  sex: sex => ({ female: 'Female', male: 'Male', unknown: 'Sex unknown' })[sex],
  ageGroup: group => (group === 'unknown' ? '' : 'Age: ') + AGE_RANGES[group].label,
  status: status => CASE_STATUS[status].label,
  classification: classification => classificationLook(classification).label,
  withdrawn: either('Withdrawn', 'Not withdrawn'),
  counted: either('Counted', 'Left out of counts'),
  death: either('Deaths', 'Not deaths'),
  onTime: either('On time', 'Late'),
}

/** Each of those filters that is set, in words. */
export function otherFiltersOf(filter: CaseFilter): { key: keyof CaseFilter; label: string }[] {
  return (Object.keys(WORDS) as (keyof CaseFilter)[])
    .filter(key => filter[key] !== undefined)
    .map(key => ({ key, label: WORDS[key]?.(filter[key] as never) ?? key }))
}
