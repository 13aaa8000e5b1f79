import type { Day } from '../dates/calendar'
import { readTypedDate, typedDateOf, type TypedDate } from '../dates/typedDate'
import { readTypedAge, typedAgeOf } from '../identity/age'
import type { Provenance } from '../identity/provenance'
import type { FieldErrors } from '../inputs'
import { MAX_AGE_YEARS } from '../limits'
import { checkCase, type CheckContext, type PartialContent } from './checkCase'
import type { CaseContent, Patient } from './content'
import { FIELD_PATHS, FIELDS, type FieldPath, type FieldTable, type FieldValue } from './fields'
import { hintsFor } from './hints'
import {
  answerAt,
  emptyValueOf,
  isShown,
  mapFields,
  valueAt,
  type AnswerTo,
  type CaseOf,
  type CaseValues,
} from './values'

type Typed = CaseOf<{
  [Path in FieldPath]: FieldTable[Path] extends { kind: 'choice' | 'yesNo' }
    ? AnswerTo<Path> | (FieldTable[Path] extends { empty: string } ? never : null)
    : string
}>

/** An estimated age has one box, `estimatedAgeYears`, which also takes "9 months" or "12 days". */
export type PatientForm = Omit<Typed['patient'], 'estimatedAgeDays'>
export type FormPath = Exclude<FieldPath, 'patient.estimatedAgeDays'>

/** A case exactly as typed, mistakes included, so that a draft never loses or changes a keystroke. */
export interface CaseForm extends Omit<Typed, 'patient'> {
  patient: PatientForm
  provenance?: Provenance
}

export interface ReviewedForm {
  /** Set only when there is no error. */
  content: CaseContent | null
  fields: PartialContent
  errors: FieldErrors
  hints: FieldErrors
}

function formOf(content: PartialContent): CaseForm {
  return mapFields(path => {
    const [{ kind }, value] = [FIELDS[path], valueAt(content, path)]
    if (path === 'patient.estimatedAgeDays') return undefined
    if (path === 'patient.estimatedAgeYears') return typedAgeOf(content.patient)
    if (kind === 'choice' || kind === 'yesNo') return value
    return kind === 'day' ? typedDateOf(value as Day | null) : String(value ?? '')
  })
}

export const caseFormOf = (content: CaseContent): CaseForm => formOf(content)

export const patientFormOf = (patient: Patient): PatientForm => formOf({ patient }).patient

export const blankCaseForm = (facilityId: string, patientId: string): CaseForm =>
  formOf({ facilityId, patient: { id: patientId, idType: 'nationalId' } })

export const blankPatientForm = (id: string): PatientForm => blankCaseForm('', id).patient

const BLANK = blankCaseForm('', '')

/** Gives a form that was stored in an older format the keys that have been added since. */
export const wholeForm = (stored: CaseForm): CaseForm => ({
  ...BLANK,
  ...stored,
  patient: { ...BLANK.patient, ...stored.patient },
})

const readDay = (path: FieldPath, typed: string, today: Day): TypedDate =>
  readTypedDate(typed, today, path === 'patient.dateOfBirth' ? 'birth' : 'event')

/** What a form says. A hidden value is empty, and what cannot be read stays as it was typed. */
export function valuesOf(form: CaseForm, today: Day): CaseValues {
  const values = mapFields<CaseValues>((path): FieldValue => {
    const { kind, tidy } = FIELDS[path]
    const typed = isShown(form, path) ? answerAt(form, path) : null
    if (typeof typed !== 'string') return typed ?? emptyValueOf(path)
    return kind === 'day' ? (readDay(path, typed, today).day ?? typed) : (tidy?.(typed) ?? typed)
  })
  const { idNumber, idType, estimatedAgeYears: age } = values.patient
  return {
    ...values,
    patient: {
      ...values.patient,
      idType: idNumber ? idType : 'none',
      ...(typeof age === 'string' && readTypedAge(age)),
    },
  }
}

const AGE_ADVICE = `Enter the age as a whole number of days, months or years, up to ${MAX_AGE_YEARS} years`

/** Reads what was typed and validates it, as Review shows it and Submit sends it. */
export function reviewForm(form: CaseForm, context: CheckContext): ReviewedForm {
  const { content, fields, errors } = checkCase(valuesOf(form, context.today), context)
  // The schema's advice is for programs. A person is told how to type the value.
  for (const path of FIELD_PATHS) {
    const error = errors[path]
    if (error && FIELDS[path].kind === 'day')
      errors[path] = readDay(path, String(valueAt(form, path) ?? ''), context.today).error ?? error
  }
  if (errors['patient.estimatedAgeYears']) errors['patient.estimatedAgeYears'] = AGE_ADVICE
  return {
    content: Object.keys(errors).length ? null : content,
    fields,
    errors,
    hints: hintsFor(fields, context),
  }
}
