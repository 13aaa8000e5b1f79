import { dayOf, reviewForm, type CaseForm, type ReviewedForm } from '@mcr/domain'

/** Reads what was typed without judging it, which needs no reference data. */
export const readForm = (form: CaseForm, now: number): ReviewedForm =>
  reviewForm(form, { today: dayOf(now), conditionById: () => undefined, clockSuspect: true })

/** True when both say the same, however the dates and numbers were typed. */
export function saySame(first: CaseForm, second: CaseForm, now: number): boolean {
  const meaning = (form: CaseForm): string => {
    const { fields, errors } = readForm(form, now)
    return JSON.stringify([fields, errors])
  }
  return meaning(first) === meaning(second)
}

const sameValues = (first: object, second: object): boolean =>
  Object.entries(first).every(
    ([field, value]) => field === 'patient' || value === second[field as keyof object],
  )

export const typedAlike = (first: CaseForm, second: CaseForm): boolean =>
  sameValues(first, second) && sameValues(first.patient, second.patient)
