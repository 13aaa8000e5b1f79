import { z } from 'zod'
import { patientSchema, type Patient } from './content'

/** The surname of an unidentified patient. It matches no one. */
export const NAME_NOT_KNOWN = 'Name not known'

/** A search result. Its folder number belongs to `facilityId`, where the patient was notified. */
export const knownPatientSchema = patientSchema.extend({
  facilityId: z.guid(),
  updatedAt: z.string(),
})

export type IdType = Patient['idType']
export type Sex = Patient['sex']
export type KnownPatient = z.infer<typeof knownPatientSchema>
