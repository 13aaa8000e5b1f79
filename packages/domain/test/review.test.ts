import { describe, expect, it } from 'vitest'
import {
  callAbout,
  callNoticeFor,
  caseFormOf,
  checkCase,
  deathDateDoubt,
  dialableNumber,
  emailField,
  nextContent,
  phoneField,
  reviewEdit,
  reviewForm,
  withLeadingZero,
} from '../src'
import { conditions, contentWith, context, formWith, review, type FormChanges } from './samples'

const noBirth = { dateOfBirth: '' }

describe('review', () => {
  it('asks for the required fields and no more, all at once', () => {
    const { errors } = review({
      facilityId: '',
      conditionId: '',
      diagnosisDate: '',
      patient: { surname: ' ', sex: null, ...noBirth },
    })
    expect(errors).toEqual({
      facilityId: 'Choose the facility',
      'patient.surname': 'Enter the surname',
      'patient.sex': 'Choose the sex',
      'patient.dateOfBirth': 'Enter an ID number, a date of birth or an estimated age',
      conditionId: 'Choose the condition',
      diagnosisDate: 'Enter the diagnosis date',
    })
  })

  it('reports a rule between fields while another field is missing', () => {
    const { errors } = review({
      onsetDate: '5/1/27',
      diagnosisDate: '4/1/27',
      patient: { sex: null },
    })
    expect(Object.keys(errors)).toEqual(['patient.sex', 'onsetDate'])
  })

  it.each<[FormChanges, string, string]>([
    [{ diagnosisDate: '7/1/27' }, 'diagnosisDate', 'Diagnosis date cannot be in the future'],
    [{ diagnosisDate: '31/11/26' }, 'diagnosisDate', 'There is no such day'],
    [{ onsetDate: '1/1/1990' }, 'onsetDate', 'Onset date cannot be before the date of birth'],
    [
      { patient: { dateOfBirth: '5/1/1907' } },
      'patient.dateOfBirth',
      'Date of birth cannot be over 120 years ago',
    ],
    [{ patient: { idNumber: '9003140123088' } }, 'patient.idNumber', 'Invalid ID number'],
    [
      { patient: { idNumber: '2006155123081' } },
      'patient.dateOfBirth',
      'Date of birth does not agree with the ID number',
    ],
    [
      { patient: { ...noBirth, estimatedAgeYears: '121' } },
      'patient.estimatedAgeYears',
      'Enter the age as a whole number of days, months or years, up to 120 years',
    ],
    [
      { patient: { ...noBirth, estimatedAgeYears: 'six' } },
      'patient.estimatedAgeYears',
      'Enter the age as a whole number of days, months or years, up to 120 years',
    ],
    [{ patient: { surname: 'a'.repeat(101) } }, 'patient.surname', 'Use at most 100 characters'],
    [{ patient: { district: 'Atlantis' } }, 'patient.district', 'Choose a district from the list'],
    [{ notes: 'a\0b' }, 'notes', 'Remove the unreadable character'],
    [{ notes: 'a\ud83d' }, 'notes', 'Remove the unreadable character'],
    [{ outcome: 'died' }, 'dateOfDeath', 'Enter the date of death'],
    [
      { outcome: 'died', onsetDate: '3/1/27', dateOfDeath: '2/1/27' },
      'dateOfDeath',
      'Date of death must be on or after the onset date',
    ],
    [{ patient: { surname: '\u200b' } }, 'patient.surname', 'Enter the surname'],
    [{ icd10: 'cholera' }, 'icd10', 'Type the ICD-10 code like A00.9'],
    [
      { travelFrom: '3/1/27', travelTo: '2/1/27' },
      'travelTo',
      'Last day of travel must be on or after the first',
    ],
    [{ travelTo: '7/1/27' }, 'travelTo', 'Last day of travel cannot be in the future'],
    [
      {
        specimenTaken: true,
        specimenDate: '5/1/27',
        labResult: 'positive',
        labResultDate: '4/1/27',
      },
      'labResultDate',
      'Result date must be on or after the specimen date',
    ],
    [{ conditionId: conditions.shigella.id }, 'specimenTaken', 'Say whether a specimen was taken'],
  ])('refuses %j', (changes, path, message) => {
    expect(review(changes)).toMatchObject({ content: null })
    expect(review(changes).errors).toEqual({ [path]: message })
  })

  it.each<FormChanges>([
    { patient: { ...noBirth, idType: 'none', estimatedAgeYears: '0' } },
    { patient: { ...noBirth, idType: 'passport', idNumber: 'fn 123456' } },
    { patient: { idNumber: '2006155123081', dateOfBirth: '15/6/1920' } },
    { patient: { dateOfBirth: '6/1/1907' } },
    { outcome: 'died', dateOfDeath: '2/1/27' },
    { conditionId: conditions.shigella.id, specimenTaken: false },
    { notes: 'Rash 💉 <b>bold</b>' },
    { icd10: 'b05.9, J18' },
    { patient: { ...noBirth, estimatedAgeYears: '9 months' } },
  ])('accepts %j, and opens it again unchanged', changes => {
    const { content, errors } = review(changes)
    expect(errors).toEqual({})
    expect(reviewForm(caseFormOf(content!), context).content).toEqual(content)
  })

  it.each([
    ['12 days', null, 12],
    ['6w', null, 42],
    ['9 Months', null, 274],
    ['24 months', null, 730],
    ['30 months', 2, null],
    [' 35 yrs', 35, null],
  ])('reads an estimated age of %j', (typed, estimatedAgeYears, estimatedAgeDays) => {
    const { patient } = contentWith({ patient: { ...noBirth, estimatedAgeYears: typed } })
    expect(patient).toMatchObject({ estimatedAgeYears, estimatedAgeDays })
  })

  it('opens every age in days as the same age', () => {
    const baby = contentWith({ patient: { ...noBirth, estimatedAgeYears: '1 day' } })
    for (let estimatedAgeDays = 0; estimatedAgeDays <= 730; estimatedAgeDays++) {
      const content = { ...baby, patient: { ...baby.patient, estimatedAgeDays } }
      expect(reviewForm(caseFormOf(content), context).content).toEqual(content)
    }
  })

  it('ignores the invisible characters that pasting brings along, but keeps an emoji whole', () => {
    const content = contentWith({
      diagnosisDate: '\u200e6/\u200e1/\u200e2027',
      notes: 'Seen by 👩‍⚕️\u202e',
      patient: { idNumber: '\u200b9003140123089\u200e', surname: 'Mo\u00adkoena\ufeff' },
    })
    expect(content).toMatchObject({
      diagnosisDate: '2027-01-06',
      notes: 'Seen by 👩‍⚕️',
      patient: { idNumber: '9003140123089', surname: 'Mokoena' },
    })
  })

  it('does not send a value that a later answer hid', () => {
    expect(
      contentWith({
        outcome: 'alive',
        dateOfDeath: 'nonsense',
        specimenTaken: false,
        specimenType: 'Blood',
        specimenDate: '5/1/27',
        specimenBarcode: 'B1',
        pregnant: 'yes',
        patient: { idType: 'none', idNumber: '123', sex: 'male', estimatedAgeYears: '40' },
      }),
    ).toMatchObject({
      dateOfDeath: null,
      specimenType: null,
      specimenDate: null,
      specimenBarcode: null,
      pregnant: null,
      patient: { idNumber: null, estimatedAgeYears: null },
    })
  })

  it.each<[FormChanges, string]>([
    [{ patient: { ...noBirth, idType: 'passport', idNumber: 'FN123456' } }, 'patient.dateOfBirth'],
    [{ patient: { idNumber: '9003140123089', sex: 'male' } }, 'patient.sex'],
    [{ conditionId: conditions.syphilis.id }, 'conditionId'],
    [{ conditionId: conditions.shigella.id, specimenTaken: true }, 'diagnosisMethod'],
    [{ conditionId: conditions.maternal.id, outcome: 'alive' }, 'outcome'],
    [{ conditionId: conditions.maternal.id }, 'outcome'],
    [{ diagnosisDate: '6/1/2026' }, 'diagnosisDate'],
    [{ outcome: 'died', dateOfDeath: '6/1/2026' }, 'dateOfDeath'],
    [{ patient: { idType: 'passport', idNumber: '?' } }, 'patient.idNumber'],
    [{ patient: { address: '' } }, 'patient.address'],
  ])('hints at %j without blocking', (changes, path) => {
    const { content, hints } = review(changes)
    expect(Object.keys(hints)).toEqual([path])
    expect(content).not.toBeNull()
  })

  it('names an age and a diagnosis that the ID number speaks against', () => {
    const patient = { ...noBirth, idNumber: '9003140123089', estimatedAgeYears: '5' }
    const { hints } = review({ patient, diagnosisDate: '6/1/1980' })
    expect(hints).toEqual({
      'patient.estimatedAgeYears':
        'The ID number gives an age of 36 years. Check the age and the number',
      diagnosisDate: 'Diagnosis date is before the birth date in the ID number. Check the year',
    })
  })

  it('does not doubt the year of a case that was notified long ago', () => {
    const form = formWith({ diagnosisDate: '6/1/2026' })
    expect(reviewForm(form, { ...context, notifiedOn: '2026-01-07' }).hints).toEqual({})
  })

  it('knows a condition by its code, whatever it is called', () => {
    const conditionById = () => ({ ...conditions.maternal, name: 'Moedersterfte' })
    expect(Object.keys(reviewForm(formWith(), { ...context, conditionById }).hints)).toEqual([
      'outcome',
    ])
  })

  it('does not ask for an age while an SA ID is half typed', () => {
    expect(review({ patient: { idNumber: '900314', dateOfBirth: '' } }).hints).toEqual({})
  })

  it('only hints at a future date while the clock is suspect', () => {
    const { errors, hints } = reviewForm(formWith(), {
      ...context,
      today: '2026-12-01',
      clockSuspect: true,
    })
    expect([errors, Object.keys(hints)]).toEqual([{}, ['diagnosisDate']])
  })
})

