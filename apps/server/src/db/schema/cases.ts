import {
  ATTENTION_REASONS,
  CASE_STATUSES,
  CLASSIFICATIONS,
  EVENT_KINDS,
  OUTCOMES,
  SCOPES,
  SERVER_STATUSES,
  SEXES,
  type CaseContent,
  type CaseEvent,
} from '@mcr/domain'
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { users } from './accounts'
import { changedIn, idColumn, instant, tsvector } from './columns'
import { conditions, facilities } from './reference'

export const caseSerials = pgSequence('case_serials')

/** Cases are indexed by diagnosis date within runs of this many serial numbers. */
export const RUN_LENGTH = sql.raw('4096')
export const runOf = (serial: SQLWrapper): SQL => sql`(${serial} / ${RUN_LENGTH})`

/** The one rule for which cases count, in every list, figure and export. */
const COUNTED = sql`not withdrawn and classification in ('suspected', 'probable', 'confirmed')`

/** Where a case stands, and what it is found and counted by. Its content is in `caseVersions`. */
export const cases = pgTable(
  'cases',
  {
    id: uuid().primaryKey(),
    /** Counts cases in the order stored. */
    serial: bigint({ mode: 'number' }).notNull(),
    reference: text().notNull(),
    formerReference: text(),
    status: text({ enum: SERVER_STATUSES }).notNull(),
    version: integer().notNull(),
    /** The row of `caseVersions` in force. A return raises `version` and leaves this. */
    contentVersion: integer().notNull(),
    /** The first notifier. */
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    /** Who has the case now. */
    assigneeId: uuid().notNull(),
    formerAssigneeIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
    submittedAt: instant().notNull(),
    /** When the content in force was accepted. */
    acceptedAt: instant().notNull(),
    changedIn: changedIn(),

    // `caseColumnsOf` makes these from the content.
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    conditionId: uuid()
      .notNull()
      .references(() => conditions.id),
    patientId: uuid().notNull(),
    diagnosisDate: date().notNull(),
    onsetDate: date(),
    outcome: text({ enum: OUTCOMES }).notNull().default('unknown'),
    sex: text({ enum: SEXES }).notNull().default('unknown'),
    /** On the day of diagnosis. */
    ageYears: smallint(),
    locality: text().notNull().default(''),
    patientDistrict: text().notNull().default(''),
    householdId: uuid(),
    withdrawn: boolean().notNull().default(false),
    onTime: boolean().notNull().default(true),
    identityKeys: text().array().notNull(),
    searchTerms: tsvector().notNull().default(''),
    sortName: text().notNull().default(''),

    classification: text({ enum: CLASSIFICATIONS }).notNull().default('suspected'),
    /** The official who chose the classification. Null while it follows the content. */
    decidedBy: uuid(),
    /** The case that was kept, while this one is classified as its duplicate. */
    duplicateOf: uuid(),
    /** True when a duplicate of this case holds a death. */
    duplicateDied: boolean().notNull().default(false),
    counted: boolean().notNull().generatedAlwaysAs(COUNTED),
    countedDeath: boolean()
      .notNull()
      .generatedAlwaysAs(sql`${COUNTED} and (outcome = 'died' or duplicate_died)`),
  },
  row => [
    // The trailing columns let a list skip, within the index, the cases that a filter leaves out.
    index().on(row.serial, row.diagnosisDate),
    index('cases_by_facility').on(
      row.facilityId,
      row.serial,
      row.diagnosisDate,
      row.conditionId,
      row.counted,
      row.classification,
    ),
    index().on(row.conditionId, row.serial, row.diagnosisDate),
    index('cases_by_assignee').on(row.assigneeId, row.serial, row.diagnosisDate, row.conditionId),
    index('cases_by_run').on(runOf(row.serial), row.diagnosisDate),
    index('cases_by_diagnosis').on(row.diagnosisDate, row.counted, row.classification),
    index('cases_by_name').on(row.sortName),
    // Serves each of these filters, which few cases pass.
    index('cases_uncommon')
      .on(row.facilityId)
      .where(
        sql`outcome = 'died' or counted_death or status = 'returned' or withdrawn or not counted`,
      ),
    index().on(row.changedIn, row.serial),
    index().on(row.patientId),
    index('cases_by_former_assignee')
      .using('gin', row.formerAssigneeIds)
      .where(sql`former_assignee_ids <> '{}'`),
    // Every new case searches this, and would have to read the whole of a pending list.
    index('cases_by_identity').using('gin', row.identityKeys).with({ fastupdate: 'off' }),
    index('cases_by_kept_case')
      .on(row.duplicateOf)
      .where(sql`duplicate_of is not null`),
    index('cases_by_former_reference_end')
      .on(sql`reverse(replace(${row.formerReference}, '-', '')) collate "C"`)
      .where(sql`former_reference is not null`),
    index('cases_by_household')
      .on(row.householdId)
      .where(sql`household_id is not null`),
    index('cases_by_term').using('gin', row.searchTerms).with({ gin_pending_list_limit: 256 }),
    index('cases_by_reference_end').on(
      sql`reverse(replace(${row.reference}, '-', '')) collate "C"`,
    ),
  ],
)

