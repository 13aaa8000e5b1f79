import type { z } from 'zod'
import { limitYearsFrom, type Day } from '../dates/calendar'
import { idAgreesWithBirth, INVALID_ID, readSaId } from '../identity/idNumber'
import { MAX_AGE_YEARS } from '../limits'
import { caseInputSchema, type CaseContent } from './content'
import { fieldErrorsOf, type FieldErrors } from '../inputs'
import { patientInputSchema, type Patient } from './patient'
import type { Condition } from '../reference/referenceData'

export interface CheckContext {
  today: Day
  /** Knows inactive conditions too: a case begun before one was withdrawn still counts. */
  conditionById: (id: string) => Condition | undefined
  /** While the phone's clock is in doubt, a date that seems to be ahead only gets a hint. */
  clockSuspect?: boolean
}

/** The fields that could be read. One that could not is undefined; one left empty is null. */
export type PartialContent = Partial<Omit<CaseContent, 'patient'>> & { patient: Partial<Patient> }

export interface CheckedCase {
  /** Set when every field is well formed, even if a rule is broken. */
  content: CaseContent | null
  fields: PartialContent
  /** Empty when the case is valid. */
  errors: FieldErrors
}

type Report = (path: string, message: string) => void

const EVENT_DATES = {
  onsetDate: 'Onset date',
  diagnosisDate: 'Diagnosis date',
  specimenDate: 'Specimen date',
  dateOfDeath: 'Date of death',
} as const

const eventDates = (fields: PartialContent): { path: string; label: string; day: Day }[] =>
  Object.entries(EVENT_DATES).flatMap(([path, label]) => {
    const day = fields[path as keyof typeof EVENT_DATES]
    return day ? [{ path, label, day }] : []
  })

export function datesAhead(fields: PartialContent, today: Day): { path: string; label: string }[] {
  const birth = { path: 'patient.dateOfBirth', label: 'Date of birth' }
  return [{ ...birth, day: fields.patient.dateOfBirth ?? '' }, ...eventDates(fields)].filter(
    ({ day }) => day > today,
  )
}

function checkIdentity(patient: Partial<Patient>, today: Day, report: Report): void {
  const { idType, idNumber, dateOfBirth, estimatedAgeYears } = patient
  if (idNumber === null && dateOfBirth === null && estimatedAgeYears === null)
    report('patient.dateOfBirth', 'Enter an ID number, a date of birth or an estimated age')
  if (idNumber && idType === 'none')
    report('patient.idType', 'Say whether the number is an SA ID or a passport')
  if (!idNumber || idType !== 'nationalId') return
  if (!readSaId(idNumber, today)) report('patient.idNumber', INVALID_ID)
  else if (dateOfBirth && !idAgreesWithBirth(idNumber, dateOfBirth))
    report('patient.dateOfBirth', 'Date of birth does not agree with the ID number')
}

function checkDates(fields: PartialContent, context: CheckContext, report: Report): void {
  const { onsetDate, diagnosisDate, dateOfDeath } = fields
  const { dateOfBirth } = fields.patient
  if (!context.clockSuspect)
    for (const { path, label } of datesAhead(fields, context.today))
      report(path, `${label} cannot be in the future`)
  if (dateOfBirth) {
    if (dateOfBirth < limitYearsFrom(context.today, -MAX_AGE_YEARS))
      report('patient.dateOfBirth', `Date of birth cannot be over ${MAX_AGE_YEARS} years ago`)
    for (const { path, label, day } of eventDates(fields))
      if (day < dateOfBirth) report(path, `${label} cannot be before the date of birth`)
  }
  if (onsetDate && diagnosisDate && onsetDate > diagnosisDate)
    report('onsetDate', 'Onset date must be on or before the diagnosis date')
  if (onsetDate && dateOfDeath && dateOfDeath < onsetDate)
    report('dateOfDeath', 'Date of death must be on or after the onset date')
}

function checkClinical(fields: PartialContent, context: CheckContext, report: Report): void {
  const { conditionId, specimenTaken, outcome, dateOfDeath } = fields
  const condition = conditionId ? context.conditionById(conditionId) : undefined
  if (conditionId && !condition) report('conditionId', 'Choose a condition from the list')
  if (condition?.requiresSpecimen && specimenTaken === null)
    report('specimenTaken', 'Say whether a specimen was taken')
  const hasSpecimenDetails = fields.specimenType ?? fields.specimenDate ?? fields.specimenBarcode
  if (hasSpecimenDetails && !specimenTaken)
    report('specimenTaken', 'Specimen details need the answer Yes')
  if (outcome === 'died' && dateOfDeath === null) report('dateOfDeath', 'Enter the date of death')
  if (outcome !== 'died' && dateOfDeath) report('outcome', 'A date of death needs the outcome Died')
}

function readableFields(shape: Record<string, z.ZodType>, input: unknown): Record<string, unknown> {
  const given = Object(input) as Record<string, unknown>
  return Object.fromEntries(
    Object.entries(shape).map(([key, schema]) => [key, schema.safeParse(given[key]).data]),
  )
}

/**
 * Validates a case for phone and server alike. zod skips an object's refinements while a field is
 * missing, so the rules between fields run here on whatever could be read.
 */
export function checkCase(input: unknown, context: CheckContext): CheckedCase {
  const parsed = caseInputSchema.safeParse(input)
  const errors = parsed.success ? {} : fieldErrorsOf(parsed.error.issues)
  const fields: PartialContent = parsed.data ?? {
    ...readableFields(caseInputSchema.shape, input),
    patient: readableFields(patientInputSchema.shape, (input as CaseContent | null)?.patient),
  }
  const report: Report = (path, message) => {
    errors[path] ??= message
  }
  if (!errors.body && !errors.patient) checkIdentity(fields.patient, context.today, report)
  checkDates(fields, context, report)
  checkClinical(fields, context, report)
  return { content: parsed.data ?? null, fields, errors }
}
