import { describe, expect, it } from 'vitest'
import { blankPatientForm, isSamePerson, NAME_NOT_KNOWN, type PatientForm } from '../src'

const TODAY = '2027-01-06'
const lerato: PatientForm = {
  ...blankPatientForm('a'),
  surname: 'Mokoena',
  firstName: 'Lerato',
  dateOfBirth: '14/03/1990',
  sex: 'female',
}
const withId = { ...lerato, idNumber: '9003140123089' }
const unidentified = { ...blankPatientForm('b'), surname: NAME_NOT_KNOWN, sex: 'unknown' as const }

describe('a patient whose details are edited', () => {
  it.each([
    ['a new address', lerato, { address: 'Extension 4' }],
    ['a slip in the surname mended', lerato, { surname: 'Mokoana' }],
    ['the birth date typed another way', lerato, { dateOfBirth: '1990-03-14' }],
    ['an ID number added', lerato, { idNumber: withId.idNumber }],
    ['a married name under the same ID', withId, { surname: 'Zulu', idNumber: '900314 0123 08 9' }],
    ['a name found at last', unidentified, lerato],
  ])('is still the same person with %s', (_, before, changes) => {
    expect(isSamePerson(before, { ...before, ...changes }, TODAY)).toBe(true)
  })

  it.each([
    ['another surname', lerato, { surname: 'Zulu' }],
    ["a twin's first name", lerato, { firstName: 'Lorato' }],
    ['another birth date', lerato, { dateOfBirth: '14/03/2015' }],
    ['another sex', lerato, { sex: 'male' as const }],
    ['another ID number', withId, { idNumber: '0002290123088' }],
    ['the ID number taken away', withId, { idType: 'none' as const }],
  ])('is someone else with %s', (_, before, changes) => {
    expect(isSamePerson(before, { ...before, ...changes }, TODAY)).toBe(false)
  })
})