describe('a case from another program', () => {
  it.each([[null], [7], ['case'], [[]]])('is refused as a whole when it is %j', input => {
    expect(checkCase(input, context).errors).toEqual({
      body: 'Must be a JSON object that holds a case',
    })
  })

  it('has each malformed or contradictory field named', () => {
    const content = contentWith()
    const { errors } = checkCase(
      {
        ...content,
        onsetDate: '0000-01-01',
        notes: 5,
        dateOfDeath: '2027-01-02',
        specimenType: 'Blood',
        patient: { ...content.patient, idNumber: 'X1' },
      },
      context,
    )
    expect(Object.keys(errors).sort()).toEqual([
      'notes',
      'onsetDate',
      'outcome',
      'patient.idType',
      'specimenTaken',
    ])
  })
})

describe('a phone number', () => {
  const edit = (phone: string, notified?: string) =>
    reviewEdit(
      formWith({ patient: { phone } }),
      context,
      formWith({ patient: { phone: notified } }),
    )

  it.each([
    '082 555 0123',
    '(082) 555-0123',
    '+27 82 555 0123',
    '+27 (0)82 555 0123',
    '27825550123',
    '0027825550123',
    '082 555 0123 (sister)',
    '082 555 0123, room 12',
    '082 555 0123 / 073 555 0199',
    '0825550123 or 0735550199',
    '0825550123 0735550199',
    '082 555 0123 073 555 0199',
  ])('is kept as written and can be dialled: %s', phone => {
    expect(edit(phone).content?.patient.phone).toBe(phone)
    expect(dialableNumber(phone)).toBe('+27825550123')
  })

  it('may be of another country', () => expect(edit('+263 77 123 4567').errors).toEqual({}))

  it.each(['082', 'no phone', '082 555', '073 111 222', '082 555 01234', '082 555 0123 / 073 111'])(
    'is questioned when it is %s',
    phone => {
      expect(Object.keys(edit(phone).errors)).toEqual(['patient.phone'])
      expect(phoneField().safeParse(phone).success).toBe(false)
    },
  )

  it('that is cut short holds up neither a queued case nor an update', () => {
    expect(review({ patient: { phone: '073 111 222' } }).errors).toEqual({})
    expect(edit('073 111 222', '073 111 222').errors).toEqual({})
  })

  it('gets back the zero that a spreadsheet dropped', () => {
    expect(['120000002', '0120000002'].map(withLeadingZero)).toEqual(['0120000002', '0120000002'])
  })
})

