import type { Condition, Facility } from '../reference/referenceData'
import { foldCompact, foldWords, withinOneTypo } from './fold'

const MIN_TYPO_LENGTH = 5

/**
 * Folds a list once and gives a function that searches it. Whole terms come first, then terms
 * that start with the text, then words that do; a typo is forgiven only when nothing else fits.
 */
export function listSearcher<Item>(
  items: readonly Item[],
  termsOf: (item: Item) => string[],
): (typed: string) => Item[] {
  const entries = items.map(item => {
    const terms = termsOf(item).map(foldWords)
    return { item, terms: terms.map(words => words.join('')), words: terms.flat() }
  })
  return typed => {
    const [words, whole] = [foldWords(typed), foldCompact(typed)]
    if (!whole) return typed.trim() ? [] : [...items]
    const everyWord = (own: string[], fits: (ownWord: string, word: string) => boolean): boolean =>
      words.every(word => own.some(ownWord => fits(ownWord, word)))

    const [exact, starting, worded]: [Item[], Item[], Item[]] = [[], [], []]
    for (const entry of entries) {
      if (entry.terms.includes(whole)) exact.push(entry.item)
      else if (entry.terms.some(term => term.startsWith(whole))) starting.push(entry.item)
      else if (everyWord(entry.words, (own, word) => own.startsWith(word))) worded.push(entry.item)
    }
    const found = [...exact, ...starting, ...worded]
    if (found.length) return found

    const nearly = (own: string, word: string): boolean =>
      own.startsWith(word) || (word.length >= MIN_TYPO_LENGTH && withinOneTypo(own, word))
    return entries.filter(entry => everyWord(entry.words, nearly)).map(entry => entry.item)
  }
}

export const conditionTerms = ({ name, synonyms, icd10 }: Condition): string[] => [
  name,
  ...synonyms,
  icd10 ?? '',
]

export const facilityTerms = ({ name, code, district }: Facility): string[] => [
  name,
  code,
  district,
]
