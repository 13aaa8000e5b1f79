import { sql, type SQL } from 'drizzle-orm'

/** The value that `readByStretch` has reached, for use in its query. */
export const STRETCH = sql`stretch.start`

/**
 * Runs an ordered query for one stretch of a table after another, until it has `limit` rows. An
 * index can then filter within a stretch, though it could not both filter and order the whole.
 *
 * The rows come in order of `series`, since a lateral join can only be a loop over it. Saying so
 * with `order by` would have a further stretch read each time.
 */
export const readByStretch = (series: SQL, query: SQL, limit: number): SQL => sql`
  select found.* from ${series} as stretch(start), lateral (${query} limit ${limit}) as found
  limit ${limit}`
