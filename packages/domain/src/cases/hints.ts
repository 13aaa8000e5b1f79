import { ageOn, factsFromId } from '../identity/age'
import type { FieldErrors } from '../inputs'
import { datesAhead, type CheckContext, type PartialContent } from './checkCase'

// Old enough to be the mother rather than the child.
const CHILDBEARING_AGE = 12

/** Things worth a second look, keyed like errors. A hint never blocks. */
export function hintsFor(fields: PartialContent, context: CheckContext): FieldErrors {
  const { today } = context
  const { idType, idNumber, sex } = fields.patient
  const condition = fields.conditionId ? context.conditionById(fields.conditionId) : undefined
  const fromId = factsFromId(fields.patient, today)
  const age = ageOn(today, fields.patient)
  const hints: FieldErrors = {}

  // An SA ID that gives no age is half typed or wrong, and has an error of its own.
  if (age === null && idNumber && idType === 'passport')
    hints['patient.dateOfBirth'] =
      'No age is given. Add a date of birth or an estimated age if you can'
  if (fromId && sex && sex !== fromId.sex)
    hints['patient.sex'] = `The ID number suggests ${fromId.sex}. Check the sex and the number`
  if (condition && /congenital/i.test(condition.name) && age !== null && age >= CHILDBEARING_AGE)
    hints.conditionId =
      "This is a congenital condition in an adult. Enter the baby's details, not the mother's"
  const laboratoryOnly = condition?.category === 'category3' || condition?.category === 'category4'
  if (laboratoryOnly && fields.diagnosisMethod === 'clinical')
    hints.diagnosisMethod =
      'This condition is notified on a laboratory result. Check the diagnosis method'
  if (condition && /maternal death/i.test(condition.name) && fields.outcome === 'alive')
    hints.outcome = 'This is a maternal death with the outcome Alive. Check the outcome'
  if (context.clockSuspect)
    for (const { path, label } of datesAhead(fields, today))
      hints[path] = `${label} is ahead of this phone's clock, which may be wrong. Check the date`
  return hints
}
