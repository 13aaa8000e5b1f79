import { countOf, daysInWords, maskId, shortDay, type Patient } from '@mcr/domain'

/** Female · 14 Mar 1990 · •••••••••3089 */
export function patientInBrief(patient: Partial<Patient>): string {
  const { sex, dateOfBirth, idNumber, folderNumber } = patient
  const { estimatedAgeYears: years, estimatedAgeDays: days } = patient
  const age = days != null ? daysInWords(days) : years != null && countOf(years, 'year')
  return [
    { female: 'Female', male: 'Male', unknown: 'Sex unknown' }[sex ?? 'unknown'],
    dateOfBirth ? shortDay(dateOfBirth) : age && `about ${age}`,
    idNumber ? maskId(idNumber) : folderNumber && `folder ${folderNumber}`,
  ]
    .filter(Boolean)
    .join(' · ')
}
