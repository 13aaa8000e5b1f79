import { yearsBetween, type Day } from '../dates/calendar'
import type { Patient } from '../cases/patient'
import { readSaId, type SaIdFacts } from './idNumber'

export const factsFromId = ({ idType, idNumber }: Partial<Patient>, day: Day): SaIdFacts | null =>
  idType === 'nationalId' && idNumber ? readSaId(idNumber, day) : null

/** Whole years, by the date of birth, else the ID number's, else the estimate. */
export function ageOn(day: Day, patient: Partial<Patient>): number | null {
  const born = patient.dateOfBirth ?? factsFromId(patient, day)?.dateOfBirth
  return born ? yearsBetween(born, day) : (patient.estimatedAgeYears ?? null)
}
