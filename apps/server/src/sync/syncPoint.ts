import { FROM_THE_START } from '@mcr/domain'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'
import type { Db } from '../db/connection'

/**
 * A sync point says which transactions had finished at a moment: all below `next` but those still
 * `running`. A time or a counter would not do, because transactions commit out of order.
 *
 * Transaction ids restart in a restored database, so a point holds only for the run of PostgreSQL
 * that gave it, its `era`. It is written `era-next-running-running…`.
 */
interface Moment {
  era: string
  next: string
  running: string[]
}

const MOST_RUNNING = 24
const WRITTEN_FORM = new RegExp(`^\\d{1,18}(-\\d{1,18}){1,${MOST_RUNNING + 1}}$`)
const ADVICE = `Must be "${FROM_THE_START}" or the syncPoint of an earlier answer`

export const syncPointSchema = z.string().regex(WRITTEN_FORM)

export const changedSinceField = z
  .string(ADVICE)
  .refine(point => point === FROM_THE_START || WRITTEN_FORM.test(point), ADVICE)

function momentOf(point: string): Moment {
  const [era = '', next = '0', ...running] = point.split('-')
  return { era, next, running }
}

/** Take it before reading the changes that it is to follow. */
export async function syncPointNow(db: Db): Promise<string> {
  const { rows } = await db.execute<{ era: string; snapshot: string }>(
    sql`select (extract(epoch from pg_postmaster_start_time()) * 1000)::bigint::text as era,
      pg_current_snapshot()::text as snapshot`,
  )
  const [oldest, next, ...running] = rows[0]?.snapshot.split(/[:,]/).filter(Boolean) ?? []
  // Stepping back to the oldest running transaction costs a few repeats and keeps the point short.
  return [rows[0]?.era, ...(running.length > MOST_RUNNING ? [oldest] : [next, ...running])].join(
    '-',
  )
}

/** Rows written after `since`, up to `until`. Undefined, meaning all, when `since` cannot say. */
export function changedBetween(
  changedIn: SQLWrapper,
  since: string,
  until: string,
): SQL | undefined {
  const [from, to] = [momentOf(since), momentOf(until)]
  if (from.era !== to.era) return undefined
  // The upper bound keeps out restored rows, whose ids may lie far ahead.
  return sql`(${changedIn} >= ${from.running[0] ?? from.next}::xid8 and ${changedIn} < ${to.next}::xid8
    and (${changedIn} >= ${from.next}::xid8 or ${changedIn} = any(${`{${from.running}}`}::xid8[])))`
}
