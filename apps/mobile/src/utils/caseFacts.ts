import { deadlineOf, readTypedDate, type CaseEvent, type CheckContext, type Day } from '@mcr/domain'
import { isUnsent, type LocalCase } from '@mcr/offline'

/** Mokoena, Lerato */
export const listedName = (patient: { surname: string; firstName: string }): string =>
  [patient.surname.trim(), patient.firstName.trim()].filter(Boolean).join(', ') || 'No name yet'

/** The legal deadline of a case that the server has not had yet, once it can be told. */
export function deadlineOfUnsent(item: LocalCase, context: CheckContext): Day | null {
  if (item.reference) return null
  const category = context.conditionById(item.form.conditionId)?.category
  const { day } = readTypedDate(item.form.diagnosisDate, context.today, 'event')
  return category && day ? deadlineOf(category, day) : null
}

/** The case whose deadline comes first; the earliest made when none has one. */
export function firstDue(items: LocalCase[], context: CheckContext): LocalCase | undefined {
  let [first] = items
  let soonest: Day | null = null
  for (const item of items) {
    const deadline = deadlineOfUnsent(item, context)
    if (deadline && (!soonest || deadline < soonest)) [first, soonest] = [item, deadline]
  }
  return first
}

/** True for a notified case with an edit or a conflict, which goes only when the user sends it. */
export const hasUnsentChanges = (item: LocalCase): boolean =>
  (item.status === 'submitted' || item.status === 'returned') && isUnsent(item)

/** True when the server has not had a category 1 case, or a death of category 1 or 2. */
export function isUrgentAndUnsent(item: LocalCase, context: CheckContext): boolean {
  const { form, base } = item.conflict ?? item
  const category = context.conditionById(form.conditionId)?.category
  if (!isUnsent(item) || form.withdrawalReason) return false
  const isNew = !item.reference || (base !== null && base.conditionId !== form.conditionId)
  const newDeath = form.outcome === 'died' && base?.outcome !== 'died'
  return category === 'category1' ? isNew || newDeath : category === 'category2' && newDeath
}

/** A receipt, and an event that 0.2.1 stored, have no kind. */
const isReturn = ({ kind, toStatus, version }: CaseEvent): boolean =>
  kind ? kind === 'returned' : toStatus === 'returned' && version !== null

/** What the official asked for when last returning the case. */
export const returnReason = (events: CaseEvent[]): string | undefined =>
  events.filter(isReturn).at(-1)?.note || undefined
