import { and, count, desc, eq, isNotNull, isNull, min, sql, type SQL } from 'drizzle-orm'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { cases, handoffs } from '../db/schema'
import { IS_LATEST_CHANGE, IS_UNVERIFIED } from './queue'

export interface FailureGroup {
  cause: string | null
  refused: boolean
  changes: number
  /** A few of the cases. */
  references: string[]
}

export interface Backlog {
  passedOn: number
  /** Refused changes and unverified cases included. */
  waiting: number
  unverified: number
  oldestWaiting: Date | null
  failures: FailureGroup[]
  /** Cases that 0.2.1 marked as passed on, and that have not been sent since. */
  unconfirmed: number
}

const IS_WAITING = isNull(handoffs.passedOnAt)
const HAS_FAILED = and(IS_WAITING, isNotNull(handoffs.failure))

export async function readBacklog(db: Db): Promise<Backlog> {
  const [waiting] = await db
    .select({ changes: count(), oldest: min(handoffs.queuedAt) })
    .from(handoffs)
    .where(IS_WAITING)
  const failures = await db
    .select({
      cause: handoffs.failure,
      refused: handoffs.refused,
      changes: count(),
      references: sql<string[]>`(array_agg(distinct ${cases.reference}))[:3]`,
    })
    .from(handoffs)
    .innerJoin(cases, eq(cases.id, handoffs.caseId))
    .where(HAS_FAILED)
    .groupBy(handoffs.failure, handoffs.refused)
    .orderBy(desc(count()))
  return {
    passedOn: await db.$count(handoffs, isNotNull(handoffs.passedOnAt)),
    waiting: waiting?.changes ?? 0,
    oldestWaiting: waiting?.oldest ?? null,
    unverified: await db.$count(handoffs, and(IS_WAITING, IS_UNVERIFIED)),
    failures,
    unconfirmed: await db.$count(handoffs, sql`unconfirmed and ${IS_LATEST_CHANGE}`),
  }
}

async function makeDue(db: Db, where: SQL | undefined): Promise<number> {
  const { rows } = await db.execute<{ changes: number }>(sql`
    with due as (
      update ${handoffs} set due_at = now(), tries = 0, passed_on_at = null, unconfirmed = false
      where ${where} and (claimed_until is null or claimed_until <= now()) returning 1)
    select count(*)::int as changes from due`)
  return rows[0]?.changes ?? 0
}

/** Ends every wait for another try, and says how many there were. */
export const retryNow = (db: Db, stamp: Stamp): Promise<number> =>
  auditedChange(db, { ...stamp, action: 'handoff.retried' }, tx => makeDue(tx, HAS_FAILED))

/** Queues again the cases that are unconfirmed, or `all` that were passed on. Says how many. */
export const resend = (db: Db, { all = false }: { all?: boolean }, stamp: Stamp): Promise<number> =>
  auditedChange(db, { ...stamp, action: 'handoff.resent', detail: { all } }, tx =>
    makeDue(tx, sql`passed_on_at is not null and (unconfirmed or ${all}) and ${IS_LATEST_CHANGE}`),
  )
