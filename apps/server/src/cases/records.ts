import {
  ATTENTION_REASONS,
  caseRecordSchema,
  editsOf,
  wholeContent,
  type CaseContent,
  type CaseRecord,
  type ServerCase,
} from '@mcr/domain'
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { caseInView, caseOverseen } from '../access/rules'
import type { Context } from '../context'
import {
  attentionItems,
  caseEvents,
  cases,
  caseVersions,
  installation,
  proposedChanges,
  users,
} from '../db/schema'
import { handoffStateOf } from '../handoff/queue'
import { signReceipt } from '../restore/receipts'
import { ASSIGNEE_IS_REACHABLE } from './assignee'
import { isOpenFor } from './attention'
import { decisionInForce, latestAcknowledgement, withChanges } from './history'

/** A case with its place in the two orders that cases are read in. */
export type Placed<Case> = Case & { serial: number; changedIn: string }

/** This alone picks the cases. The viewer only decides their attention, links and receipt. */
interface Selection {
  where: SQL | undefined
  orderBy?: SQL[]
  limit: number
}

const isoTime = (instant: SQLWrapper): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

const nameOf = (userId: SQL): SQL => sql`(select full_name from ${users} where id = ${userId})`

const attentionFor = (viewer: Actor): SQL => sql`(
  select json_build_object('since', ${isoTime(sql`min(since)`)}, 'reasons', json_agg(reason))
  from ${attentionItems} where case_id = cases.id and ${isOpenFor(viewer)} having count(*) > 0)`

/** PostgreSQL builds each answer: mapping twenty columns in Node took a third of a page's time. */
async function readCases<More>(
  { db, settings }: Context,
  viewer: Actor,
  { where = sql`true`, orderBy = [sql`${cases.id}`], limit }: Selection,
  moreFacts?: SQL,
): Promise<(Placed<ServerCase> & More)[]> {
  const order = sql.join(orderBy, sql`, `)
  // The page is chosen first, so that only its rows are joined.
  const { rows } = await db.execute<{ content: CaseContent; facts: Placed<ServerCase> & More }>(sql`
    select content, json_build_object(
      'id', cases.id, 'reference', reference, 'formerReference', former_reference,
      'status', cases.status, 'version', cases.version, 'patientId', patient_id,
      'serial', serial, 'changedIn', changed_in::text, 'createdAt', ${isoTime(cases.createdAt)},
      'submittedAt', ${isoTime(cases.submittedAt)}, 'acceptedAt', ${isoTime(cases.acceptedAt)},
      'createdBy', created_by, 'assigneeId', assignee_id, 'notifier',
      json_build_object('fullName', full_name, 'phone', phone, 'practiceNumber', practice_number),
      'classification', classification, 'counted', counted, 'attention', ${attentionFor(viewer)},
      'handoff', ${handoffStateOf(cases.id, settings)} ${moreFacts}) as facts
    from (
      select *, row_number() over (order by ${order}) as place
      from (select * from ${cases} where ${where} order by ${order} limit ${limit}) as cases
    ) as cases
    join ${caseVersions} on case_id = cases.id and case_versions.version = content_version
    join ${users} on users.id = created_by
    order by place`)
  return rows.map(({ content, facts }) => {
    const { attention } = facts
    if (attention) attention.reasons = ATTENTION_REASONS.filter(r => attention.reasons.includes(r))
    return Object.assign(facts, wholeContent(content))
  })
}

export const readServerCases = (
  context: Context,
  viewer: Actor,
  selection: Selection,
): Promise<Placed<ServerCase>[]> => readCases(context, viewer, selection)

interface RecordFacts extends Pick<
  CaseRecord,
  'events' | 'era' | 'assignee' | 'duplicateOf' | 'linkedCases'
> {
  secret: string
  /** By version. Null while there has been only one. */
  contents: Record<number, CaseContent> | null
  proposals: { id: string; byName: string; at: string; base: CaseContent; mine: CaseContent }[]
}