it.each([
  ['zoë.o-brien@health.gov.za', true],
  ['a@b..co', false],
  ['a..b@c.co', false],
  ['a@.co', false],
  ['a@b', false],
])('takes %s as an e-mail address: %s', (typed, valid) => {
  expect(emailField().safeParse(typed).success).toBe(valid)
})

it('doubts the year of a death that comes before a diagnosis made while alive', () => {
  const notified = { diagnosisDate: '2025-12-02', outcome: 'alive' } as const
  expect(deathDateDoubt(notified, '2025-01-06')).toBe(
    '6 January 2025 is before the diagnosis on 2 December 2025. Check the year.',
  )
  expect(deathDateDoubt(notified, '2026-01-06')).toBeNull()
  expect(deathDateDoubt({ ...notified, outcome: 'unknown' }, '2025-11-28')).toBeNull()
})

describe('the call to the district', () => {
  const banner = (form = formWith()) =>
    callNoticeFor(context.conditionById(form.conditionId)!, form)?.title

  it.each<[FormChanges, string | undefined]>([
    [{}, 'Category 1: also notify by phone.'],
    [
      { conditionId: conditions.mdr.id, outcome: 'died' },
      'Category 2 death: also notify by phone.',
    ],
    [{ conditionId: conditions.maternal.id }, 'Category 2 death: also notify by phone.'],
    [{ conditionId: conditions.mdr.id }, undefined],
    [{ conditionId: conditions.shigella.id, outcome: 'died' }, undefined],
    [{ withdrawalReason: 'Wrong patient' }, undefined],
  ])('for %j is %s', (changes, title) => expect(banner(formWith(changes))).toBe(title))

  it('is due again after a death, another condition or another patient, and nothing else', () => {
    const call = callAbout(formWith(), '2027-01-06T06:55:00Z')
    const isDue = (changes: FormChanges) => banner(formWith({ ...call, ...changes })) !== undefined
    expect([{}, { notes: 'Later' }, { outcome: 'alive' } as const].some(isDue)).toBe(false)
    expect(isDue({ outcome: 'died' })).toBe(true)
    expect(isDue({ conditionId: conditions.rubella.id })).toBe(true)
    expect(isDue({ patient: { id: crypto.randomUUID() } })).toBe(true)
  })

  it('is due again after a death on a case that another program marked as phoned', () => {
    const phoned = contentWith({ phonedAt: '2027-01-06T06:55:00Z' })
    const sent = { ...phoned, outcome: 'died', dateOfDeath: '2027-01-06' } as const
    const next = nextContent(sent, 2, phoned, sent)
    expect(banner(caseFormOf(phoned))).toBeUndefined()
    expect(banner(caseFormOf(next))).toBe('Category 1 death: also notify by phone.')
    expect(callNoticeFor(conditions.measles, sent, phoned)).not.toBeNull()
    expect(nextContent(sent, 2, next, sent)).toEqual(next)
  })
})
