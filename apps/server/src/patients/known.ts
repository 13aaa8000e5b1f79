import { wholePatient, type KnownPatient } from '@mcr/domain'
import { patients } from '../db/schema'

export const KNOWN_PATIENT_COLUMNS = {
  details: patients.details,
  facilityId: patients.facilityId,
  updatedAt: patients.updatedAt,
}

type Row = Pick<typeof patients.$inferSelect, keyof typeof KNOWN_PATIENT_COLUMNS>

export const knownPatientOf = ({ details, facilityId, updatedAt }: Row): KnownPatient => ({
  ...wholePatient(details),
  facilityId,
  updatedAt: updatedAt.toISOString(),
})
