import { isTypoOf, MIN_TYPO_LENGTH } from '@mcr/domain'
import { sql, type SQL } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { surnames } from '../db/schema'

/** One typo, even two letters swapped, leaves whole what lies before or after the middle letter. */
function sharingAnEnd(word: string): SQL {
  const letters = [...word]
  const middle = Math.floor(letters.length / 2)
  const start = letters.slice(0, middle).join('')
  const end = letters
    .slice(middle + 1)
    .reverse()
    .join('')
  const lengths = [-1, 0, 1].map(change => letters.length + change)
  return sql`select token from ${surnames} where length(${surnames.token}) in ${lengths}
    and (${surnames.token} collate "C" like ${`${start}%`}
      or reverse(${surnames.token}) collate "C" like ${`${end}%`})`
}

/** For each word, the known surnames that it may be a mistyping of. */
export async function findNearSurnames(db: Db, words: string[]): Promise<Map<string, string[]>> {
  const longWords = words.filter(word => word.length + 1 >= MIN_TYPO_LENGTH)
  if (!longWords.length) return new Map()
  // As one value, since there may be hundreds and the driver is slow over each row.
  const { rows } = await db.execute<{ tokens: string[] }>(
    sql`select to_json(array(${sql.join(longWords.map(sharingAnEnd), sql` union `)})) as tokens`,
  )
  const nearTo = (word: string): string[] =>
    (rows[0]?.tokens ?? []).filter(token => !token.startsWith(word) && isTypoOf(word, token))
  return new Map(longWords.map(word => [word, nearTo(word)]))
}
