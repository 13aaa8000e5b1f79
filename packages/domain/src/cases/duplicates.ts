import { daysBetween } from '../dates/calendar'
import type { CaseContent } from './content'
import { caseInputSchema } from './content'
import { uuidField } from '../inputs'
import { patientInputSchema, type Patient } from './patient'
import { foldCompact, foldWords } from '../search/fold'
import { isUnidentified } from '../search/patientSearch'

export const DUPLICATE_WINDOW_DAYS = 30

export interface DuplicateProbe extends Pick<
  CaseContent,
  'facilityId' | 'conditionId' | 'diagnosisDate'
> {
  patient: Pick<Patient, 'firstName' | 'surname' | 'idNumber' | 'dateOfBirth' | 'folderNumber'>
}

/** The body of `POST /cases/duplicates`. `id` keeps a case from matching itself. */
export const duplicateProbeSchema = caseInputSchema
  .pick({ facilityId: true, conditionId: true, diagnosisDate: true })
  .extend({
    id: uuidField(),
    patient: patientInputSchema.pick({
      firstName: true,
      surname: true,
      idNumber: true,
      dateOfBirth: true,
      folderNumber: true,
    }),
  })

/** Two cases that share any of these keys are about the same patient. */
export function identityKeys({ facilityId, patient }: DuplicateProbe): string[] {
  const [id, folder] = [patient.idNumber, patient.folderNumber].map(n => foldCompact(n ?? ''))
  const name = foldWords(`${patient.surname} ${patient.firstName}`).sort().join('')
  const namedAndDated = name && patient.dateOfBirth && !isUnidentified(patient.surname)
  return [
    ...(id ? [`id:${id}`] : []),
    ...(folder ? [`folder:${facilityId}:${folder}`] : []),
    ...(namedAndDated ? [`name:${name}:${patient.dateOfBirth}`] : []),
  ]
}

export function isLikelyDuplicate(first: DuplicateProbe, second: DuplicateProbe): boolean {
  if (first.conditionId !== second.conditionId) return false
  if (Math.abs(daysBetween(first.diagnosisDate, second.diagnosisDate)) > DUPLICATE_WINDOW_DAYS)
    return false
  const keys = identityKeys(first)
  return identityKeys(second).some(key => keys.includes(key))
}
