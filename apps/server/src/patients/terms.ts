import { MIN_NUMBER_PREFIX, patientKeysOf, type Patient, type PatientQuery } from '@mcr/domain'

/**
 * A patient's search keys are indexed as lexemes, each led by a letter for its kind. Folded text
 * holds only letters and digits, so nothing in it needs escaping.
 */
const KIND = { surname: 's', firstName: 'f', number: 'n', birth: 'b' } as const

/** Folding can multiply a name's length, and an index entry has a limit. */
const clip = (token: string): string => [...token].slice(0, 200).join('')

const term = (kind: keyof typeof KIND, token: string): string => KIND[kind] + clip(token)

export function indexEntriesOf(patient: Patient): { terms: string[]; surnames: string[] } {
  const { surnames, firstNames, numbers, dateOfBirth } = patientKeysOf(patient)
  return {
    terms: [
      ...surnames.map(token => term('surname', token)),
      ...firstNames.map(token => term('firstName', token)),
      ...numbers.map(token => term('number', token)),
      ...(dateOfBirth ? [term('birth', dateOfBirth)] : []),
    ],
    // In one order everywhere, so that two transactions cannot deadlock on them.
    surnames: surnames.map(clip).sort(),
  }
}

const is = (kind: keyof typeof KIND, token: string): string => `'${term(kind, token)}'`
const starts = (kind: keyof typeof KIND, token: string): string => `${is(kind, token)}:*`

export const anyOf = (queries: string[]): string => `(${queries.join('|')})`
export const allOf = (queries: string[]): string => `(${queries.join('&')})`

/** For each part of a reading, a tsquery for each way in which it can match, one for each score. */
export function waysToMatch(
  { words, number, dateOfBirth }: PatientQuery,
  nearSurnames: Map<string, string[]>,
): string[][] {
  const waysOfNumber = (digits: string): string[] => [
    is('number', digits),
    ...(dateOfBirth ? [is('birth', dateOfBirth)] : []),
    ...(digits.length >= MIN_NUMBER_PREFIX ? [starts('number', digits)] : []),
  ]
  const waysOfWord = (word: string): string[] => {
    const near = (nearSurnames.get(word) ?? []).map(surname => is('surname', surname))
    return [
      is('surname', word),
      is('firstName', word),
      anyOf([starts('surname', word), starts('firstName', word)]),
      ...(near.length ? [anyOf(near)] : []),
    ]
  }
  return [...(number ? [waysOfNumber(number)] : []), ...words.map(waysOfWord)]
}
