import { isShortWord, readCaseSearch, type CaseSearch } from '@mcr/domain'
import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { rowByRow } from '../access/rules'
import { cases } from '../db/schema'

/** A reference's digits from last to first, as they are indexed, so that its end is a prefix. */
const backwards = (reference: SQLWrapper): SQL =>
  sql`(reverse(replace(${reference}, '-', '')) collate "C")`

/**
 * Folded text holds only letters and digits, so nothing in it needs escaping. The subquery hides it
 * from the planner, which overrates how many cases a prefix finds and then reads them all.
 */
const hasTerms = (words: string[], ending: '' | ':*'): SQL =>
  sql`${cases.searchTerms} @@ (select ${words.map(word => `'${word}'${ending}`).join('&')}::tsquery)`

function fitsReading({ words, wholeTerms }: CaseSearch['readings'][number]): SQL | undefined {
  if (wholeTerms) return hasTerms(words, '')
  const initials = words.filter(isShortWord)
  const longWords = words.filter(word => !isShortWord(word))
  // An initial begins too many terms to be looked up, so it only narrows what the rest found.
  return and(
    hasTerms(longWords, ':*'),
    initials.length ? rowByRow(hasTerms(initials, ':*')) : undefined,
  )
}

/** The cases that `fitsCaseSearch` would find. */
export function foundBy(typed: string): SQL {
  const { readings, referenceEnd } = readCaseSearch(typed)
  const pattern = referenceEnd && `${[...referenceEnd].reverse().join('')}%`
  const references = pattern ? [cases.reference, cases.formerReference] : []
  const ways = [
    ...readings.map(fitsReading),
    ...references.map(reference => sql`${backwards(reference)} like ${pattern}`),
  ]
  return or(...ways) ?? sql`false`
}
