import type { z } from 'zod'
import { limitYearsFrom, type Day } from '../dates/calendar'
import { idAgreesWithBirth, INVALID_ID, readSaId } from '../identity/idNumber'
import { fieldErrorsOf, type FieldErrors } from '../inputs'
import { MAX_AGE_YEARS } from '../limits'
import type { Condition } from '../reference/referenceData'
import { caseInputSchema, patientInputSchema, type CaseContent, type Patient } from './content'
import { FIELD_PATHS, FIELDS, type FieldPath } from './fields'
import { givenAt, type PartOf } from './values'

export interface CheckContext {
  today: Day
  /** Knows inactive conditions too: a case begun before one was withdrawn still counts. */
  conditionById: (id: string) => Condition | undefined
  /** While the phone's clock is in doubt, a date that seems to be ahead only gets a hint. */
  clockSuspect?: boolean
  /** For a case that was notified earlier: its diagnosis is expected near that day, not today. */
  notifiedOn?: Day
}

/** The fields that could be read. One that could not is undefined; one left empty is null. */
export type PartialContent = PartOf<CaseContent>

export interface CheckedCase {
  /** Set when every field is well formed, even if a rule is broken. */
  content: CaseContent | null
  fields: PartialContent
  /** Empty when the case is valid. */
  errors: FieldErrors
}

type Report = (path: FieldPath, message: string) => void

const DAY_PATHS = FIELD_PATHS.filter(path => FIELDS[path].kind === 'day')

/** The dates that a case gives, each with its name as a sentence would begin. */
export const daysIn = (fields: PartialContent): { path: FieldPath; label: string; day: Day }[] =>
  DAY_PATHS.flatMap(path => {
    const day = givenAt(fields, path)
    const label = path === 'onsetDate' ? 'Onset date' : FIELDS[path].label
    return typeof day === 'string' ? [{ path, label, day }] : []
  })

function checkIdentity(patient: Partial<Patient>, today: Day, report: Report): void {
  const { idType, idNumber, dateOfBirth, estimatedAgeYears, estimatedAgeDays } = patient
  if ([idNumber, dateOfBirth, estimatedAgeYears, estimatedAgeDays].every(given => given === null))
    report('patient.dateOfBirth', 'Enter an ID number, a date of birth or an estimated age')
  if (!idNumber || idType !== 'nationalId') return
  if (!readSaId(idNumber, today)) report('patient.idNumber', INVALID_ID)
  else if (dateOfBirth && !idAgreesWithBirth(idNumber, dateOfBirth))
    report('patient.dateOfBirth', 'Date of birth does not agree with the ID number')
}

function checkDates(fields: PartialContent, context: CheckContext, report: Report): void {
  const { dateOfBirth } = fields.patient
  const isBefore = (day?: Day | null, other?: Day | null): boolean =>
    Boolean(day && other && day < other)
  for (const { path, label, day } of daysIn(fields)) {
    if (day > context.today && !context.clockSuspect)
      report(path, `${label} cannot be in the future`)
    if (isBefore(day, dateOfBirth)) report(path, `${label} cannot be before the date of birth`)
  }
  if (isBefore(dateOfBirth, limitYearsFrom(context.today, -MAX_AGE_YEARS)))
    report('patient.dateOfBirth', `Date of birth cannot be over ${MAX_AGE_YEARS} years ago`)
  if (isBefore(fields.diagnosisDate, fields.onsetDate))
    report('onsetDate', 'Onset date must be on or before the diagnosis date')
  if (isBefore(fields.dateOfDeath, fields.onsetDate))
    report('dateOfDeath', 'Date of death must be on or after the onset date')
  if (isBefore(fields.labResultDate, fields.specimenDate))
    report('labResultDate', 'Result date must be on or after the specimen date')
  if (isBefore(fields.travelTo, fields.travelFrom))
    report('travelTo', 'Last day of travel must be on or after the first')
}

function checkClinical(fields: PartialContent, context: CheckContext, report: Report): void {
  const { conditionId, specimenTaken, outcome, dateOfDeath } = fields
  const condition = conditionId ? context.conditionById(conditionId) : undefined
  if (conditionId && !condition) report('conditionId', 'Choose a condition from the list')
  if (condition?.requiresSpecimen && specimenTaken === null)
    report('specimenTaken', 'Say whether a specimen was taken')
  if (outcome === 'died' && dateOfDeath === null) report('dateOfDeath', 'Enter the date of death')
}

function checkHiddenValues(fields: PartialContent, report: Report): void {
  for (const path of FIELD_PATHS) {
    const reveal = FIELDS[path].revealedBy
    if (!reveal?.otherwise || !givenAt(fields, path)) continue
    if (!reveal.when(givenAt(fields, reveal.field) ?? null)) report(reveal.field, reveal.otherwise)
  }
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
  checkHiddenValues(fields, report)
  return { content: parsed.data ?? null, fields, errors }
}
