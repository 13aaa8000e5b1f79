import type { PatientForm } from '../cases/caseForm'
import type { Day } from '../dates/calendar'
import { readTypedDate } from '../dates/typedDate'
import { foldCompact, withinOneTypo } from '../search/fold'
import { isUnidentified } from '../search/patientSearch'

function identityOf(patient: PatientForm, today: Day) {
  const named = !isUnidentified(patient.surname)
  return {
    number: patient.idType === 'none' ? '' : foldCompact(patient.idNumber),
    surname: named ? foldCompact(patient.surname) : '',
    firstName: named ? foldCompact(patient.firstName) : '',
    born: readTypedDate(patient.dateOfBirth, today, 'birth').day,
    sex: patient.sex === 'unknown' ? null : patient.sex,
  }
}

/**
 * Whether edited details still describe the patient that they began as. Filling a gap or mending a
 * slip does. In doubt they do not: a second record is a nuisance, but two people merged is harm.
 */
export function isSamePerson(before: PatientForm, edited: PatientForm, today: Day): boolean {
  const [was, now] = [identityOf(before, today), identityOf(edited, today)]
  if (was.number) return was.number === now.number
  return (
    (!was.surname || withinOneTypo(was.surname, now.surname)) &&
    // Twins are often named a letter apart.
    (!was.firstName || was.firstName === now.firstName) &&
    (!was.born || was.born === now.born) &&
    (!was.sex || was.sex === now.sex)
  )
}
