import { describe, expect, it } from 'vitest'
import {
  asAnotherPerson,
  asCorrection,
  completedFrom,
  followEdit,
  identityDoubt,
  isLikelyDuplicate,
  NAME_NOT_KNOWN,
  reviewEdit,
  wholePatient,
  withIdHolder,
  withPatient,
  withProvenance,
  type CaseForm,
  type KnownPatient,
} from '../src'
import {
  conditions,
  contentWith,
  context,
  formWith,
  idOf,
  TODAY,
  type FormChanges,
} from './samples'

const [CLINIC, HOSPITAL, NEW_ID] = [idOf(100), idOf(101), idOf(999)]
const SA_ID = { idType: 'nationalId', idNumber: '9003140123089' } as const

const known = (details: Partial<KnownPatient> = {}): KnownPatient =>
  wholePatient({
    id: idOf(500),
    surname: 'Chirwa',
    firstName: 'Grace',
    sex: 'female',
    dateOfBirth: '1990-03-14',
    idType: 'passport',
    idNumber: 'MW123456',
    folderNumber: 'UC-1',
    hprsNumber: 'H-1',
    phone: '082 555 0123',
    address: 'Old Street',
    facilityId: CLINIC,
    updatedAt: '2026-12-01T08:00:00.000Z',
    ...details,
  })

const picking = (details?: Partial<KnownPatient>) =>
  withPatient(formWith(), { known: known(details) }, NEW_ID, TODAY)
const afresh = () => withPatient(formWith(), { typed: {} }, NEW_ID, TODAY)

/** Every edit is made to a draft that was stored and opened again. */
function edit(form: CaseForm, { patient, ...changes }: FormChanges) {
  const before = withProvenance(JSON.parse(JSON.stringify(form)), TODAY)
  return followEdit(
    before,
    { ...before, ...changes, patient: { ...before.patient, ...patient } },
    TODAY,
  )
}

describe('a picked patient who is retyped', () => {
  const peter = {
    surname: 'Banda',
    firstName: 'Peter',
    sex: 'male',
    dateOfBirth: '1/2/2025',
  } as const
  const retyped = edit(picking(), { patient: { ...peter, address: 'New Street' } })

  it('cannot be submitted until the user says who it is', () => {
    expect(reviewEdit(retyped, context)).toMatchObject({
      content: null,
      identityDoubt: { mustAnswer: true, marks: ['surname', 'firstName', 'dateOfBirth', 'sex'] },
    })
  })

  it("keeps none of the first one's numbers as another person, and all that was typed", () => {
    const another = edit(asAnotherPerson(retyped, NEW_ID), { notes: 'Later' })
    expect(reviewEdit(another, context).content?.patient).toEqual(
      wholePatient({ ...peter, id: NEW_ID, dateOfBirth: '2025-02-01', address: 'New Street' }),
    )
  })

  it('keeps the record as a correction, and asks again about a further change', () => {
    const corrected = asCorrection(edit(picking(), { patient: { firstName: 'Gracia' } }), TODAY)
    expect(reviewEdit(corrected, context).content?.patient.id).toBe(known().id)
    expect(identityDoubt(edit(corrected, { patient: { sex: 'male' } }), TODAY)?.mustAnswer).toBe(
      true,
    )
  })

  it.each<[Partial<KnownPatient>, FormChanges['patient'], boolean | undefined]>([
    [{}, { address: 'Extension 4', dateOfBirth: '1990-03-14', idNumber: 'mw 123456' }, undefined],
    [{ idType: 'none', idNumber: null }, SA_ID, undefined],
    [{ surname: NAME_NOT_KNOWN, firstName: '' }, { surname: 'Zulu', firstName: 'Anna' }, undefined],
    [{}, { surname: 'Zulu' }, false],
    [{ idType: 'none', idNumber: null }, { surname: 'Chirva' }, false],
    [{ idType: 'none', idNumber: null }, { surname: 'Zulu' }, true],
    [{}, { firstName: 'Grice' }, true],
    [{}, { idNumber: 'MW999999' }, true],
  ])('from %j to %j must be asked about: %s', (record, patient, mustAnswer) => {
    expect(identityDoubt(edit(picking(record), { patient }), TODAY)?.mustAnswer).toBe(mustAnswer)
  })
})

it("keeps the patient's record when a returned case corrects the passport", () => {
  const returned = formWith({ patient: { idType: 'passport', idNumber: 'FN111111' } })
  const { content } = reviewEdit(edit(returned, { patient: { idNumber: 'FN222222' } }), context)
  expect(content?.patient).toMatchObject({ id: returned.patient.id, idNumber: 'FN222222' })
})

