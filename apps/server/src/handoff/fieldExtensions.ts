import {
  FIELDS,
  REPORTED_PATHS,
  valueAt,
  type CaseContent,
  type Field,
  type ReportedPath,
} from '@mcr/domain'
import type { Extension } from '@medplum/fhirtypes'
import { extension, text } from './fhir'

/** These travel in R4's own elements alone. Every other field is an extension, a new one included. */
const IN_R4_ELEMENTS: ReportedPath[] = [
  'facilityId',
  'patient.idType',
  'patient.idNumber',
  'patient.surname',
  'patient.firstName',
  'patient.dateOfBirth',
  'patient.sex',
  'patient.address',
  'patient.locality',
  'patient.district',
  'patient.phone',
  'patient.citizenship',
  'patient.folderNumber',
  'patient.hprsNumber',
  'patient.hospitalNumber',
  'patient.institution',
  'patient.institutionPhone',
  'conditionId',
  'icd10',
  'onsetDate',
  'dateOfDeath',
  'notes',
  'symptoms',
  'treatment',
  'labResult',
  'ward',
  'transferredTo',
  'exposure',
  'travelFrom',
  'travelTo',
]

const VALUE_KEYS: Record<Field['kind'], keyof Extension> = {
  id: 'valueId',
  text: 'valueString',
  phone: 'valueString',
  day: 'valueDate',
  instant: 'valueDateTime',
  count: 'valueInteger',
  choice: 'valueCode',
  yesNo: 'valueBoolean',
}

const PATIENT_PREFIX = 'patient.'

/** `patient.estimatedAgeYears` becomes the Patient's extension `estimated-age-years`. */
export const fieldExtensions = (content: CaseContent, of: 'Patient' | 'Condition'): Extension[] =>
  REPORTED_PATHS.filter(path => !IN_R4_ELEMENTS.includes(path))
    .filter(path => path.startsWith(PATIENT_PREFIX) === (of === 'Patient'))
    .flatMap(path => {
      const name = path.replace(PATIENT_PREFIX, '').replace(/[A-Z]/g, '-$&').toLowerCase()
      const value = valueAt(content, path) ?? undefined
      return extension(name, {
        [VALUE_KEYS[FIELDS[path].kind]]: typeof value === 'string' ? text(value) : value,
      })
    })
