import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  caseContentSchema,
  caseFormOf,
  caseSections,
  changesBetween,
  changesInWords,
  checkCase,
  contentToSend,
  differingPaths,
  editsOf,
  FIELD_PATHS,
  FIELDS,
  givenAt,
  isShown,
  mapFields,
  nextContent,
  revealersOf,
  reviewForm,
  sameContent,
  valueAt,
  valuesOf,
  wholeContent,
  withEdits,
  type CaseContent,
  type CaseForm,
  type FieldPath,
} from '../src'
import { contentWith, context, formWith, idOf, SEEDED, TODAY, type FormChanges } from './samples'

const EVERYTHING: FormChanges = {
  patient: {
    idType: 'other',
    idNumber: 'PTAZWE0012',
    firstName: 'Lerato',
    dateOfBirth: '',
    estimatedAgeYears: '9 months',
    locality: 'Mamelodi',
    folderNumber: 'F101',
    phone: '082 555 0123',
    district: 'City of Tshwane',
    citizenship: 'Zimbabwe',
    hprsNumber: 'H-1',
    hospitalNumber: 'LH-2',
    institution: 'Little Stars crèche',
    institutionPhone: '012 555 0100',
  },
  onsetDate: '2/1/2027',
  diagnosisMethod: 'xray',
  specimenTaken: true,
  specimenType: 'Blood',
  specimenDate: '4/1/2027',
  specimenBarcode: 'B-3',
  labResult: 'positive',
  labResultDate: '5/1/2027',
  outcome: 'died',
  dateOfDeath: '6/1/2027',
  notes: 'A note',
  symptoms: 'Fever',
  treatment: 'Vitamin A',
  pregnant: 'no',
  admission: 'transferred',
  transferredTo: 'Lesedi Hospital',
  ward: '4B',
  vaccinated: 'unknown',
  exposure: 'yes',
  travelHistory: 'Harare',
  travelFrom: '20/12/2026',
  travelTo: '28/12/2026',
  icd10: 'B05.9',
  householdId: idOf(300),
  phonedAt: '2027-01-06T06:55:00Z',
  withdrawalReason: 'Wrong child',
}
const whole = contentWith(EVERYTHING)

const inFormat1 = <Case>(values: Case) =>
  mapFields<Case>(path => (FIELDS[path].since === 1 ? givenAt(values, path) : undefined))

it('reads a key that an older row or draft lacks as empty', () => {
  const content = contentWith()
  expect(inFormat1(content)).not.toHaveProperty('symptoms')
  expect(wholeContent(inFormat1(content))).toEqual(content)
  expect(caseContentSchema.parse(inFormat1(content))).toEqual(content)
  expect(reviewForm(inFormat1(formWith()), context).content).toEqual(content)
  expect(sameContent(inFormat1(content), content)).toBe(true)
})

describe('a next version', () => {
  const after = (body: object, format: number) =>
    nextContent(checkCase(body, context).content!, format, whole, body)
  const emptiedBy = (body: object, format = 1) => {
    const next = after(body, format)
    return differingPaths(whole, next).filter(path => valueAt(next, path) === null)
  }
  const old = inFormat1(whole)

  it('from an older copy keeps the newer fields, so that its repeat is a repeat', () => {
    expect(after(old, 1)).toEqual(whole)
    expect(differingPaths(whole, after({ ...old, notes: undefined }, 1))).toEqual(['notes'])
  })

  it('empties what is left out where its format has the field', () => {
    expect(emptiedBy({ ...whole, symptoms: undefined }, 2)).toEqual(['symptoms'])
  })

  it('empties a newer field with the answer that revealed it', () => {
    expect(emptiedBy({ ...old, admission: 'inpatient' })).toEqual(['transferredTo'])
    expect(emptiedBy({ ...old, specimenTaken: false })).toEqual(['labResult', 'labResultDate'])
    expect(emptiedBy({ ...old, patient: { ...old.patient, dateOfBirth: '2026-04-01' } })).toEqual([
      'patient.estimatedAgeDays',
    ])
  })

  it("does not give one patient's newer details to another", () => {
    const patient = { ...old.patient, id: idOf(201) }
    const next = after({ ...old, patient }, 1)
    expect(next.patient).toEqual(wholeContent({ ...old, patient }).patient)
    expect(next.symptoms).toBe('Fever')
  })

  it('from an older copy can undo a withdrawal that the same phone made', () => {
    const base = { ...wholeContent(old), withdrawalReason: 'Wrong child' }
    expect(emptiedBy(contentToSend(wholeContent(old), 1, base))).toEqual(['withdrawalReason'])
  })
})

