import { countOf, maskId, shortDay, type Patient } from '@mcr/domain'

/** Female · 14 Mar 1990 · •••••••••3089 */
export function patientInBrief(patient: Partial<Patient>): string {
  const { sex, dateOfBirth, estimatedAgeYears, idNumber, folderNumber } = patient
  const age = estimatedAgeYears == null ? null : `about ${countOf(estimatedAgeYears, 'year')}`
  return [
    { female: 'Female', male: 'Male', unknown: 'Sex unknown' }[sex ?? 'unknown'],
    dateOfBirth ? shortDay(dateOfBirth) : age,
    idNumber ? maskId(idNumber) : folderNumber && `folder ${folderNumber}`,
  ]
    .filter(Boolean)
    .join(' · ')
}
