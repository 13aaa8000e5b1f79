import { FROM_THE_START } from '@mcr/domain'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import type { Db } from '../db/connection'
import { installation, links } from '../db/schema'

/**
 * A sync point says which transactions had finished at a moment: all below `next` but those still
 * `running`. A time or a counter would not do, because transactions commit out of order.
 *
 * A point holds only while its `basis` does. That changes with the user's view, and when PostgreSQL
 * restarts or is restored, which may turn its transactions back. Written `basis-next-running-…`.
 */
interface TransactionSnapshot {
  basis: string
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

function snapshotOf(point: string): TransactionSnapshot {
  const [basis = '', next = '0', ...running] = point.split('-')
  return { basis, next, running }
}

export const basisOf = (point: string): string => snapshotOf(point).basis

/** Take it before reading the changes that it is to follow. */
export async function syncPointNow(db: Db, { id, role, home }: Actor): Promise<string> {
  const { rows } = await db.execute<{ basis: string; snapshot: string }>(sql`
    select pg_current_snapshot()::text as snapshot,
      abs(hashtextextended(concat(pg_postmaster_start_time(), (select era from ${installation}),
        ${`${role.scope}${role.canOversee}${home.id}`}::text, count(*), max(${links.createdAt})), 0) / 10)::text as basis
    from ${links} where ${links.userId} = ${id}`)
  const [oldest, next, ...running] = rows[0]?.snapshot.split(/[:,]/).filter(Boolean) ?? []
  // Stepping back to the oldest running transaction costs a few repeats and keeps the point short.
  const transactions = running.length > MOST_RUNNING ? [oldest] : [next, ...running]
  return [rows[0]?.basis, ...transactions].join('-')
}

/** Rows written after `since`, up to `until`. Undefined, meaning all, when `since` cannot say. */
export function changedBetween(
  changedIn: SQLWrapper,
  since: string,
  until: string,
): SQL | undefined {
  const [from, to] = [snapshotOf(since), snapshotOf(until)]
  if (from.basis !== to.basis) return undefined
  // The upper bound keeps out restored rows, whose ids may lie far ahead.
  return sql`(${changedIn} >= ${from.running[0] ?? from.next}::xid8 and ${changedIn} < ${to.next}::xid8
    and (${changedIn} >= ${from.next}::xid8 or ${changedIn} = any(${`{${from.running}}`}::xid8[])))`
}