describe('a case in words', () => {
  const lookUps = { ...context, facilityById: () => ({ name: 'Umoya', subDistrict: 'Tshwane 2' }) }

  it('has a row for every field that is answered, and for the facility and notifier', () => {
    const notifier = { fullName: 'Thandi Dlamini', practiceNumber: '0123456' }
    const rows = caseSections(whole, lookUps, { notifier, submittedAt: '2027-01-06T06:52:00Z' })
      .flatMap(section => section.rows)
      .filter(({ value }) => value)
    const answered = FIELD_PATHS.filter(path => FIELDS[path].section && valueAt(whole, path))
    expect(answered.filter(path => !rows.some(({ key }) => key === path))).toEqual([
      'patient.idType',
    ])
    expect(rows.map(({ label, value }) => `${label}: ${value}`)).toEqual(
      expect.arrayContaining([
        'Sub-district: Tshwane 2',
        'Other ID number: PTAZWE0012',
        'Estimated age: 9 months',
        'Diagnosis method: X-ray',
        'Result date: 5 Jan 2027',
        'Practice number: 0123456',
        'Date of notification: 6 Jan 2027 08:52',
      ]),
    )
  })

  it('masks a changed ID number, and skips a field that it does not know', () => {
    const changed = { ...whole, patient: { ...whole.patient, idNumber: 'PTAZWE0099' } }
    const changes = [...changesBetween(whole, changed), { path: 'future', from: 1, to: 2 }]
    expect(changesInWords(changes, lookUps)).toMatchObject([
      { from: '••••••0012', to: '••••••0099' },
    ])
  })
})

describe('edits made to one version on two sides', () => {
  const read = (form: CaseForm) => valuesOf(form, TODAY)
  const edits = (base: CaseForm, mine: CaseForm, theirs: CaseForm) =>
    editsOf({ base: read(base), mine: read(mine), theirs: read(theirs) })
  const offered = (...copies: [FormChanges, FormChanges, FormChanges]) =>
    edits(formWith(copies[0]), formWith(copies[1]), formWith(copies[2])).map(edit => [
      edit.changes.map(({ path }) => path),
      edit.clashes,
    ])
  const died = { outcome: 'died', dateOfDeath: '5/1/27' } as const

  it("offers only the user's own changes, however a date was typed", () => {
    const mine = { notes: 'Mine', diagnosisDate: '06-01-27' }
    expect(offered({}, mine, died)).toEqual([[['notes'], false]])
  })

  it('moves a death and its date together', () => {
    expect(offered({}, died, {})).toEqual([[['outcome', 'dateOfDeath'], false]])
    expect(offered(died, { ...died, dateOfDeath: '4/1/27' }, { outcome: 'alive' })).toEqual([
      [['outcome', 'dateOfDeath'], true],
    ])
  })

  it("never puts one patient's address on another", () => {
    const other = { patient: { id: idOf(201), surname: 'Banda' } }
    expect(offered({}, { patient: { address: 'New' } }, other)).toEqual([
      [['patient.id', 'patient.surname', 'patient.address'], true],
    ])
  })

  it('loses no chosen edit, and changes no other field unless the edit needs it and says so', () => {
    const answersFor = (path: FieldPath): unknown[] => {
      const { kind, choices = {}, empty } = FIELDS[path]
      if (kind === 'choice') return [...Object.keys(choices), empty ?? null]
      if (kind === 'yesNo') return [true, false, null]
      if (kind === 'count') return ['', '0', '40', '9 months', '3 days']
      if (kind === 'id') return [idOf(1), idOf(2)]
      return kind === 'day' ? ['', '1/1/27', '2/1/27', '3/'] : ['', 'A', 'B']
    }
    const typing = fc
      .constantFrom(...FIELD_PATHS.filter(path => path !== 'patient.estimatedAgeDays'))
      .chain(path => fc.tuple(fc.constant(path), fc.constantFrom(...answersFor(path))))
    const typings = fc.array(typing, { maxLength: 14, size: 'max' }).map(pairs => new Map(pairs))
    const typed = (form: CaseForm, keys: Map<FieldPath, unknown>) =>
      mapFields<CaseForm>(path => (keys.has(path) ? keys.get(path) : givenAt(form, path)))
    // A server's copy has no hidden values.
    const served = (form: CaseForm) =>
      mapFields<CaseForm>(path => (isShown(form, path) ? givenAt(form, path) : null))
    const rootOf = (path: FieldPath) => revealersOf(path).at(-1) ?? path

    let pulledIn = 0
    fc.assert(
      fc.property(typings, typings, typings, fc.nat(), (toBase, toMine, toTheirs, choice) => {
        const base = served(typed(caseFormOf(whole as CaseContent), toBase))
        const [mine, theirs] = [typed(base, toMine), served(typed(base, toTheirs))]
        const all = edits(base, mine, theirs)
        const touched = differingPaths(read(base), read(mine))

        const everything = read(withEdits(theirs, mine, all))
        expect(differingPaths(everything, read(mine)).filter(p => touched.includes(p))).toEqual([])

        const chosen = all.filter((_, place) => (choice >> place) & 1)
        const result = read(withEdits(theirs, mine, chosen))
        const promised = chosen.flatMap(({ changes }) => changes)
        expect(new Set(changesBetween(read(theirs), result))).toEqual(new Set(promised))

        for (const { key, changes } of chosen.filter(edit => edit.key !== 'patient.id'))
          for (const { path } of changes.filter(change => !touched.includes(change.path))) {
            const reveals = touched.some(own => revealersOf(own).includes(path))
            const followsItsAnswer = !isShown(result, path) || FIELDS[path].revealedBy?.inseparable
            expect([rootOf(path), Boolean(reveals || followsItsAnswer)]).toEqual([key, true])
            pulledIn++
          }
      }),
      { ...SEEDED, numRuns: 1500 },
    )
    expect(pulledIn).toBeGreaterThan(50)
  })
})
