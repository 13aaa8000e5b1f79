import {
  dayOf,
  givenAt,
  mapFields,
  SERVER_STATUSES,
  type CaseEvent,
  type EventKind,
  type PhoneEvent,
} from '@mcr/domain'
import { getTableColumns, sql, type SQL } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { AuditEntry, Stamp } from '../audit/trail'
import { cases, type EventDetail } from '../db/schema'
import { patientFactsOf } from '../patients/keep'
import { entryOf, type ReferenceData } from '../reference/referenceData'
import { caseColumnsOf } from './columns'
import { attentionAfter } from './rules'
import type { CaseState, StoredCase } from './state'

/** A change to a case, and the row in which it and all that follows from it reach the database. */

export interface CaseChange {
  /** Missing for a new case. */
  before?: StoredCase
  after: CaseState
  event: { kind: EventKind } & Partial<Pick<CaseEvent, 'note' | 'byUserId'>> & EventDetail
  phoneEvents?: PhoneEvent[]
  /** A new case is otherwise stored only if its notifier is linked to its facility. */
  needsNoLink?: boolean
  stamp: Stamp
  referenceData: ReferenceData
}

/** Every other kind of change is a version from a reporter, `case.submit`. */
const AUDIT_ACTIONS: Partial<Record<EventKind, AuditEntry['action']>> = {
  handedIn: 'case.handIn',
  restored: 'case.restore',
  returned: 'case.return',
  acknowledged: 'case.acknowledge',
  classified: 'case.classify',
  lapsed: 'case.lapse',
  reassigned: 'case.reassign',
  changeProposed: 'case.proposeChange',
  changeAccepted: 'case.acceptChange',
  changeDeclined: 'case.declineChange',
}

function eventsOf({ before, after, event, phoneEvents = [], stamp }: CaseChange): object[] {
  const { kind, note = '', byUserId = stamp.userId, ...detail } = event
  const fromPhone = after.content !== before?.content && kind !== 'changeAccepted'
  return [
    // A phone cannot vouch for the server's own moves.
    ...phoneEvents
      .filter(({ toStatus }) => !SERVER_STATUSES.some(status => status === toStatus))
      .map(move => ({ kind: 'moved', byUserId, ...move, at: new Date(move.at) })),
    {
      id: crypto.randomUUID(),
      kind,
      fromStatus: fromPhone ? 'submitting' : before?.status,
      toStatus: after.status,
      at: stamp.at,
      byUserId,
      note,
      version: after.version === before?.version ? null : after.version,
      detail,
    },
  ]
}

export function rowOf(change: CaseChange): object {
  const { before, after, event, needsNoLink, stamp, referenceData } = change
  const { content, version, classification, assigneeId } = after
  const { category } = entryOf(referenceData.conditions, content.conditionId)
  const hasContent = after.contentVersion !== before?.contentVersion
  // What a suspended account says of a patient is kept out of search until the case is verified.
  const isVerified =
    before?.classification === 'unverified' &&
    event.kind === 'classified' &&
    classification !== 'notACase'
  const keepsPatient = isVerified || (hasContent && classification !== 'unverified')
  // Node 20 builds an object this large 15 times slower if it starts with a spread.
  return {
    day: dayOf(stamp.at),
    ...after,
    ...caseColumnsOf(content, category, after.submittedAt),
    ...attentionAfter(change, referenceData),
    ...stamp,
    needsNoLink,
    hasContent,
    // Most fields are unanswered, and `wholeContent` puts those back.
    content:
      hasContent || isVerified ? mapFields(path => givenAt(content, path) ?? undefined) : null,
    patientFacts: keepsPatient
      ? patientFactsOf(content, isVerified ? undefined : before?.content)
      : null,
    events: eventsOf(change),
    isPassedOn: hasContent || event.classification !== undefined,
    action: AUDIT_ACTIONS[event.kind] ?? 'case.submit',
    detail: {
      version,
      ...(event.classification && { classification }),
      ...(event.assigneeName && { assigneeId }),
    },
  }
}

// The database sets the first five itself, and a reference never changes.
const { serial, changedIn, duplicateDied, counted, countedDeath, reference, ...written } =
  getTableColumns(cases)

/** The columns of `cases` that a change sets. */
export const columnsOf = (prefix = ''): SQL =>
  sql.raw(
    Object.keys(written)
      .map(key => prefix + toSnakeCase(key))
      .join(),
  )

/** The keys of `rowOf`, with their types. */
const ROW_TYPES = Object.entries({
  ...Object.fromEntries(Object.entries(written).map(([key, column]) => [key, column.getSQLType()])),
  reference: 'text',
  raised: 'text[]',
  ended: 'text[]',
  at: 'timestamptz',
  userId: 'uuid',
  address: 'text',
  day: 'date',
  needsNoLink: 'boolean',
  hasContent: 'boolean',
  content: 'jsonb',
  patientFacts: 'jsonb',
  events: 'jsonb',
  isPassedOn: 'boolean',
  action: 'text',
  detail: 'jsonb',
})

/** A query that reads the placeholder `rows`, a JSON list of what `rowOf` gives. */
export const SENT = sql`
  select ${sql.raw(ROW_TYPES.map(([key]) => `"${key}" as ${toSnakeCase(key)}`).join())}
  from jsonb_to_recordset(${sql.placeholder('rows')}::text::jsonb)
    as row(${sql.raw(ROW_TYPES.map(([key, type]) => `"${key}" ${type}`).join())})`
