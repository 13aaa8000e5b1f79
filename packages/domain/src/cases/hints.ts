import { daysBetween, yearsBetween, type Day } from '../dates/calendar'
import { countOf, longDay } from '../dates/dateWords'
import { ageOn, estimatedYears, factsFromId } from '../identity/age'
import type { FieldErrors } from '../inputs'
import { daysIn, type CheckContext, type PartialContent } from './checkCase'
import { labelOf } from './sections'
import { MATERNAL_DEATH } from './urgency'

const CONGENITAL_CODES = ['CONGENITAL-RUBELLA', 'CONGENITAL-SYPHILIS']
// Old enough to be the mother rather than the child.
const CHILDBEARING_AGE = 12
// An estimate may be this many years off before it casts doubt on the ID number.
const AGE_LEEWAY = 5
// From here on, the same date in the next year would be nearer.
const HALF_A_YEAR = 183
const LIKE_A_DOCUMENT_NUMBER = /^(?=.*\d)[A-Z\d/.]{5,}$/

const isLongBefore = (day: Day, other: Day): boolean =>
  day < other && daysBetween(day, other) > HALF_A_YEAR

/** Why a death that is added to a notified case may have the wrong year, or null. */
export function deathDateDoubt(
  { diagnosisDate, outcome }: Pick<PartialContent, 'diagnosisDate' | 'outcome'>,
  dateOfDeath: Day,
): string | null {
  if (!diagnosisDate) return null
  const doubtful =
    outcome === 'alive' ? dateOfDeath < diagnosisDate : isLongBefore(dateOfDeath, diagnosisDate)
  return doubtful
    ? `${longDay(dateOfDeath)} is before the diagnosis on ${longDay(diagnosisDate)}. Check the year.`
    : null
}

function identityHints({ patient, diagnosisDate }: PartialContent, today: Day): FieldErrors {
  const { idType, idNumber, sex, dateOfBirth } = patient
  const hints: FieldErrors = {}
  if (idNumber && (idType === 'passport' || idType === 'other')) {
    if (!LIKE_A_DOCUMENT_NUMBER.test(idNumber))
      hints['patient.idNumber'] =
        `${labelOf('patient.idNumber', idType)} does not look right. Check it, or choose No ID`
    if (ageOn(today, patient) === null)
      hints['patient.dateOfBirth'] =
        'No age is given. Add a date of birth or an estimated age if you can'
  }

  const fromId = factsFromId(patient, today)
  if (fromId && sex && sex !== fromId.sex)
    hints['patient.sex'] = `The ID number suggests ${fromId.sex}. Check the sex and the number`
  // A date of birth is checked against the ID number and the other dates by rules that block.
  if (!fromId || dateOfBirth) return hints
  const [age, estimate] = [yearsBetween(fromId.dateOfBirth, today), estimatedYears(patient)]
  if (estimate !== null && Math.abs(age - estimate) > AGE_LEEWAY)
    hints['patient.estimatedAgeYears'] =
      `The ID number gives an age of ${countOf(age, 'year')}. Check the age and the number`
  if (diagnosisDate && diagnosisDate < fromId.dateOfBirth)
    hints.diagnosisDate = 'Diagnosis date is before the birth date in the ID number. Check the year'
  return hints
}

function dateHints(fields: PartialContent, context: CheckContext): FieldErrors {
  const { today, notifiedOn = today, clockSuspect } = context
  const hints: FieldErrors = {}
  for (const { path, label, day } of daysIn(fields)) {
    if (clockSuspect && day > today)
      hints[path] = `${label} is ahead of this phone's clock, which may be wrong. Check the date`
    if (path === 'diagnosisDate' && isLongBefore(day, notifiedOn))
      hints[path] = `${label} is over six months ago. Check the year`
    if (path !== 'patient.dateOfBirth' && isLongBefore(day, fields.diagnosisDate ?? day))
      hints[path] = `${label} is over six months before the diagnosis. Check the year`
  }
  return hints
}

function conditionHints(fields: PartialContent, context: CheckContext): FieldErrors {
  const { patient, conditionId, diagnosisMethod, outcome } = fields
  const { code = '', category } = context.conditionById(conditionId ?? '') ?? {}
  const hints: FieldErrors = {}
  if (CONGENITAL_CODES.includes(code) && (ageOn(context.today, patient) ?? 0) >= CHILDBEARING_AGE)
    hints.conditionId =
      "This is a congenital condition in an adult. Enter the baby's details, not the mother's"
  if ((category === 'category3' || category === 'category4') && diagnosisMethod === 'clinical')
    hints.diagnosisMethod =
      'This condition is notified on a laboratory result. Check the diagnosis method'
  if (code === MATERNAL_DEATH && outcome !== 'died')
    hints.outcome = 'This is a maternal death, but the outcome is not Died. Check the outcome'
  if (category === 'category1' && patient.address === '' && patient.phone === null)
    hints['patient.address'] =
      'There is no address or phone number to trace contacts by. Add one if you can'
  return hints
}

/** Things worth a second look, keyed like errors. A hint never blocks. */
export const hintsFor = (fields: PartialContent, context: CheckContext): FieldErrors => ({
  ...dateHints(fields, context),
  ...identityHints(fields, context.today),
  ...conditionHints(fields, context),
})
