import { sql, type SQL } from 'drizzle-orm'

export const HANDOFF_QUEUE = 'handoff'

/** A job names a version and holds nothing of the patient. */
export interface HandoffJob {
  caseId: string
  version: number
}

/**
 * Makes one pg-boss job for each row of `source`, which has the columns `case_id` and `version`.
 * It is SQL, not a call to pg-boss, so that it can be part of the one statement that stores a case.
 * The id follows from the version, so a version never has two jobs.
 */
export const enqueueHandoffs = (source: SQL): SQL => sql`
  insert into pgboss.job
    (id, name, data, retry_limit, retry_delay, retry_backoff, expire_in, keep_until)
  select
    md5(case_id::text || '/' || version)::uuid,
    ${sql.raw(`'${HANDOFF_QUEUE}'`)},
    jsonb_build_object('caseId', case_id, 'version', version),
    1000000, 2, true, interval '1 minute', now() + interval '100 years'
  from ${source}
  on conflict do nothing`
