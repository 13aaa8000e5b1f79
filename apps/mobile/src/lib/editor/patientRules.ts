import {
  blankPatientForm,
  isSamePerson,
  patientFormOf,
  readSaId,
  typedDateOf,
  type CaseForm,
  type Day,
  type KnownPatient,
  type PatientForm,
} from '@mcr/domain'

/** A patient found by search, or a new one with whatever was typed to look for them. */
export type PatientPick = { known: KnownPatient } | { typed: Partial<PatientForm> }

type FilledField = 'dateOfBirth' | 'sex'

/** Where the patient's values came from, so that they can follow their source. */
export interface Provenance {
  /** Who the patient's id belongs to, and the id to use if the details become someone else's. */
  owner: { patient: PatientForm; spareId: string } | null
  /** Filled in from the ID number, and not changed by the user since. */
  filled: FilledField[]
  /** A folder number holds only at the facility that gave it. */
  folder: { facilityId: string; number: string } | null
}

export interface PatientState {
  patient: PatientForm
  provenance: Provenance
}

export function isBlankPatient({ id, idType, ...details }: PatientForm): boolean {
  return Object.values(details).every(value => !value)
}

export const provenanceOf = (patient: PatientForm, spareId: string): Provenance => ({
  owner: isBlankPatient(patient) ? null : { patient, spareId },
  filled: [],
  folder: null,
})

const folderAt = (facilityId: string, folder: Provenance['folder']): string =>
  folder?.facilityId === facilityId ? folder.number : ''

/** What a valid ID number says fills what is empty, and replaces only what it filled before. */
function fillFromId({ patient, provenance }: PatientState, today: Day): PatientState {
  const facts = patient.idType === 'nationalId' ? readSaId(patient.idNumber, today) : null
  const open = (['dateOfBirth', 'sex'] as const).filter(
    field => provenance.filled.includes(field) || !patient[field]?.trim(),
  )
  return {
    patient: {
      ...patient,
      ...(open.includes('dateOfBirth') && { dateOfBirth: typedDateOf(facts?.dateOfBirth ?? null) }),
      ...(open.includes('sex') && { sex: facts?.sex ?? null }),
    },
    provenance: { ...provenance, filled: facts ? open : [] },
  }
}

export function pickedPatient(
  pick: PatientPick,
  facilityId: string,
  newId: string,
  today: Day,
): PatientState {
  if ('typed' in pick) {
    const blank = blankPatientForm(newId)
    return fillFromId(
      { patient: { ...blank, ...pick.typed }, provenance: provenanceOf(blank, newId) },
      today,
    )
  }
  const { known } = pick
  const folder = { facilityId: known.facilityId, number: known.folderNumber ?? '' }
  const patient = { ...patientFormOf(known), folderNumber: folderAt(facilityId, folder) }
  return { patient, provenance: { ...provenanceOf(patient, newId), folder } }
}

/** The patient after the user's change from `before` to `form`, with all that follows from it. */
export function followChange(
  before: CaseForm,
  form: CaseForm,
  provenance: Provenance,
  today: Day,
): PatientState {
  const changed = (field: keyof PatientForm): boolean =>
    before.patient[field] !== form.patient[field]
  const filled = provenance.filled.filter(field => !changed(field))
  const typed = { patient: form.patient, provenance: { ...provenance, filled } }
  const next = changed('idNumber') || changed('idType') ? fillFromId(typed, today) : typed

  const { owner, folder } = provenance
  const patient = { ...next.patient }
  if (owner)
    patient.id = isSamePerson(owner.patient, patient, today) ? owner.patient.id : owner.spareId
  const moved = before.facilityId !== form.facilityId
  if (moved && patient.folderNumber === folderAt(before.facilityId, folder))
    patient.folderNumber = folderAt(form.facilityId, folder)
  return { patient, provenance: next.provenance }
}
