import { addToDay, daysBetween, type Day } from '../dates/calendar'
import { countOf, relativeDay } from '../dates/dateWords'
import type { Category, Condition } from '../reference/referenceData'
import type { CaseValues } from './values'

/** The code of the one condition that is a death whatever the outcome says. */
export const MATERNAL_DEATH = 'MATERNAL-DEATH'

/** The last day on which the regulations let a case be notified in writing. */
export function deadlineOf(category: Category, diagnosisDate: Day): Day {
  if (category === 'category4') return addToDay(diagnosisDate, 1, 'month')
  return addToDay(diagnosisDate, category === 'category1' ? 1 : 7)
}

/** due today, due in 5 days, overdue by 2 days */
export const deadlineInWords = (deadline: Day, today: Day): string =>
  deadline < today
    ? `overdue by ${countOf(daysBetween(deadline, today), 'day')}`
    : `due ${relativeDay(deadline, today)}`

export interface PhoneNotice {
  title: string
  advice: string
}

/** What a call about the case, as it stands, would report. One about a death covers the case too. */
const subjectOf = ({ patient, conditionId, outcome }: CaseValues): string =>
  `${patient.id} ${conditionId}${outcome === 'died' ? ' died' : ''}`

/** The fields that record a call: when it was made, and what there was to say. */
export const callAbout = (
  values: CaseValues,
  instant: string,
): Record<'phonedAt' | 'phonedAbout', string> => ({
  phonedAt: instant,
  phonedAbout: subjectOf(values),
})

/** Another program sends `phonedAt` alone. That call was about the case as it stood then. */
export function subjectOfStandingCall(previous: CaseValues, next: CaseValues): string | null {
  if (!next.phonedAt || next.phonedAt !== previous.phonedAt) return null
  if (previous.phonedAbout) return String(previous.phonedAbout)
  return subjectOf(previous) === subjectOf(next) ? null : subjectOf(previous)
}

/**
 * The banner for a case that must still be phoned in, or null. A call ends it until there is a new
 * reason for one: a death, another condition or another patient. `notified` is the server's copy,
 * where `values` has changes on top of it.
 */
export function callNoticeFor(
  { code, category }: Pick<Condition, 'code' | 'category'>,
  values: CaseValues,
  notified?: CaseValues | null,
): PhoneNotice | null {
  const { phonedAt, phonedAbout, withdrawalReason, outcome } = values
  const maternal = code === MATERNAL_DEATH
  const subject = subjectOf(maternal ? { ...values, outcome: null } : values)
  const about = phonedAbout || (notified && subjectOfStandingCall(notified, values)) || subject
  const phoned = phonedAt && String(about).startsWith(subject)
  if (phoned || withdrawalReason) return null

  const advice = 'Call now, and within 24 hours at the latest.'
  if ((maternal || outcome === 'died') && (category === 'category1' || category === 'category2'))
    return { title: `Category ${category.slice(-1)} death: also notify by phone.`, advice }
  return category === 'category1' ? { title: 'Category 1: also notify by phone.', advice } : null
}
