import { foldCompact, foldWords, nameTokens } from '../search/fold'

/** Anything shorter begins too many names, or ends too many references, to find a case by. */
const MIN_SEARCH_PART = 3
const SERIAL_DIGITS = 6
/** Folding can multiply a name's length, and an index entry has a limit. */
const LONGEST_TERM = 100

type Names = { surname: string; firstName: string }
type Numbers<Key extends string> = Partial<Record<Key, string | null>>

/** A case's content, or a form as typed. */
type Searchable = Numbers<'specimenBarcode'> & {
  patient: Names & Numbers<'idNumber' | 'folderNumber' | 'hospitalNumber' | 'hprsNumber'>
}

const clip = (text: string): string => [...text].slice(0, LONGEST_TERM).join('')

/** The folded names and numbers that a case is found by. */
export function caseSearchTerms({ patient, specimenBarcode }: Searchable): string[] {
  const { surname, firstName, idNumber, folderNumber, hospitalNumber, hprsNumber } = patient
  const numbers = [idNumber, folderNumber, hospitalNumber, hprsNumber, specimenBarcode]
  const terms = [
    ...[surname, firstName].flatMap(nameTokens),
    ...numbers.map(number => (number ? foldCompact(number) : '')),
  ]
  return [...new Set(terms.filter(Boolean).map(clip))]
}

/** Orders patients by surname and then first name, whatever their accents and capitals. */
export const sortNameOf = ({ surname, firstName }: Names): string =>
  clip(`${foldCompact(surname)} ${foldCompact(firstName)}`)

/** What was typed into the box above the cases. Any one reading, or the reference, finds a case. */
export interface CaseSearch {
  /** The text run together, and word by word. Every word of a reading must match a term. */
  readings: { words: string[]; wholeTerms: boolean }[]
  /** The digits of the reference, or of one from before a restore, end with this. */
  referenceEnd: string | null
}

export const isShortWord = (word: string): boolean => word.length < MIN_SEARCH_PART

export function readCaseSearch(typed: string): CaseSearch {
  const together = clip(foldCompact(typed))
  // A hyphen parts a double name, but not a folder number such as F-101.
  const apart = typed
    .split(/[\s,]+/)
    .flatMap(part => (/\d/.test(part) ? foldCompact(part) : foldWords(part)))
    .map(clip)
  const readings = together ? [[together], ...(apart.length > 1 ? [apart] : [])] : []
  const digits = isShortWord(together) ? together.padStart(SERIAL_DIGITS, '0') : together
  return {
    readings: readings.map(words => ({ words, wholeTerms: words.every(isShortWord) })),
    referenceEnd: /^\d+$/.test(together) ? digits : null,
  }
}

/** How a phone searches its own cases. The server asks the same of its indexes. */
export function fitsCaseSearch(
  { readings, referenceEnd }: CaseSearch,
  content: Searchable,
  references: (string | null | undefined)[],
): boolean {
  const terms = caseSearchTerms(content)
  return (
    readings.some(({ words, wholeTerms }) =>
      words.every(word => terms.some(term => (wholeTerms ? term === word : term.startsWith(word)))),
    ) ||
    (referenceEnd !== null && references.some(own => own?.replace('-', '').endsWith(referenceEnd)))
  )
}
