import { z } from 'zod'
import { duplicateNoticeSchema } from '../api/answers'
import { daysBetween } from '../dates/calendar'
import { isSamePatient, type PatientAt } from '../identity/samePatient'
import { orElse, pageSchema, uuidField } from '../inputs'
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

/** Likely duplicates, and the patient's death where another case that the user may see has it. */
export const earlierCasesSchema = pageSchema(duplicateNoticeSchema).extend({
  death: z.object({ dateOfDeath: z.string(), reference: z.string().nullable() }).optional(),
})

export type EarlierCases = Omit<z.infer<typeof earlierCasesSchema>, 'nextCursor'>

export const isLikelyDuplicate = (first: DuplicateProbe, second: DuplicateProbe): boolean =>
  first.conditionId === second.conditionId &&
  Math.abs(daysBetween(first.diagnosisDate, second.diagnosisDate)) <= DUPLICATE_WINDOW_DAYS &&
  isSamePatient(first, second)
