import { count, isNull, min, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { cases, caseVersions } from '../db/schema'
import { HANDOFF_QUEUE, WAKE_RETRIES } from './queue'

export type FailureGroup = {
  cause: string
  versions: number
  /** A few of the cases. */
  references: string[]
}

export interface Backlog {
  passedOn: number
  waiting: number
  oldestWaiting: Date | null
  failures: FailureGroup[]
}

/** pg-boss's tables are made when a server first starts with a receiver. */
async function hasQueue(db: Db): Promise<boolean> {
  const { rows } = await db.execute(sql`select where to_regclass('pgboss.job') is not null`)
  return rows.length > 0
}

async function failureGroups(db: Db): Promise<FailureGroup[]> {
  const { rows } = await db.execute<FailureGroup>(sql`
    select coalesce(output ->> 'cause', 'The server stopped while sending') as cause,
      count(*)::int as versions,
      (array_agg(distinct ${cases.reference}))[:3] as references
    from pgboss.job join ${cases} on ${cases.id} = (data ->> 'caseId')::uuid
    where name = ${HANDOFF_QUEUE} and output is not null
    group by 1 order by 2 desc`)
  return rows
}

export async function readBacklog(db: Db): Promise<Backlog> {
  const [waiting] = await db
    .select({ versions: count(), oldest: min(caseVersions.receivedAt) })
    .from(caseVersions)
    .where(isNull(caseVersions.passedOnAt))
  return {
    passedOn: await db.$count(caseVersions, sql`${caseVersions.passedOnAt} is not null`),
    waiting: waiting?.versions ?? 0,
    oldestWaiting: waiting?.oldest ?? null,
    failures: (await hasQueue(db)) ? await failureGroups(db) : [],
  }
}

/** Gives the number of versions whose wait for another try it ended. */
export async function retryNow(db: Db): Promise<number> {
  if (!(await hasQueue(db))) return 0
  return (await db.execute(sql`${WAKE_RETRIES} returning id`)).rows.length
}
