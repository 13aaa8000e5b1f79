import { foldCompact, foldWords, nameTokens } from '../search/fold'

/** Anything shorter begins too many names, or ends too many references, to find a case by. */
export const MIN_SEARCH_PART = 3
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

/** What was typed into the box above the cases. Any one of these three ways finds a case. */
export interface CaseSearch {
  /** All of it run together is a term, or if it is long enough begins one. */
  whole: string
  /** Each of these begins a term. Empty unless there are several, and one is long enough. */
  words: string[]
  /** The digits of the reference, or of one from before a restore, end with this. */
  referenceEnd: string | null
}

export function readCaseSearch(typed: string): CaseSearch {
  const whole = clip(foldCompact(typed))
  // A hyphen parts a double name, but not a folder number such as F-101.
  const words = typed
    .split(/[\s,]+/)
    .flatMap(part => (/\d/.test(part) ? foldCompact(part) : foldWords(part)))
    .map(clip)
  const usable = words.length > 1 && words.some(word => word.length >= MIN_SEARCH_PART)
  const digits = whole.length < MIN_SEARCH_PART ? whole.padStart(SERIAL_DIGITS, '0') : whole
  return { whole, words: usable ? words : [], referenceEnd: /^\d+$/.test(whole) ? digits : null }
}

/** How a phone searches its own cases. The server asks the same of its indexes. */
export function fitsCaseSearch(
  { whole, words, referenceEnd }: CaseSearch,
  content: Searchable,
  references: (string | null | undefined)[],
): boolean {
  const terms = caseSearchTerms(content)
  const begins = (part: string): boolean => terms.some(term => term.startsWith(part))
  return (
    (whole.length < MIN_SEARCH_PART ? terms.includes(whole) : begins(whole)) ||
    (words.length > 0 && words.every(begins)) ||
    (referenceEnd !== null && references.some(own => own?.replace('-', '').endsWith(referenceEnd)))
  )
}
