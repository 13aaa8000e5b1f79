import type { HandoffState } from '@mcr/domain'
import { and, eq, isNull, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { touchCase } from '../cases/touchCase'
import type { Db } from '../db/connection'
import { cases, handoffs, type Handoff } from '../db/schema'
import type { Settings } from '../settings'
import type { HandoffFailure } from './receiver'

/** Longer than a send can take, so a claim runs out only when its process has died. */
const CLAIM_SECONDS = 60
const LONGEST_WAIT_SECONDS = 60
/** A refusal seldom ends by itself. */
const LONGEST_WAIT_REFUSED_SECONDS = 15 * 60

const secondsFromNow = (seconds: number): SQL => sql`now() + make_interval(secs => ${seconds})`

/**
 * Queues a change for each row of `source`, which has the columns `case_id` and `version`. It is SQL
 * so that it can be part of the statement that makes the change.
 */
export const enqueueHandoffs = (source: SQL): SQL =>
  sql`insert into ${handoffs} (case_id, version) select case_id, version from ${source}`

/** Where the latest change of a case stands. */
export function handoffStateOf(caseId: SQLWrapper, settings: Settings): SQL<HandoffState> {
  const [waiting, refused] = settings.SURVEILLANCE_URL
    ? [sql`'waiting'`, sql`'refused'`]
    : [sql`'off'`, sql`'off'`]
  return sql`coalesce((
    select case when latest.passed_on_at is not null then 'passedOn' when latest.refused then ${refused} end
    from ${handoffs} as latest where latest.case_id = ${caseId}
    order by latest.position desc limit 1), ${waiting})`
}

/** A case that a suspended account handed in waits until an official has classified it. */
export const IS_UNVERIFIED = sql`(
  select classification = 'unverified' from ${cases} where cases.id = handoffs.case_id)`

export const IS_LATEST_CHANGE = sql`not exists (
  select from ${handoffs} as later
  where later.case_id = handoffs.case_id and later.position > handoffs.position)`

/**
 * The changes of a case go one at a time, in order. A refused one gives way to the next, which may
 * be its correction. `offset 0` keeps PostgreSQL from joining the whole queue to itself.
 */
const IS_NEXT_OF_ITS_CASE = sql`(not refused or ${IS_LATEST_CHANGE}) and not exists (
  select from ${handoffs} as earlier
  where earlier.case_id = handoffs.case_id and earlier.position < handoffs.position
    and earlier.passed_on_at is null and (not earlier.refused or earlier.claimed_until > now())
  offset 0)`

/** The least tried go first, and of those the newest, so a new case never waits behind a backlog. */
export const claimHandoffs = (db: Db, limit: number): Promise<Handoff[]> =>
  db
    .update(handoffs)
    .set({ claimedUntil: secondsFromNow(CLAIM_SECONDS), tries: sql`tries + 1` })
    .where(
      sql`(case_id, position) in (
        with due as materialized (
          select case_id, position from ${handoffs}
          where passed_on_at is null and due_at <= now()
            and (claimed_until is null or claimed_until <= now()) and ${IS_NEXT_OF_ITS_CASE}
            and not ${IS_UNVERIFIED}
          order by refused, tries, due_at desc limit ${limit} for update skip locked)
        select * from due)`,
    )
    .returning()

/** Earlier changes that were refused are settled too, since this one replaces them. */
export const markPassedOn = (db: Db, { caseId, position }: Handoff): Promise<void> =>
  db.transaction(async tx => {
    await touchCase(tx, caseId)
    await tx
      .update(handoffs)
      .set({ passedOnAt: sql`now()`, claimedUntil: null, failure: null, refused: false })
      .where(
        and(
          eq(handoffs.caseId, caseId),
          lte(handoffs.position, position),
          isNull(handoffs.passedOnAt),
        ),
      )
  })

/** Sets the time of the next try. A refused change stays refused through an outage. */
export function markFailed(db: Db, handoff: Handoff, failure: HandoffFailure): Promise<void> {
  const { caseId, position, tries } = handoff
  const longestWait = failure.refused ? LONGEST_WAIT_REFUSED_SECONDS : LONGEST_WAIT_SECONDS
  const refused = failure.refused || handoff.refused
  return db.transaction(async tx => {
    if (refused !== handoff.refused) await touchCase(tx, caseId)
    await tx
      .update(handoffs)
      .set({
        dueAt: secondsFromNow(Math.min(2 ** tries, longestWait)),
        claimedUntil: null,
        failure: failure.message,
        refused,
      })
      // With a higher count of tries, another process has claimed it since.
      .where(
        and(
          eq(handoffs.caseId, caseId),
          eq(handoffs.position, position),
          eq(handoffs.tries, tries),
        ),
      )
  })
}
