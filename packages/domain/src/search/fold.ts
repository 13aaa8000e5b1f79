import { cleanText } from '../inputs'

const APOSTROPHES = /['`´‘’ʼ]/g
const ACCENTS = /[\u0300-\u036f]/g
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]+/u

/** Lower-case words with no accents or apostrophes, so that O’Brien, OBRIEN and o'brien agree. */
export const foldWords = (text: string): string[] =>
  cleanText(text)
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .split(NOT_LETTER_OR_DIGIT)
    .filter(Boolean)

export const foldCompact = (text: string): string => foldWords(text).join('')

/** Each way in which a name may be typed: word by word, parted at apostrophes, or run together. */
export function nameTokens(name: string): string[] {
  const words = foldWords(name)
  const parts = foldWords(name.replace(APOSTROPHES, ' '))
  return words.length ? [...new Set([...words, ...parts, words.join('')])] : []
}

/** True when one letter added, dropped, changed or swapped with its neighbour makes them equal. */
export function withinOneTypo(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false
  // One typo cannot change both ends of a longer word. This turns most words away at once.
  if (first.length > 2 && first[0] !== second[0] && first.at(-1) !== second.at(-1)) return false
  let at = 0
  while (at < first.length && first[at] === second[at]) at++
  const sameFrom = (inFirst: number, inSecond: number): boolean =>
    first.slice(at + inFirst) === second.slice(at + inSecond)
  const swapped = first[at] === second[at + 1] && first[at + 1] === second[at]
  return sameFrom(1, 1) || sameFrom(1, 0) || sameFrom(0, 1) || (swapped && sameFrom(2, 2))
}
