import { isTypoOf, type PatientKeys, type PatientQuery } from './patientSearch'

/** Each distinct token, with the positions in the list of the patients who have it. */
type Postings = Map<string, number[]>

function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, blank: () => Value): Value {
  const known = map.get(key)
  if (known) return known
  const made = blank()
  map.set(key, made)
  return made
}

/**
 * Narrows a list of patients to those, in their order, whom a query could fit. It may give
 * too many but never too few, so `patientScore` still decides.
 */
export function patientIndex<Item>(
  listed: Item[],
  keysOf: (item: Item) => PatientKeys,
): (readings: PatientQuery[]) => Item[] {
  const byInitial = new Map<string, Postings>()
  const surnamesByLength = new Map<number, Postings>()
  const post = <Key>(groups: Map<Key, Postings>, key: Key, token: string, place: number): void =>
    void entryOf(
      entryOf(groups, key, (): Postings => new Map()),
      token,
      () => [],
    ).push(place)

  listed.map(keysOf).forEach(({ surnames, firstNames, numbers, dateOfBirth }, place) => {
    for (const token of [...surnames, ...firstNames, ...numbers, dateOfBirth ?? ''])
      post(byInitial, token.charAt(0), token, place)
    for (const token of surnames) post(surnamesByLength, token.length, token, place)
  })

  return readings => {
    const marked = new Uint8Array(listed.length)
    const mark = (postings: Postings | undefined, fits: (token: string) => boolean): void =>
      postings?.forEach((places, token) => {
        if (fits(token)) for (const place of places) marked[place] = 1
      })
    const markStarting = (start: string): void =>
      mark(byInitial.get(start.charAt(0)), token => token.startsWith(start))

    for (const { words, number, dateOfBirth } of readings) {
      if (number) {
        markStarting(number)
        if (dateOfBirth) markStarting(dateOfBirth)
        continue
      }
      // Every word must fit, and the longest fits the fewest.
      const word = words.reduce(
        (longest, next) => (next.length > longest.length ? next : longest),
        '',
      )
      markStarting(word)
      for (const length of [word.length - 1, word.length, word.length + 1])
        mark(surnamesByLength.get(length), token => isTypoOf(word, token))
    }
    const found: Item[] = []
    for (let place = marked.indexOf(1); place >= 0; place = marked.indexOf(1, place + 1))
      found.push(listed[place] as Item)
    return found
  }
}