describe('details typed with a known SA ID', () => {
  const typed = edit(afresh(), {
    patient: { address: 'New Street', phone: '073 555 0199', ...SA_ID },
  })

  it('stay when the rest is taken from the record', () => {
    expect(completedFrom(typed, known(SA_ID), TODAY).patient).toMatchObject({
      id: known().id,
      surname: 'Chirwa',
      folderNumber: 'UC-1',
      address: 'New Street',
      phone: '073 555 0199',
    })
  })

  it('belong to that record for as long as the number and names agree', () => {
    const matched = withIdHolder(typed, known(SA_ID), TODAY)
    const idAfter = (patient: FormChanges['patient']) => edit(matched, { patient }).patient.id
    expect(idAfter({ surname: 'CHIRWA' })).toBe(known().id)
    expect(idAfter({ firstName: 'Baby' })).toBe(NEW_ID)
    expect(idAfter({ idNumber: '' })).toBe(NEW_ID)
  })
})

it('has what an ID filled in follow it, and spares what was typed', () => {
  const filled = edit(afresh(), { patient: SA_ID })
  const mend = (form: CaseForm) => edit(form, { patient: { idNumber: '2006155123081' } }).patient
  expect(mend(filled)).toMatchObject({ dateOfBirth: '15/06/2020', sex: 'male' })
  expect(mend(edit(filled, { patient: { sex: 'unknown' } }))).toMatchObject({ sex: 'unknown' })
})

it('has the folder number follow the facility, unless it was typed', () => {
  const picked = picking({ folders: { [HOSPITAL]: 'LH-2' } })
  const folderAt = (form: CaseForm, facilityId: string) =>
    edit(form, { facilityId }).patient.folderNumber
  expect([HOSPITAL, idOf(102), CLINIC].map(id => folderAt(picked, id))).toEqual([
    'LH-2',
    '',
    'UC-1',
  ])
  expect(folderAt(edit(picked, { patient: { folderNumber: 'X' } }), HOSPITAL)).toBe('X')
})

it.each([
  [{ estimatedAgeYears: 30, estimatedOn: '2023-12-01' }, '33'],
  [{ estimatedAgeYears: 30, updatedAt: '2025-12-01T08:00:00.000Z' }, '31'],
  [{ estimatedAgeDays: 10, estimatedOn: '2027-01-01' }, '15 days'],
  [{ estimatedAgeDays: 274, estimatedOn: '2025-01-01' }, '2'],
])('moves the estimate %j on to %s', (age, typed) => {
  expect(picking({ dateOfBirth: null, ...age }).patient.estimatedAgeYears).toBe(typed)
})

describe('a likely duplicate', () => {
  const numbers = { idType: 'passport', idNumber: 'FN1', folderNumber: 'A-1' } as const
  const first = contentWith({ patient: { firstName: 'Zoë', ...numbers } })
  const other = ({ patient, ...changes }: FormChanges) =>
    contentWith({ ...changes, patient: { id: NEW_ID, firstName: 'Zoë', ...patient } })
  const stranger = { surname: 'Other', dateOfBirth: '1/1/2000' }

  it.each<[FormChanges, boolean]>([
    [{ patient: { ...stranger, id: first.patient.id } }, true],
    [{ patient: { ...stranger, idType: 'passport', idNumber: 'fn 1' } }, true],
    [{ patient: { ...stranger, folderNumber: 'a1' } }, true],
    [{ patient: { ...stranger, folderNumber: 'a1' }, facilityId: HOSPITAL }, false],
    [{ patient: { surname: 'ZOE', firstName: 'mokoena', sex: 'unknown' } }, true],
    [{ patient: { folderNumber: 'B-2' }, facilityId: HOSPITAL }, true],
    [{ patient: { folderNumber: 'B-2' } }, false],
    [{ patient: { sex: 'male' } }, false],
    [{ patient: SA_ID }, false],
    [{ patient: { dateOfBirth: '15/3/1990' } }, false],
    [{ diagnosisDate: '7/12/2026' }, true],
    [{ diagnosisDate: '6/12/2026' }, false],
    [{ conditionId: conditions.rubella.id }, false],
  ])('%j: %s', (changes, expected) =>
    expect(isLikelyDuplicate(first, other(changes))).toBe(expected),
  )

  it('is never found by a name that is not known', () => {
    const patient = { surname: NAME_NOT_KNOWN, firstName: '' }
    expect(isLikelyDuplicate(contentWith({ patient }), other({ patient }))).toBe(false)
  })
})
