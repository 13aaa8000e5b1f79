import {
  ADMISSIONS,
  DIAGNOSIS_METHODS,
  isDay,
  OUTCOMES,
  SEXES,
  shortDay,
  YES_NO_UNKNOWN,
  type ContentPath,
  type ContentValue,
  type IdType,
} from '@mcr/domain'
import type { Choice } from '@/components/ui/ChoicePills'
import type { ReferenceLookUps } from '@/hooks/useReference'

/** Every field that a user sees. The patient's id is ours alone. */
export type FieldName = Exclude<ContentPath, 'patient.id'>

export const FIELD_LABELS: Record<FieldName, string> = {
  facilityId: 'Facility',
  'patient.idType': 'ID type',
  'patient.idNumber': 'ID number',
  'patient.surname': 'Surname',
  'patient.firstName': 'First name',
  'patient.dateOfBirth': 'Date of birth',
  'patient.estimatedAgeYears': 'Estimated age',
  'patient.sex': 'Sex',
  'patient.address': 'Address or landmark',
  'patient.folderNumber': 'Folder number',
  'patient.phone': 'Phone number',
  'patient.district': 'District',
  conditionId: 'Condition',
  onsetDate: 'Symptom onset date',
  diagnosisDate: 'Diagnosis date',
  diagnosisMethod: 'Diagnosis method',
  specimenTaken: 'Specimen taken',
  specimenType: 'Specimen type',
  specimenDate: 'Specimen date',
  specimenBarcode: 'Specimen barcode',
  outcome: 'Outcome',
  dateOfDeath: 'Date of death',
  notes: 'Notes',
  pregnant: 'Pregnant',
  vaccinated: 'Vaccinated',
  admission: 'Admission',
  travelHistory: 'Travel history',
}

/** In the order of the editor's steps. */
export const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[]

const choicesOf = <Value extends string>(values: readonly Value[]): Choice<Value>[] =>
  values.map(value => ({ value, label: value.charAt(0).toUpperCase() + value.slice(1) }))

export const FIELD_CHOICES = {
  'patient.idType': [
    { value: 'nationalId', label: 'SA ID' },
    { value: 'passport', label: 'Passport' },
    { value: 'none', label: 'No ID' },
  ] satisfies Choice<IdType>[],
  'patient.sex': choicesOf(SEXES),
  diagnosisMethod: choicesOf(DIAGNOSIS_METHODS),
  specimenTaken: [
    { value: true, label: 'Yes' },
    { value: false, label: 'No' },
  ],
  outcome: choicesOf(OUTCOMES),
  pregnant: choicesOf(YES_NO_UNKNOWN),
  vaccinated: choicesOf(YES_NO_UNKNOWN),
  admission: choicesOf(ADMISSIONS),
} as const

export const DATE_FIELDS: readonly string[] = [
  'patient.dateOfBirth',
  'onsetDate',
  'diagnosisDate',
  'specimenDate',
  'dateOfDeath',
] satisfies FieldName[]

/** A value of a case or of its form, in words. An unanswered one is empty. */
export function valueInWords(
  name: FieldName,
  value: ContentValue | undefined,
  reference: Pick<ReferenceLookUps, 'conditionById' | 'facilityById'>,
): string {
  if (value == null || value === '') return ''
  const text = String(value)
  if (name === 'facilityId') return reference.facilityById(text)?.name ?? 'Unlisted facility'
  if (name === 'conditionId') return reference.conditionById(text)?.name ?? 'Unlisted condition'
  if (DATE_FIELDS.includes(name) && isDay(text)) return shortDay(text)
  const choices: Partial<Record<FieldName, readonly Choice<ContentValue>[]>> = FIELD_CHOICES
  return choices[name]?.find(choice => choice.value === value)?.label ?? text
}
