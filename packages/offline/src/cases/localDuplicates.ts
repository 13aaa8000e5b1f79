import {
  isLikelyDuplicate,
  readTypedDate,
  type CaseForm,
  type Day,
  type DuplicateNotice,
  type DuplicateProbe,
} from '@mcr/domain'
import type { LocalCase } from '../types'

function probeOf(form: CaseForm, today: Day): DuplicateProbe | null {
  const { patient } = form
  const diagnosisDate = readTypedDate(form.diagnosisDate, today, 'event').day
  if (!diagnosisDate) return null
  const dateOfBirth = readTypedDate(patient.dateOfBirth, today, 'birth').day
  const idNumber = patient.idType === 'none' ? null : patient.idNumber
  return { ...form, diagnosisDate, patient: { ...patient, dateOfBirth, idNumber } }
}

export const duplicatesAmong = (
  cases: LocalCase[],
  probe: DuplicateProbe,
  today: Day,
): DuplicateNotice[] =>
  cases.flatMap(({ form, reference }) => {
    const other = form.conditionId === probe.conditionId && probeOf(form, today)
    return other && isLikelyDuplicate(probe, other)
      ? [{ diagnosisDate: other.diagnosisDate, reference }]
      : []
  })
