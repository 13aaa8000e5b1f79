import {
  blankPatientForm,
  patientFormOf,
  valuesOf,
  type CaseForm,
  type PatientForm,
} from '../cases/caseForm'
import { foldersOf, type KnownPatient } from '../cases/patient'
import type { Day } from '../dates/calendar'
import { typedDateOf } from '../dates/typedDate'
import { foldCompact, withinOneTypo } from '../search/fold'
import { agedTo } from './age'
import { readSaId } from './idNumber'
import { differingMarks, type Mark, type PatientAt } from './samePatient'

const SAID_BY_ID = ['dateOfBirth', 'sex'] as const

/** Who a form's patient is, and where their details came from. It is stored with the draft. */
export interface Provenance {
  /** The notified patient whom the details began as: picked from search, or this case's own. */
  origin: { patient: PatientForm; picked: boolean; folders: Record<string, string> } | null
  /** How the details differ from the origin's in ways that the user has called a correction. */
  corrected: Mark[]
  /** Filled in from the ID number, and not changed by the user since. */
  fromId: (typeof SAID_BY_ID)[number][]
  /** For details typed afresh: the notified patient who has their SA ID, and the form's own id. */
  holder: { patient: PatientForm; ownId: string } | null
}

/** A patient found by search, or a new one with whatever is known already. */
export type PatientPick = { known: KnownPatient } | { typed: Partial<PatientForm> }

const TYPED_AFRESH: Provenance = { origin: null, corrected: [], fromId: [], holder: null }

const provenanceIn = (form: CaseForm): Provenance => form.provenance ?? TYPED_AFRESH

const changing = (
  form: CaseForm,
  patient: Partial<PatientForm>,
  provenance: Partial<Provenance> = {},
): CaseForm => ({
  ...form,
  patient: { ...form.patient, ...patient },
  provenance: { ...provenanceIn(form), ...provenance },
})

export const isBlankPatient = ({ id, idType, ...details }: PatientForm): boolean =>
  Object.values(details).every(value => !value)

function saidById({ idType, idNumber }: PatientForm, today: Day) {
  const facts = idType === 'nationalId' ? readSaId(idNumber, today) : null
  return facts && { dateOfBirth: typedDateOf(facts.dateOfBirth), sex: facts.sex }
}

/** A server's copy, or a draft that 0.2.1 stored, has no provenance: its patient is its origin. */
export function withProvenance(form: CaseForm, today: Day): CaseForm {
  const { patient } = form
  if (form.provenance || isBlankPatient(patient)) return changing(form, {})
  const said = saidById(patient, today)
  const fromId = SAID_BY_ID.filter(key => said?.[key] === patient[key])
  return changing(form, {}, { origin: { patient, picked: false, folders: {} }, fromId })
}

/** What a valid ID number says fills what is empty, and replaces only what it filled before. */
function followIdNumber(form: CaseForm, today: Day): CaseForm {
  const { origin, fromId } = provenanceIn(form)
  const said = saidById(form.patient, today)
  // What a notified patient's record says does not go with the number.
  if (!said && origin) return form
  const open = SAID_BY_ID.filter(key => fromId.includes(key) || !form.patient[key]?.trim())
  const source = said ?? blankPatientForm('')
  const filled = Object.fromEntries(open.map(key => [key, source[key]]))
  return changing(form, filled, { fromId: said ? open : [] })
}

function marksAgainst(other: PatientForm, form: CaseForm, today: Day): Mark[] {
  const read = (patient: PatientForm) => valuesOf({ ...form, patient }, today) as PatientAt
  // A facility may give a patient a new folder.
  return differingMarks(read(other), read(form.patient)).filter(mark => mark !== 'folderNumber')
}

/** One SA ID is one patient, unless the other details speak against it. */
function followHolder(form: CaseForm, today: Day): CaseForm {
  const { holder } = provenanceIn(form)
  if (!holder) return form
  const agrees = saidById(form.patient, today) && !marksAgainst(holder.patient, form, today).length
  return changing(form, { id: agrees ? holder.patient.id : holder.ownId })
}

/** The form after the user's change from `before` to `edited`, with all that follows from it. */
export function followEdit(before: CaseForm, edited: CaseForm, today: Day): CaseForm {
  const { origin, fromId } = provenanceIn(edited)
  const changed = (key: keyof PatientForm): boolean => before.patient[key] !== edited.patient[key]
  // A folder number that came with the patient holds only at the facility that gave it.
  const folderFor = ({ facilityId }: CaseForm): string => origin?.folders[facilityId] ?? ''
  const followsFacility = edited.patient.folderNumber === folderFor(before)
  const form = changing(edited, followsFacility ? { folderNumber: folderFor(edited) } : {}, {
    fromId: fromId.filter(key => !changed(key)),
  })
  const idChanged = changed('idNumber') || changed('idType')
  return followHolder(idChanged ? followIdNumber(form, today) : form, today)
}

