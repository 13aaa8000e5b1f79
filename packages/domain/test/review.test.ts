import { describe, expect, it } from 'vitest'
import { caseFormOf, checkCase, phoneNoticeFor, reviewForm } from '../src'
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
  ])('accepts %j, and opens it again unchanged', changes => {
    const { content, errors } = review(changes)
    expect(errors).toEqual({})
    expect(reviewForm(caseFormOf(content!), context).content).toEqual(content)
  })

  it.each([
    '082 555 0123',
    '(011) 555-0123',
    '+27 82 555 0123',
    '+27 (0)82 555 0123',
    '27825550123',
    '0027825550123',
    '+263 77 123 4567',
    '082 555 0123 (sister)',
    '082 555 0123 / 073 555 0199',
    '0825550123 or 0735550199',
  ])('keeps the phone number %s as written', phone => {
    expect(review({ patient: { phone } }).content?.patient.phone).toBe(phone)
  })

  it.each(['082', 'no phone'])('questions the phone number %s', phone => {
    expect(Object.keys(review({ patient: { phone } }).errors)).toEqual(['patient.phone'])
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
  ])('hints at %j without blocking', (changes, path) => {
    const { content, hints } = review(changes)
    expect(Object.keys(hints)).toEqual([path])
    expect(content).not.toBeNull()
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

it('asks for a phone call for category 1, and for a category 2 death', () => {
  expect(phoneNoticeFor('category1', 'alive')?.title).toBe('Category 1: also notify by phone.')
  expect(phoneNoticeFor('category2', 'died')?.title).toBe('Category 2 death: also notify by phone.')
  expect([phoneNoticeFor('category2', 'alive'), phoneNoticeFor('category3', 'died')]).toEqual([
    null,
    null,
  ])
})
