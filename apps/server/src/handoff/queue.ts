import { sql, type SQL } from 'drizzle-orm'
import { caseVersions } from '../db/schema'

export const HANDOFF_QUEUE = 'handoff'

/** A job names a version and holds nothing of the patient. */
export interface HandoffJob {
  caseId: string
  version: number
}

/** Follows from the version, so that a version never has two jobs. */
const JOB_ID = sql`md5(case_id::text || '/' || version)::uuid`

/**
 * Makes one pg-boss job for each row of `source`, which has the columns `case_id` and `version`.
 * It is SQL, not a call to pg-boss, so that it can be part of the one statement that stores a case.
 */
export const enqueueHandoffs = (source: SQL): SQL => sql`
  insert into pgboss.job
    (id, name, data, retry_limit, retry_delay, retry_backoff, expire_in, keep_until)
  select
    ${JOB_ID},
    ${sql.raw(`'${HANDOFF_QUEUE}'`)},
    jsonb_build_object('caseId', case_id, 'version', version),
    1000000, 2, true, interval '1 minute', now() + interval '100 years'
  from ${source}
  on conflict do nothing`

/** The jobs that wait for another try. */
const RETRYING = sql`name = ${HANDOFF_QUEUE} and state = 'retry'`

/** Lets the later versions of a case go at once, now that this one has. */
export const wakeJobsAfter = ({ caseId, version }: HandoffJob): SQL => sql`
  update pgboss.job set start_after = now()
  where ${RETRYING} and id in
    (select ${JOB_ID} from ${caseVersions} where case_id = ${caseId} and version > ${version})`

/** Ends every wait for another try. New cases still go first. */
export const WAKE_RETRIES = sql`
  update pgboss.job set start_after = now(), priority = -1 where ${RETRYING}`

/** Makes jobs for up to `limit` versions that were accepted while there was no receiver. */
export const enqueueBacklog = (limit: number): SQL => sql`
  ${enqueueHandoffs(sql`(
    select case_id, version from ${caseVersions}
    where passed_on_at is null
      and not exists (select from pgboss.job where name = ${HANDOFF_QUEUE} and id = ${JOB_ID})
    limit ${limit}) as backlog`)}
  returning id`
