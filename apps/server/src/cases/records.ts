import { caseRecordSchema, type CaseRecord, type ServerCase } from '@mcr/domain'
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '../context'
import { caseEvents, cases, caseVersions, users } from '../db/schema'

/** A case with its place in the two orders that cases are read in. */
export type Placed<Case> = Case & { serial: number; changedIn: string }

interface Selection {
  where: SQL | undefined
  orderBy?: SQL[]
  limit: number
}

const isoTime = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

const HISTORY = sql`, 'events', (
  select json_agg(json_build_object(
    'id', event.id, 'caseId', event.case_id,
    'fromStatus', event.from_status, 'toStatus', event.to_status, 'at', ${isoTime(sql`event.at`)},
    'byUserId', event.by_user_id, 'note', event.note, 'version', event.version
  ) order by event.position)
  from ${caseEvents} as event where event.case_id = page.id)`

/** PostgreSQL builds each answer: mapping twenty columns in Node took a third of a page's time. */
async function readCases<Case>(
  { db, settings }: Context,
  { where = sql`true`, orderBy = [sql`${cases.id}`], limit }: Selection,
  moreFacts?: SQL,
): Promise<Placed<Case>[]> {
  const order = sql.join(orderBy, sql`, `)
  const pending = settings.SURVEILLANCE_URL ? 'waiting' : 'off'
  // The page is chosen first, so that only its rows are joined.
  const { rows } = await db.execute<{ content: object; facts: Placed<Case> }>(sql`
    select content, json_build_object(
      'id', page.id, 'reference', reference, 'status', page.status, 'version', page.version,
      'patientId', patient_id, 'createdBy', created_by, 'serial', serial, 'changedIn', changed_in::text,
      'createdAt', ${isoTime(sql`page.created_at`)}, 'submittedAt', ${isoTime(sql`submitted_at`)},
      'notifier', json_build_object('fullName', full_name, 'phone', phone),
      'handoff', case when passed_on_at is null then ${pending}::text else 'passedOn' end
      ${moreFacts}) as facts
    from (
      select *, row_number() over (order by ${order}) as place
      from (select * from ${cases} where ${where} order by ${order} limit ${limit}) as cases
    ) as page
    join ${caseVersions} as held on held.case_id = page.id and held.version = page.content_version
    join ${users} on users.id = page.created_by
    order by place`)
  return rows.map(({ content, facts }) => Object.assign(facts, content))
}

export const readServerCases = (
  context: Context,
  selection: Selection,
): Promise<Placed<ServerCase>[]> => readCases(context, selection)

export const readCaseRecords = (
  context: Context,
  selection: Selection,
): Promise<Placed<CaseRecord>[]> => readCases(context, selection, HISTORY)

export async function readCaseRecord(
  context: Context,
  id: string,
  inView?: SQL,
): Promise<CaseRecord | undefined> {
  const [found] = await readCaseRecords(context, { where: and(eq(cases.id, id), inView), limit: 1 })
  return found && caseRecordSchema.parse(found)
}

/** What an audit entry says was shown. */
export const idsOf = (
  shown: Pick<ServerCase, 'id' | 'patientId'>[],
): { caseIds: string[]; patientIds: string[] } => ({
  caseIds: shown.map(({ id }) => id),
  patientIds: shown.map(({ patientId }) => patientId),
})
