import type { Patient } from '../cases/content'
import { foldCompact, foldWords } from '../search/fold'
import { isUnidentified } from '../search/patientSearch'

/** A patient with the facility that their folder number belongs to. */
export interface PatientAt {
  facilityId: string
  patient: Partial<Patient>
}

/** What tells one person from another, folded for comparing. A mark that is not known is empty. */
function marksOf({ patient }: PatientAt) {
  const named = !isUnidentified(patient.surname ?? '')
  return {
    idNumber: foldCompact(patient.idNumber ?? ''),
    folderNumber: foldCompact(patient.folderNumber ?? ''),
    surname: named ? foldCompact(patient.surname ?? '') : '',
    firstName: named ? foldCompact(patient.firstName ?? '') : '',
    dateOfBirth: patient.dateOfBirth ?? '',
    sex: patient.sex === 'unknown' ? '' : (patient.sex ?? ''),
  }
}

export type Mark = keyof ReturnType<typeof marksOf>

/** The marks that both have, and that disagree. Folders of two facilities cannot disagree. */
export function differingMarks(first: PatientAt, second: PatientAt): Mark[] {
  const [ours, theirs] = [marksOf(first), marksOf(second)]
  if (first.facilityId !== second.facilityId) ours.folderNumber = ''
  return (Object.keys(ours) as Mark[]).filter(
    mark => ours[mark] && theirs[mark] && ours[mark] !== theirs[mark],
  )
}

/** Two records of one patient share at least one of these keys, so a database can look them up. */
export function identityKeys(at: PatientAt): string[] {
  const { idNumber, folderNumber, surname, firstName, dateOfBirth } = marksOf(at)
  const words = foldWords(`${at.patient.surname ?? ''} ${at.patient.firstName ?? ''}`)
  const namedAndDated = (surname || firstName) && dateOfBirth
  return [
    ...(idNumber ? [`id:${idNumber}`] : []),
    ...(folderNumber ? [`folder:${at.facilityId}:${folderNumber}`] : []),
    ...(namedAndDated ? [`name:${words.sort().join('')}:${dateOfBirth}`] : []),
  ]
}

// Twins and namesakes share a name and a birthday.
const OUTWEIGH_A_NAME: Mark[] = ['idNumber', 'folderNumber', 'sex']

/** The same record, ID number or folder; or the same name and birthday with nothing against it. */
export function isSamePatient(first: PatientAt, second: PatientAt): boolean {
  if (first.patient.id && first.patient.id === second.patient.id) return true
  const keys = identityKeys(first)
  const shared = identityKeys(second).filter(key => keys.includes(key))
  if (shared.some(key => !key.startsWith('name:'))) return true
  return (
    shared.length > 0 && !differingMarks(first, second).some(mark => OUTWEIGH_A_NAME.includes(mark))
  )
}
