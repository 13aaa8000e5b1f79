import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  conditionTerms,
  listSearcher,
  NAME_NOT_KNOWN,
  patientIndex,
  patientKeysOf,
  patientScore,
  readPatientQuery,
  withinOneTypo,
} from '../src'
import { conditions, contentWith, SEEDED, TODAY } from './samples'

const patients = [
  {
    surname: 'Mokoena',
    firstName: 'Lerato',
    idNumber: '9003140123089',
    folderNumber: 'GH-2231/26',
  },
  { surname: 'Mokwena', firstName: 'Sipho', dateOfBirth: '1/2/1980' },
  { surname: "O'Brien", firstName: 'Zoë', dateOfBirth: '1/2/1981' },
  { surname: 'O’Brien', firstName: 'Sean', dateOfBirth: '1/2/1982' },
  { surname: 'van der Merwe', firstName: 'Anri', dateOfBirth: '1/2/1983' },
  {
    surname: 'Muḓau',
    firstName: 'Tshilidzi',
    idType: 'passport' as const,
    idNumber: 'FN123456',
    dateOfBirth: '',
  },
  { surname: NAME_NOT_KNOWN, firstName: 'Male', folderNumber: '77', dateOfBirth: '1/2/1984' },
].map(patient => contentWith({ patient }).patient)

const found = (typed: string) =>
  patients
    .map(patient => ({
      patient,
      score: patientScore(readPatientQuery(typed, TODAY), patientKeysOf(patient)),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ patient }) => patient.firstName)

describe('patient search', () => {
  it.each([
    ['MOKOENA', ['Lerato', 'Sipho']],
    ['mokwena', ['Sipho', 'Lerato']],
    ['mokoean', ['Lerato']],
    ['lerato mokena', ['Lerato']],
    ['Mokoena, L', ['Lerato']],
    ['obrien', ['Zoë', 'Sean']],
    ['O’Brien zoe', ['Zoë']],
    ['o brien', ['Zoë', 'Sean']],
    ['vandermerwe', ['Anri']],
    ['merwe', ['Anri']],
    ['mudau', ['Tshilidzi']],
    ['900314 0123 08 9', ['Lerato']],
    ['fn 123456', ['Tshilidzi']],
    ['gh2231/26', ['Lerato']],
    ['14 March 1990', ['Lerato']],
    ['obrien 1/2/82', ['Sean']],
    ['obrien 1 Feb 1982', ['Sean']],
    ['77', ['Male']],
    ['name not known', []],
    ['%', []],
    ['_', []],
    ['', []],
    ['mokoxxa', []],
  ])('%j finds %j', (typed, names) => expect(found(typed)).toEqual(names))
})

it('narrows to candidates without losing any patient who would score', () => {
  const name = fc.string({ unit: fc.constantFrom(...'abc '), maxLength: 6 })
  const number = fc.string({ unit: fc.constantFrom(...'a12'), maxLength: 6 })
  const patient = fc.record({
    surname: name,
    firstName: name,
    idNumber: number,
    folderNumber: number,
    dateOfBirth: fc.constantFrom('2012-12-12', '1921-01-02', null),
  })
  const typed = fc.tuple(
    name,
    fc.oneof(fc.constantFrom('', '', '2/1/1921', '121212', '1921'), number),
  )
  let scored = 0
  fc.assert(
    fc.property(fc.array(patient, { minLength: 20 }), typed, (listed, parts) => {
      const keys = listed.map(details => patientKeysOf({ ...patients[0]!, ...details }))
      const readings = readPatientQuery(parts.join(' '), TODAY)
      const scores = (own: (typeof keys)[number]) => patientScore(readings, own) > 0
      const expected = keys.filter(scores)
      scored += expected.length
      expect(patientIndex(keys, own => own)(readings).filter(scores)).toEqual(expected)
    }),
    { ...SEEDED, numRuns: 1000 },
  )
  expect(scored).toBeGreaterThan(1000)
})

describe('condition search', () => {
  const search = listSearcher(Object.values(conditions).reverse(), conditionTerms)

  it.each([
    ['measles', [conditions.measles, conditions.rubella]],
    ['measels', [conditions.rubella, conditions.measles]],
    ['MDR', [conditions.mdr]],
    ['tb', [conditions.mdr]],
    ['rat poison', [conditions.poison]],
    ['b05', [conditions.measles]],
    ['%', []],
  ])('%j finds its conditions', (typed, expected) => expect(search(typed)).toEqual(expected))
})

it('forgives exactly the words that one typo can make', () => {
  const letters = [...'abc']
  const word = fc.string({ unit: fc.constantFrom(...letters), maxLength: 4 })
  const typosOf = (text: string) =>
    Array.from({ length: text.length + 1 }, (_, at) => {
      const [head, tail] = [text.slice(0, at), text.slice(at)]
      return [
        head + tail.slice(1),
        head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
        ...letters.flatMap(letter => [head + letter + tail, head + letter + tail.slice(1)]),
      ]
    }).flat()
  fc.assert(
    fc.property(word, word, (first, second) => {
      expect(withinOneTypo(first, second)).toBe(typosOf(first).includes(second))
    }),
    { ...SEEDED, numRuns: 5000 },
  )
})
