import { z } from 'zod'
import { compactId } from '../identity/idNumber'
import { phoneField } from '../identity/phoneNumber'
import { MAX_AGE_YEARS, TEXT_LIMITS } from '../limits'
import { PATIENT_DISTRICTS } from '../reference/districts'
import { choiceField, dayField, orElse, requiredTextField, textField, uuidField } from '../inputs'

export const ID_TYPES = ['nationalId', 'passport', 'none'] as const
export const SEXES = ['female', 'male', 'unknown'] as const

/** The surname of an unidentified patient. It matches no one. */
export const NAME_NOT_KNOWN = 'Name not known'

const AGE_ADVICE = `Enter the age in whole years, from 0 to ${MAX_AGE_YEARS}`

/** A patient as sent: what is left out is null or empty. */
export const patientInputSchema = z.object(
  {
    id: uuidField(),
    firstName: orElse(textField(TEXT_LIMITS.name), ''),
    surname: requiredTextField(TEXT_LIMITS.name, 'Enter the surname'),
    idType: orElse(choiceField(ID_TYPES), 'none'),
    idNumber: orElse(textField(TEXT_LIMITS.identifier).overwrite(compactId), null),
    dateOfBirth: orElse(dayField(), null),
    estimatedAgeYears: orElse(
      z.int(AGE_ADVICE).min(0, AGE_ADVICE).max(MAX_AGE_YEARS, AGE_ADVICE),
      null,
    ),
    sex: choiceField(SEXES, 'Choose the sex'),
    phone: orElse(phoneField(), null),
    address: orElse(textField(TEXT_LIMITS.address), ''),
    district: orElse(
      textField(TEXT_LIMITS.shortText)
        .refine(
          name => !name || PATIENT_DISTRICTS.includes(name),
          'Choose a district from the list',
        )
        .meta({ enum: ['', ...PATIENT_DISTRICTS] }),
      '',
    ),
    folderNumber: orElse(textField(TEXT_LIMITS.identifier), null),
  },
  "Enter the patient's details",
)

/** A patient as stored and answered. */
export const patientSchema = z.object({
  id: z.guid(),
  firstName: z.string(),
  surname: z.string(),
  idType: z.enum(ID_TYPES),
  idNumber: z.string().nullable(),
  dateOfBirth: z.string().nullable(),
  estimatedAgeYears: z.number().nullable(),
  sex: z.enum(SEXES),
  phone: z.string().nullable(),
  address: z.string(),
  district: z.string(),
  folderNumber: z.string().nullable(),
})

/** A search result. Its folder number belongs to `facilityId`, where the patient was notified. */
export const knownPatientSchema = patientSchema.extend({
  facilityId: z.guid(),
  updatedAt: z.string(),
})

export type IdType = (typeof ID_TYPES)[number]
export type Sex = (typeof SEXES)[number]
export type Patient = z.infer<typeof patientSchema>
export type KnownPatient = z.infer<typeof knownPatientSchema>
