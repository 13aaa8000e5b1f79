import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, uuidField, type Page } from '@mcr/domain'
import { z } from 'zod'

const LIMIT_ADVICE = `Must be a whole number from 1 to ${MAX_PAGE_SIZE}`
const CURSOR_ADVICE = 'Must be the nextCursor of an earlier page'

export const idParams = z.object({ id: uuidField() })

export const limitField = (fallback = DEFAULT_PAGE_SIZE) =>
  z.coerce
    .number(LIMIT_ADVICE)
    .int(LIMIT_ADVICE)
    .min(1, LIMIT_ADVICE)
    .max(MAX_PAGE_SIZE, LIMIT_ADVICE)
    .default(fallback)

export const encodeCursor = (place: unknown): string =>
  Buffer.from(JSON.stringify(place)).toString('base64url')

/** Undefined for text that `encodeCursor` did not make from such a place. */
function decodeCursor<Place>(schema: z.ZodType<Place>, cursor: string): Place | undefined {
  try {
    return schema.safeParse(JSON.parse(Buffer.from(cursor, 'base64url').toString())).data
  } catch {
    return undefined
  }
}

/** A `cursor` query parameter that is read back into the place it was made from. */
export const cursorField = <Place>(schema: z.ZodType<Place>) =>
  z
    .string(CURSOR_ADVICE)
    .transform(cursor => decodeCursor(schema, cursor))
    .refine(place => place !== undefined, CURSOR_ADVICE)
    .optional()

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  placeOf: (last: Row) => unknown,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor(placeOf(last)) : null }
}
