import { patientKeysOf, wholePatient, type Patient } from '@mcr/domain'

/**
 * A patient's search keys are indexed as lexemes, each led by a letter for its kind. Folded text
 * holds only letters and digits, so nothing in it needs escaping.
 */
const KIND = { surname: 's', firstName: 'f', nameStart: 'p', number: 'n', birth: 'b' } as const
type Kind = keyof typeof KIND

export const NUMBER_TERM = KIND.number

/** So many names share their first letters that these starts get terms of their own. */
const START_LENGTHS = [1, 2, 3]
/** Folding can multiply a name's length, and an index entry has a limit. */
const LONGEST_TOKEN = 200

const clip = (token: string, length = LONGEST_TOKEN): string =>
  token.length <= length ? token : [...token].slice(0, length).join('')
const term = (kind: Kind, token: string): string => KIND[kind] + clip(token)

export function indexEntriesOf(patient: Patient): { terms: string[]; surnames: string[] } {
  const { surnames, firstNames, numbers, dateOfBirth } = patientKeysOf(patient)
  const startsOf = (name: string): string[] => START_LENGTHS.map(length => clip(name, length))
  return {
    terms: [
      ...surnames.map(token => term('surname', token)),
      ...firstNames.map(token => term('firstName', token)),
      ...[...surnames, ...firstNames].flatMap(startsOf).map(start => term('nameStart', start)),
      ...numbers.map(token => term('number', token)),
      ...(dateOfBirth ? [term('birth', dateOfBirth)] : []),
    ],
    surnames: surnames.map(token => clip(token)),
  }
}

/** These build a tsquery. */
export const is = (kind: Kind, token: string): string => `'${term(kind, token)}'`
export const starts = (kind: Kind, token: string): string => `${is(kind, token)}:*`
export const anyOf = (queries: string[]): string => `(${queries.join('|')})`
export const allOf = (queries: string[]): string => `(${queries.join('&')})`

export const anyNameStarts = (word: string): string =>
  START_LENGTHS.includes([...word].length)
    ? is('nameStart', word)
    : anyOf([starts('surname', word), starts('firstName', word)])

/** Matches those who share a number or the date of birth. Null for a patient who has neither. */
export function queryForPatient(patient: Partial<Patient>): string | null {
  const { numbers, dateOfBirth } = patientKeysOf(wholePatient(patient))
  const ways = numbers.map(number => is('number', number))
  if (dateOfBirth) ways.push(is('birth', dateOfBirth))
  return ways.length ? anyOf(ways) : null
}