/** Puts another patient in the place of the form's. */
export function withPatient(
  form: CaseForm,
  pick: PatientPick,
  newId: string,
  today: Day,
): CaseForm {
  if ('typed' in pick) {
    const patient = { ...blankPatientForm(newId), ...pick.typed }
    return followIdNumber(changing(form, patient, TYPED_AFRESH), today)
  }
  const { known } = pick
  const folders = foldersOf(known)
  const patient = patientFormOf({
    ...agedTo(today, known),
    folderNumber: folders[form.facilityId] ?? null,
  })
  const { fromId } = provenanceIn(
    withProvenance({ ...form, patient, provenance: undefined }, today),
  )
  const origin = { patient, picked: true, folders }
  return changing(form, patient, { ...TYPED_AFRESH, origin, fromId })
}

const detailsOf = (
  patient: PatientForm,
  keeps: (key: keyof PatientForm) => unknown,
): Partial<PatientForm> =>
  Object.fromEntries(
    Object.entries(patient).filter(([key]) => key !== 'id' && keeps(key as keyof PatientForm)),
  )

/** Fills the gaps from the record of the patient whose number was typed. What was typed stays. */
export function completedFrom(form: CaseForm, known: KnownPatient, today: Day): CaseForm {
  const { patient } = form
  const picked = withPatient(form, { known }, patient.id, today)
  const settledById: string[] = provenanceIn(picked).fromId
  return changing(
    picked,
    detailsOf(patient, key => patient[key] && !settledById.includes(key)),
  )
}

/** Notes that a notified patient has the SA ID of details that are being typed afresh. */
export function withIdHolder(form: CaseForm, known: KnownPatient, today: Day): CaseForm {
  const { origin, holder } = provenanceIn(form)
  if (origin || holder?.patient.id === known.id) return form
  const ownId = holder?.ownId ?? form.patient.id
  return followHolder(
    changing(form, {}, { holder: { patient: patientFormOf(known), ownId } }),
    today,
  )
}

export interface IdentityDoubt {
  /** The patient as they were. */
  origin: PatientForm
  marks: Mark[]
  /** False for a change so slight that it counts as a correction unless the user says otherwise. */
  mustAnswer: boolean
}

/** Set while edits to a notified patient may be a correction, or may describe another person. */
export function identityDoubt(form: CaseForm, today: Day): IdentityDoubt | null {
  const { origin, corrected } = provenanceIn(form)
  const marks = origin ? marksAgainst(origin.patient, form, today) : []
  if (!origin || marks.every(mark => corrected.includes(mark))) return null
  const [was, now] = [origin.patient, form.patient]
  const keepsIdNumber = [was, now].every(({ idType, idNumber }) => idType !== 'none' && idNumber)
  const mendsSpelling = withinOneTypo(foldCompact(was.surname), foldCompact(now.surname))
  const isNewSurname = marks[0] === 'surname' && (keepsIdNumber || mendsSpelling)
  const slight = marks.length === 1 && (!origin.picked || isNewSurname)
  return { origin: was, marks, mustAnswer: !slight }
}

export const asCorrection = (form: CaseForm, today: Day): CaseForm =>
  changing(
    form,
    {},
    { corrected: identityDoubt(form, today)?.marks ?? provenanceIn(form).corrected },
  )

// Relatives and namesakes share these, and the user has just looked at them.
const MAY_BE_SHARED = ['idType', 'surname', 'firstName', 'dateOfBirth', 'estimatedAgeYears', 'sex']

/** Makes the details a new patient's, who keeps none of the origin's numbers or contact details. */
export function asAnotherPerson(form: CaseForm, newId: string): CaseForm {
  const { origin, fromId } = provenanceIn(form)
  if (!origin) return form
  const folderNumber = origin.folders[form.facilityId] ?? origin.patient.folderNumber
  const theirs = { ...origin.patient, folderNumber }
  const isTheirs = (key: keyof PatientForm): boolean =>
    foldCompact(form.patient[key] ?? '') === foldCompact(theirs[key] ?? '')
  const kept = detailsOf(form.patient, key => MAY_BE_SHARED.includes(key) || !isTheirs(key))
  const provenance = { ...TYPED_AFRESH, fromId: kept.idNumber ? fromId : [] }
  return changing(form, { ...blankPatientForm(newId), ...kept }, provenance)
}
