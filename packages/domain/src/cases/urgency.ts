import { addToDay, daysBetween, type Day } from '../dates/calendar'
import { countOf, relativeDay } from '../dates/dateWords'
import type { CaseContent } from './content'
import type { Category } from '../reference/referenceData'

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

/** The banner for a case that must also be phoned in, or null. */
export function phoneNoticeFor(
  category: Category,
  outcome: CaseContent['outcome'],
): PhoneNotice | null {
  const advice = 'Call now, and within 24 hours at the latest.'
  if (outcome === 'died' && (category === 'category1' || category === 'category2'))
    return { title: `Category ${category.slice(-1)} death: also notify by phone.`, advice }
  return category === 'category1' ? { title: 'Category 1: also notify by phone.', advice } : null
}
