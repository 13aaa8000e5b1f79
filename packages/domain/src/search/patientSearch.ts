import type { Day } from '../dates/calendar'
import { readTypedDate } from '../dates/typedDate'
import type { Patient } from '../cases/content'
import { NAME_NOT_KNOWN, onePerPerson, type KnownPatient } from '../cases/patient'
import { onceEach } from '../onceEach'
import { foldCompact, foldWords, nameTokens, withinOneTypo } from './fold'

/** A shorter word is one typo away from too many surnames. */
export const MIN_TYPO_LENGTH = 4
/** A shorter number must match whole, not as the start of a longer one. */
export const MIN_NUMBER_PREFIX = 4

/** What search compares, worked out once for each patient. */
export interface PatientKeys {
  surnames: string[]
  firstNames: string[]
  /** The ID or passport number, and the folder, HPRS and hospital numbers. */
  numbers: string[]
  dateOfBirth: Day | null
}

/** One reading of the search box. Every word must match, and the digits as a number, date or year. */
export interface PatientQuery {
  words: string[]
  number: string | null
  dateOfBirth: Day | null
}

const UNIDENTIFIED = foldCompact(NAME_NOT_KNOWN)

export const isUnidentified = (surname: string): boolean => foldCompact(surname) === UNIDENTIFIED

export const patientKeysOf = onceEach((patient: Patient): PatientKeys => {
  const named = !isUnidentified(patient.surname)
  return {
    surnames: named ? nameTokens(patient.surname) : [],
    firstNames: named ? nameTokens(patient.firstName) : [],
    numbers: [patient.idNumber, patient.folderNumber, patient.hprsNumber, patient.hospitalNumber]
      .map(n => foldCompact(n ?? ''))
      .filter(Boolean),
    dateOfBirth: patient.dateOfBirth,
  }
})

/** The readings of what was typed: none for blank text, and more than one where digits are in it. */
export function readPatientQuery(typed: string, today: Day): PatientQuery[] {
  const reading = (names: string, rest: string): PatientQuery => ({
    words: foldWords(names),
    number: foldCompact(rest) || null,
    dateOfBirth: readTypedDate(rest, today, 'birth').day,
  })
  const parts = typed.trim().split(/[\s,]+/)
  const hasDigit = parts.map(part => /\d/.test(part))
  const [from, to] = [hasDigit.indexOf(true), hasDigit.lastIndexOf(true) + 1]
  if (from < 0) return foldCompact(typed) ? [reading(typed, '')] : []

  // "AB 123456" may be a passport number, or a name beside a number.
  const names = [...parts.slice(0, from), ...parts.slice(to)].join(' ')
  const whole = reading('', typed)
  return foldCompact(names) ? [whole, reading(names, parts.slice(from, to).join(' '))] : [whole]
}

const YEAR = /^(19|20)\d\d$/

const SCORE = {
  number: 20,
  birth: 10,
  birthYear: 8,
  numberStart: 6,
  surname: 5,
  firstName: 4,
  start: 3,
  typo: 1,
}

// Plain loops: this runs for thousands of patients at each key.
function wordScore(word: string, { surnames, firstNames }: PatientKeys): number {
  let best = 0
  for (const token of surnames) {
    if (token.startsWith(word)) best = Math.max(best, token === word ? SCORE.surname : SCORE.start)
    else if (!best && isTypoOf(word, token)) best = SCORE.typo
  }
  for (const token of firstNames)
    if (token.startsWith(word))
      best = Math.max(best, token === word ? SCORE.firstName : SCORE.start)
  return best
}

export const isTypoOf = (word: string, surname: string): boolean =>
  Math.max(word.length, surname.length) >= MIN_TYPO_LENGTH && withinOneTypo(word, surname)

function numberScore({ number, dateOfBirth }: PatientQuery, keys: PatientKeys): number {
  if (!number) return 0
  if (keys.numbers.includes(number)) return SCORE.number
  if (dateOfBirth && dateOfBirth === keys.dateOfBirth) return SCORE.birth
  if (keys.dateOfBirth?.startsWith(number) && YEAR.test(number)) return SCORE.birthYear
  const starts = number.length >= MIN_NUMBER_PREFIX && keys.numbers.some(n => n.startsWith(number))
  return starts ? SCORE.numberStart : 0
}

function readingScore(query: PatientQuery, keys: PatientKeys): number {
  let total = numberScore(query, keys)
  if (query.number && !total) return 0
  let typos = 0
  for (const word of query.words) {
    const score = wordScore(word, keys)
    if (!score || (score === SCORE.typo && ++typos > 1)) return 0
    total += score
  }
  return total
}

/** How well a patient fits; 0 is not at all. */
export function patientScore(readings: PatientQuery[], keys: PatientKeys): number {
  let best = 0
  for (const reading of readings) best = Math.max(best, readingScore(reading, keys))
  return best
}

// Few people have more records than this, and comparing each with each takes time.
const RECORDS_PER_PERSON = 3

/** Those who fit best, each once; among equals, in the order given. Phone and server rank by this. */
export function bestPatients(
  records: KnownPatient[],
  readings: PatientQuery[],
  most: number,
): KnownPatient[] {
  const scored: { record: KnownPatient; score: number }[] = []
  for (const record of records) {
    const score = patientScore(readings, patientKeysOf(record))
    if (score) scored.push({ record, score })
  }
  const best = scored.sort((a, b) => b.score - a.score).slice(0, most * RECORDS_PER_PERSON)
  return onePerPerson(best.map(({ record }) => record)).slice(0, most)
}
