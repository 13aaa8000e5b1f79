import { z } from 'zod'
import { TEXT_LIMITS } from '../limits'
import { choiceField, dayField, orElse, textField, uuidField } from '../inputs'
import { patientInputSchema, patientSchema } from './patient'

export const DIAGNOSIS_METHODS = ['clinical', 'laboratory', 'epidemiological'] as const
export const OUTCOMES = ['alive', 'died', 'unknown'] as const
export const YES_NO_UNKNOWN = ['yes', 'no', 'unknown'] as const
export const ADMISSIONS = [
  'inpatient',
  'outpatient',
  'discharged',
  'transferred',
  'unknown',
] as const

/** What the user entered, as sent: what is left out is null or empty. */
export const caseInputSchema = z.object(
  {
    facilityId: uuidField('Choose the facility'),
    patient: patientInputSchema,
    conditionId: uuidField('Choose the condition'),
    onsetDate: orElse(dayField(), null),
    diagnosisDate: dayField('Enter the diagnosis date'),
    diagnosisMethod: orElse(choiceField(DIAGNOSIS_METHODS), 'clinical'),
    specimenTaken: orElse(z.boolean('Must be true, false or null'), null),
    specimenType: orElse(textField(TEXT_LIMITS.shortText), null),
    specimenDate: orElse(dayField(), null),
    specimenBarcode: orElse(textField(TEXT_LIMITS.identifier), null),
    outcome: orElse(choiceField(OUTCOMES), 'unknown'),
    dateOfDeath: orElse(dayField(), null),
    notes: orElse(textField(TEXT_LIMITS.longText), ''),
    pregnant: orElse(choiceField(YES_NO_UNKNOWN), null),
    vaccinated: orElse(choiceField(YES_NO_UNKNOWN), null),
    admission: orElse(choiceField(ADMISSIONS), null),
    travelHistory: orElse(textField(TEXT_LIMITS.longText), ''),
  },
  'Must be a JSON object that holds a case',
)

/** What the user entered, as stored and answered. Parsing a whole case with it picks the content. */
export const caseContentSchema = z.object({
  facilityId: z.guid(),
  patient: patientSchema,
  conditionId: z.guid(),
  onsetDate: z.string().nullable(),
  diagnosisDate: z.string(),
  diagnosisMethod: z.enum(DIAGNOSIS_METHODS),
  specimenTaken: z.boolean().nullable(),
  specimenType: z.string().nullable(),
  specimenDate: z.string().nullable(),
  specimenBarcode: z.string().nullable(),
  outcome: z.enum(OUTCOMES),
  dateOfDeath: z.string().nullable(),
  notes: z.string(),
  pregnant: z.enum(YES_NO_UNKNOWN).nullable(),
  vaccinated: z.enum(YES_NO_UNKNOWN).nullable(),
  admission: z.enum(ADMISSIONS).nullable(),
  travelHistory: z.string(),
})

export type CaseContent = z.infer<typeof caseContentSchema>