/** Each version that a reporter sent and the server accepted. The content never changes. */
export const caseVersions = pgTable(
  'case_versions',
  {
    caseId: uuid().notNull(),
    version: integer().notNull(),
    content: jsonb().$type<CaseContent>().notNull(),
    receivedAt: instant().notNull(),
  },
  row => [primaryKey({ columns: [row.caseId, row.version] })],
)

export interface EventDetail extends Pick<CaseEvent, 'classification' | 'assigneeName'> {
  /** The case that was kept, when this one was classified as its duplicate. It is never shown. */
  keptId?: string
}

export const caseEvents = pgTable(
  'case_events',
  {
    caseId: uuid().notNull(),
    id: uuid().notNull(),
    /** Orders a history, since a phone's clock cannot be trusted to. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    kind: text({ enum: EVENT_KINDS }).notNull().default('moved'),
    fromStatus: text({ enum: CASE_STATUSES }),
    toStatus: text({ enum: CASE_STATUSES }).notNull(),
    at: instant().notNull(),
    byUserId: uuid().notNull(),
    note: text().notNull(),
    version: integer(),
    detail: jsonb().$type<EventDetail>(),
  },
  row => [primaryKey({ columns: [row.caseId, row.id] })],
)

/** Each reason for which a case entered officials' lists. A cleared one stays, as a memory. */
export const attentionItems = pgTable(
  'attention_items',
  {
    caseId: uuid().notNull(),
    /** The case's, so that a list is found without reading the cases. */
    facilityId: uuid().notNull(),
    reason: text({ enum: ATTENTION_REASONS }).notNull(),
    since: instant().notNull(),
    /** The widest scope that has yet to see it, as an index of `SCOPES`. 0 is no official's. */
    upTo: smallint().notNull().default(SCOPES.indexOf('national')),
    /** The earlier case, of which this one is a likely duplicate. */
    otherCaseId: uuid(),
  },
  row => [
    uniqueIndex('attention_by_case').on(row.caseId, row.otherCaseId),
    index('attention_by_other_case')
      .on(row.otherCaseId)
      .where(sql`other_case_id is not null`),
    index('attention_open')
      .on(row.facilityId, row.upTo)
      .where(sql`up_to > 0`),
  ],
)

/** An update from someone who can no longer make one, kept for an official to decide on. */
export const proposedChanges = pgTable(
  'proposed_changes',
  {
    id: idColumn(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    byUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** The content that the sender began from. What they changed is its difference from `content`. */
    base: jsonb().$type<CaseContent>().notNull(),
    baseVersion: integer().notNull(),
    content: jsonb().$type<CaseContent>().notNull(),
    receivedAt: instant().notNull(),
    status: text({ enum: ['open', 'accepted', 'declined'] })
      .notNull()
      .default('open'),
  },
  row => [index().on(row.caseId)],
)

/** What suspended accounts have handed in, to hold each to its limit. A repeat counts once. */
export const handIns = pgTable(
  'hand_ins',
  { userId: uuid().notNull(), digest: text().notNull(), at: instant().notNull() },
  row => [primaryKey({ columns: [row.userId, row.digest] })],
)
