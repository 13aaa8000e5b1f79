import { caseRecordSchema, type CaseEvent, type CaseRecord, type HeldCase } from '@mcr/domain'
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../context'
import { caseEvents, cases, caseVersions, users } from '../db/schema'

/** A case with its place in the two orders that cases are read in. */
export type Placed<Case> = Case & { serial: number; changedIn: string }

interface Selection {
  where: SQL | undefined
  orderBy?: SQL[]
  limit: number
}

const HISTORY = sql<CaseEvent[]>`(
  select json_agg(json_build_object(
    'id', event.id, 'caseId', event.case_id,
    'fromStatus', event.from_status, 'toStatus', event.to_status,
    'at', to_char(event.at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'byUserId', event.by_user_id, 'note', event.note, 'version', event.version
  ) order by event.position)
  from ${caseEvents} as event where event.case_id = ${cases.id})`

async function readCases(
  { db, settings }: Context,
  { where, orderBy = [], limit }: Selection,
  events: SQL<CaseEvent[]>,
): Promise<Placed<CaseRecord>[]> {
  // The page is chosen first, under the table's own name, so that only its rows are joined.
  const page = db
    .select()
    .from(cases)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
  const { identityKeys, contentVersion, ...columns } = getTableColumns(cases)
  const rows = await db
    .with(db.$with('cases').as(page))
    .select({
      ...columns,
      content: caseVersions.content,
      passedOnAt: caseVersions.passedOnAt,
      notifier: { fullName: users.fullName, phone: users.phone },
      events,
    })
    .from(cases)
    .innerJoin(
      caseVersions,
      and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, contentVersion)),
    )
    .innerJoin(users, eq(users.id, cases.createdBy))
    .orderBy(...orderBy)
  const pending = settings.SURVEILLANCE_URL ? 'waiting' : 'off'
  return rows.map(({ content, passedOnAt, ...row }) => ({
    ...row,
    ...content,
    createdAt: row.createdAt.toISOString(),
    submittedAt: row.submittedAt.toISOString(),
    handoff: passedOnAt ? 'passedOn' : pending,
  }))
}

export const readHeldCases = async (
  context: Context,
  selection: Selection,
): Promise<Placed<HeldCase>[]> =>
  (await readCases(context, selection, sql`null`)).map(({ events, ...held }) => held)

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
  shown: Pick<HeldCase, 'id' | 'patientId'>[],
): { caseIds: string[]; patientIds: string[] } => ({
  caseIds: shown.map(({ id }) => id),
  patientIds: shown.map(({ patientId }) => patientId),
})
