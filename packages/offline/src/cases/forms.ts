import {
  answerAt,
  caseFormOf,
  dayOf,
  mapFields,
  sameContent,
  valuesOf,
  type CaseForm,
  type CaseValues,
} from '@mcr/domain'
import { hasChanges, type LocalCase } from './localCase'

/** True when both say the same, however the dates and numbers were typed. */
export const saySame = (first: CaseForm, second: CaseForm, now: number): boolean =>
  sameContent(first, second) ||
  sameContent(valuesOf(first, dayOf(now)), valuesOf(second, dayOf(now)))

/** What the server acknowledged. Null for a new case, and for one that was edited under 0.2.1. */
export const acknowledgedForm = (item: LocalCase): CaseForm | null =>
  hasChanges(item) ? item.base : item.form

/** The form without the changes that are not queued. */
export function uneditedForm(item: LocalCase): CaseForm | null {
  const queued = item.sends.at(-1)
  return queued ? caseFormOf(queued.content) : acknowledgedForm(item)
}

export function withForm(item: LocalCase, form: CaseForm, now: number): LocalCase {
  const unedited = uneditedForm(item)
  const edited = !unedited || !saySame(form, unedited, now)
  const base = edited || item.sends.length ? acknowledgedForm(item) : null
  return { ...item, form, edited, base }
}

/** Has an answer in every field for which this phone knows that the server has or may have one. */
export function knownAnswers(item: LocalCase): CaseValues {
  const copies = [acknowledgedForm(item), ...item.sends.map(send => send.content)]
  return mapFields(path =>
    copies.map(copy => copy && answerAt(copy, path)).find(answer => answer !== null),
  )
}
