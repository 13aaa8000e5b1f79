import type { Day } from '../dates/calendar'
import { readTypedDate, typedDateOf, type DateKind } from '../dates/typedDate'
import type { CaseContent } from './content'
import type { FieldErrors } from '../inputs'
import type { IdType, Patient, Sex } from './patient'
import { checkCase, type CheckContext, type PartialContent } from './checkCase'
import { hintsFor } from './hints'

export interface PatientForm extends Record<Exclude<keyof Patient, 'idType' | 'sex'>, string> {
  idType: IdType
  sex: Sex | null
}

type ChosenField =
  'diagnosisMethod' | 'specimenTaken' | 'outcome' | 'pregnant' | 'vaccinated' | 'admission'

/** A case exactly as typed, mistakes included, so that a draft never loses or changes a keystroke. */
export interface CaseForm
  extends
    Record<Exclude<keyof CaseContent, 'patient' | ChosenField>, string>,
    Pick<CaseContent, ChosenField> {
  patient: PatientForm
}

export interface ReviewedForm {
  /** Set only when there is no error. */
  content: CaseContent | null
  fields: PartialContent
  errors: FieldErrors
  hints: FieldErrors
}

export const blankPatientForm = (id: string): PatientForm => ({
  id,
  firstName: '',
  surname: '',
  idType: 'nationalId',
  idNumber: '',
  dateOfBirth: '',
  estimatedAgeYears: '',
  sex: null,
  phone: '',
  address: '',
  district: '',
  folderNumber: '',
})

export const blankCaseForm = (facilityId: string, patientId: string): CaseForm => ({
  facilityId,
  patient: blankPatientForm(patientId),
  conditionId: '',
  onsetDate: '',
  diagnosisDate: '',
  diagnosisMethod: 'clinical',
  specimenTaken: null,
  specimenType: '',
  specimenDate: '',
  specimenBarcode: '',
  outcome: 'unknown',
  dateOfDeath: '',
  notes: '',
  pregnant: null,
  vaccinated: null,
  admission: null,
  travelHistory: '',
})

export const patientFormOf = (patient: Patient): PatientForm => ({
  id: patient.id,
  firstName: patient.firstName,
  surname: patient.surname,
  idType: patient.idType,
  idNumber: patient.idNumber ?? '',
  dateOfBirth: typedDateOf(patient.dateOfBirth),
  estimatedAgeYears: String(patient.estimatedAgeYears ?? ''),
  sex: patient.sex,
  phone: patient.phone ?? '',
  address: patient.address,
  district: patient.district,
  folderNumber: patient.folderNumber ?? '',
})

export const caseFormOf = (content: CaseContent): CaseForm => ({
  facilityId: content.facilityId,
  patient: patientFormOf(content.patient),
  conditionId: content.conditionId,
  onsetDate: typedDateOf(content.onsetDate),
  diagnosisDate: typedDateOf(content.diagnosisDate),
  diagnosisMethod: content.diagnosisMethod,
  specimenTaken: content.specimenTaken,
  specimenType: content.specimenType ?? '',
  specimenDate: typedDateOf(content.specimenDate),
  specimenBarcode: content.specimenBarcode ?? '',
  outcome: content.outcome,
  dateOfDeath: typedDateOf(content.dateOfDeath),
  notes: content.notes,
  pregnant: content.pregnant,
  vaccinated: content.vaccinated,
  admission: content.admission,
  travelHistory: content.travelHistory,
})

/** Which of the fields that depend on another answer are in view. A hidden value is not sent. */
export const shownFields = (form: CaseForm) => ({
  idNumber: form.patient.idType !== 'none',
  estimatedAge: !form.patient.dateOfBirth.trim(),
  specimen: form.specimenTaken === true,
  dateOfDeath: form.outcome === 'died',
  pregnant: form.patient.sex !== 'male',
})

/** Text that is not a number of years stays text, for validation to refuse. */
function typedAge(typed: string): number | string | null {
  const years = /^\s*(\d+)\s*(y|yrs?|years?)?\s*$/i.exec(typed)?.[1]
  return years ? Number(years) : typed.trim() || null
}

/** Reads what was typed and validates it, as Review shows it and Submit sends it. */
export function reviewForm(form: CaseForm, context: CheckContext): ReviewedForm {
  const typingErrors: FieldErrors = {}
  const dayAt = (path: string, typed: string, kind: DateKind = 'event'): Day | null => {
    const { day, error } = readTypedDate(typed, context.today, kind)
    if (error) typingErrors[path] = error
    return day
  }
  const { patient } = form
  const shown = shownFields(form)
  const idNumber = shown.idNumber ? patient.idNumber.trim() : ''

  const checked = checkCase(
    {
      ...form,
      facilityId: form.facilityId || null,
      conditionId: form.conditionId || null,
      patient: {
        ...patient,
        idType: idNumber ? patient.idType : 'none',
        idNumber,
        dateOfBirth: dayAt('patient.dateOfBirth', patient.dateOfBirth, 'birth'),
        estimatedAgeYears: shown.estimatedAge ? typedAge(patient.estimatedAgeYears) : null,
      },
      onsetDate: dayAt('onsetDate', form.onsetDate),
      diagnosisDate: dayAt('diagnosisDate', form.diagnosisDate),
      specimenType: shown.specimen ? form.specimenType : null,
      specimenDate: shown.specimen ? dayAt('specimenDate', form.specimenDate) : null,
      specimenBarcode: shown.specimen ? form.specimenBarcode : null,
      dateOfDeath: shown.dateOfDeath ? dayAt('dateOfDeath', form.dateOfDeath) : null,
      pregnant: shown.pregnant ? form.pregnant : null,
    },
    context,
  )
  const errors = { ...checked.errors, ...typingErrors }
  return {
    content: Object.keys(errors).length ? null : checked.content,
    fields: checked.fields,
    errors,
    hints: hintsFor(checked.fields, context),
  }
}
