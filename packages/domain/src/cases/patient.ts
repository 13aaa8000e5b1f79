import { z } from 'zod'
import { pageSchema } from '../inputs'
import { patientSchema, type Patient } from './content'

/** The surname of an unidentified patient. It matches no one. */
export const NAME_NOT_KNOWN = 'Name not known'

/** A search result. Its folder number belongs to `facilityId`, where the patient was notified. */
export const knownPatientSchema = patientSchema.extend({
  facilityId: z.guid(),
  updatedAt: z.string(),
  /** The patient's folder numbers at other facilities, by facility. */
  folders: z.record(z.string(), z.string()).optional(),
  /** The day on which the estimated age held. */
  estimatedOn: z.string().optional(),
})

/** `more` says that others match too, and that more must be typed to reach them. */
export const patientsFoundSchema = pageSchema(knownPatientSchema).extend({ more: z.boolean() })

export type IdType = Patient['idType']
export type Sex = Patient['sex']
export type KnownPatient = z.infer<typeof knownPatientSchema>
export type PatientsFound = z.infer<typeof patientsFoundSchema>

/** Every folder number that is known for a patient, by facility. */
export const foldersOf = (known: KnownPatient): Record<string, string> => ({
  ...known.folders,
  ...(known.folderNumber && { [known.facilityId]: known.folderNumber }),
})

/** Adds what other records of the same patient know of their folders at other facilities. */
export function withFoldersOf(known: KnownPatient, others: KnownPatient[]): KnownPatient {
  const elsewhere = [...others, known]
    .flatMap(record => Object.entries(foldersOf(record)))
    .filter(([facilityId]) => facilityId !== known.facilityId)
  return elsewhere.length ? { ...known, folders: Object.fromEntries(elsewhere) } : known
}

// Only an SA ID has a check digit. A mistyped passport or folder number must hide no one.
const areOnePerson = (first: KnownPatient, second: KnownPatient): boolean =>
  first.id === second.id ||
  (first.idType === 'nationalId' && first.idNumber !== null && first.idNumber === second.idNumber)

/** Lists each person once, in the place of their first record and with their newest details. */
export const onePerPerson = (records: KnownPatient[]): KnownPatient[] =>
  records.flatMap((record, place) => {
    const own = records.filter(other => areOnePerson(record, other))
    if (own.length === 1) return record
    if (records.findIndex(other => own.includes(other)) < place) return []
    const newest = own.reduce((best, next) => (next.updatedAt > best.updatedAt ? next : best))
    return withFoldersOf(newest, own)
  })
