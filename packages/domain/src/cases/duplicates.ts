import { daysBetween } from '../dates/calendar'
import { isSamePatient, type PatientAt } from '../identity/samePatient'
import { orElse, uuidField } from '../inputs'
import { caseInputSchema, patientInputSchema, type CaseContent } from './content'

export const DUPLICATE_WINDOW_DAYS = 30

export type DuplicateProbe = PatientAt & Pick<CaseContent, 'conditionId' | 'diagnosisDate'>

/** The body of `POST /cases/duplicates`. `id` keeps a case from matching itself. */
export const duplicateProbeSchema = caseInputSchema
  .pick({ facilityId: true, conditionId: true, diagnosisDate: true })
  .extend({
    id: uuidField(),
    patient: patientInputSchema
      .pick({
        firstName: true,
        surname: true,
        idNumber: true,
        dateOfBirth: true,
        folderNumber: true,
      })
      .extend({
        id: orElse(uuidField(), undefined),
        sex: orElse(patientInputSchema.shape.sex, 'unknown'),
      }),
  })

export const isLikelyDuplicate = (first: DuplicateProbe, second: DuplicateProbe): boolean =>
  first.conditionId === second.conditionId &&
  Math.abs(daysBetween(first.diagnosisDate, second.diagnosisDate)) <= DUPLICATE_WINDOW_DAYS &&
  isSamePatient(first, second)
