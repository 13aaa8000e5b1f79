import { patientScore, type PatientKeys, type PatientQuery } from '@mcr/domain'
import { allOf, anyNameStarts, anyOf, is, starts } from './terms'

/** Every patient who matches the tsquery has at least the score. */
interface Way {
  query: string
  score: number
  typo?: boolean
  /** A whole name is also the start of one, so this way adds no one to the others. */
  whole?: boolean
}

type NearSurnames = Map<string, string[]>

/** Each further part would multiply the tiers, and few patients match so many anyway. */
const MOST_GRADED_PARTS = 4

const NO_PART: PatientQuery = { words: [], number: null, dateOfBirth: null }
const NO_KEYS: PatientKeys = { surnames: [], firstNames: [], numbers: [], dateOfBirth: null }

/** Scoring an example keeps the weights, and what counts as a match, in the domain alone. */
const scoreOf = (part: Partial<PatientQuery>, example: Partial<PatientKeys>): number =>
  patientScore([{ ...NO_PART, ...part }], { ...NO_KEYS, ...example })

function waysOfNumber(number: string, dateOfBirth: string | null): Way[] {
  const part = { number, dateOfBirth }
  return [
    { query: is('number', number), score: scoreOf(part, { numbers: [number] }) },
    { query: is('birth', dateOfBirth ?? ''), score: scoreOf(part, { dateOfBirth }) },
    {
      query: starts('birth', number),
      score: scoreOf({ number }, { dateOfBirth: `${number}-01-01` }),
    },
    { query: starts('number', number), score: scoreOf(part, { numbers: [`${number}0`] }) },
  ]
}

function waysOfWord(word: string, surnames: string[] = []): Way[] {
  const part = { words: [word] }
  return [
    { query: is('surname', word), score: scoreOf(part, { surnames: [word] }), whole: true },
    { query: is('firstName', word), score: scoreOf(part, { firstNames: [word] }), whole: true },
    {
      query: anyNameStarts(word),
      score: scoreOf(part, { surnames: [`${word}a`] }),
    },
    {
      query: anyOf(surnames.map(near => is('surname', near))),
      score: scoreOf(part, { surnames }),
      typo: true,
    },
  ]
}

const partsOf = ({ words, number, dateOfBirth }: PatientQuery, near: NearSurnames): Way[][] =>
  [
    ...(number ? [waysOfNumber(number, dateOfBirth)] : []),
    ...words.map(word => waysOfWord(word, near.get(word))),
  ].map(ways => ways.filter(({ score }) => score > 0))

const anyWay = (ways: Way[]): string => anyOf(ways.filter(way => !way.whole).map(way => way.query))

/** Matches everyone who scores at all. */
export const broadestQuery = (readings: PatientQuery[], near: NearSurnames): string =>
  anyOf(readings.map(reading => allOf(partsOf(reading, near).map(anyWay))))

function combinationsOf(parts: Way[][]): Way[] {
  const graded = parts.map((ways, index): Way[] =>
    index < MOST_GRADED_PARTS ? ways : [{ query: anyWay(ways), score: ways[0]?.score ?? 0 }],
  )
  return graded.reduce((combined, ways) =>
    combined.flatMap(before =>
      ways
        .filter(way => !(way.typo && before.typo))
        .map(way => ({
          query: allOf([before.query, way.query]),
          score: before.score + way.score,
          typo: before.typo || way.typo,
        })),
    ),
  )
}

/** A tsquery for each score that a patient can get, the best first. */
export function tiersOf(readings: PatientQuery[], near: NearSurnames): string[] {
  const combinations = readings.flatMap(reading => combinationsOf(partsOf(reading, near)))
  const queriesFor = (score: number): string[] =>
    combinations.filter(way => way.score === score).map(way => way.query)
  return [...new Set(combinations.map(({ score }) => score))]
    .sort((first, second) => second - first)
    .map(score => anyOf(queriesFor(score)))
}