/** The reason for a duplicate may name the kept case, so it shows only to those who see that too. */
const noteFor = (viewer: Actor): SQL => sql`case
  when detail ->> 'keptId' is null
    or (select ${caseInView(viewer)} from ${cases} where id = (detail ->> 'keptId')::uuid)
  then note else '' end`

const recordFactsFor = (viewer: Actor): SQL => sql`,
  'era', (select era from ${installation}), 'secret', (select signing_secret from ${installation}),
  'events', (
    select json_agg(jsonb_build_object(
      'id', id, 'caseId', case_id, 'kind', kind, 'fromStatus', from_status, 'toStatus', to_status,
      'at', ${isoTime(sql`at`)}, 'byUserId', by_user_id, 'byName', ${nameOf(sql`by_user_id`)},
      'note', ${noteFor(viewer)}, 'version', version
    ) || coalesce(detail - 'keptId', '{}') order by position)
    from ${caseEvents} where case_id = cases.id),
  'contents', (
    select json_object_agg(version, content) from ${caseVersions}
    where case_id = cases.id and content_version > 1),
  'assignee', (
    select json_build_object('fullName', full_name, 'phone', phone, 'reachable', ${ASSIGNEE_IS_REACHABLE})
    from ${users} where id = assignee_id),
  'duplicateOf', duplicate_of,
  'linkedCases', array(
    select json_build_object('id', id, 'reference', reference)
    from (select cases.id, cases.duplicate_of) as this(own_id, kept_id), ${cases}
    where (id = kept_id or duplicate_of = own_id) and (select ${caseInView(viewer)})
    order by reference),
  'proposals', array(
    select json_build_object('id', id, 'byName', ${nameOf(sql`by_user_id`)},
      'at', ${isoTime(sql`received_at`)}, 'base', base, 'mine', content)
    from ${proposedChanges} where case_id = cases.id and status = 'open'
      and ${viewer.permissions.includes('review') ? caseOverseen(viewer) : sql`false`}
    order by received_at)`

export async function readCaseRecords(
  context: Context,
  viewer: Actor,
  selection: Selection,
): Promise<Placed<CaseRecord>[]> {
  const found = await readCases<RecordFacts>(context, viewer, selection, recordFactsFor(viewer))
  return found.map(({ secret, contents, events, proposals, duplicateOf, ...theirs }) => ({
    events: withChanges(events, contents ?? {}),
    ...theirs,
    seen: latestAcknowledgement(events),
    decision: decisionInForce(events),
    duplicateOf: theirs.linkedCases.length ? duplicateOf : null,
    proposals: proposals.map(({ base, mine, ...proposal }) => ({
      ...proposal,
      changes: editsOf({ base, mine, theirs }).flatMap(({ changes }) => changes),
    })),
    receipt:
      theirs.assigneeId === viewer.id
        ? signReceipt(
            secret,
            { caseId: theirs.id, userId: viewer.id },
            {
              reference: theirs.reference,
              facilityId: theirs.facilityId,
              submittedAt: Date.parse(theirs.submittedAt),
              acceptedAt: Date.parse(theirs.acceptedAt),
            },
          )
        : null,
  }))
}

/** Undefined unless the case is in the viewer's view. */
export async function readCaseRecord(
  context: Context,
  id: string,
  viewer: Actor,
): Promise<CaseRecord | undefined> {
  const where = and(eq(cases.id, id), caseInView(viewer))
  const [found] = await readCaseRecords(context, viewer, { where, limit: 1 })
  return found && caseRecordSchema.parse(found)
}

/** What an audit entry says was shown. */
export const idsOf = (
  shown: Pick<ServerCase, 'id' | 'patientId'>[],
): { caseIds: string[]; patientIds: string[] } => ({
  caseIds: shown.map(({ id }) => id),
  patientIds: shown.map(({ patientId }) => patientId),
})
