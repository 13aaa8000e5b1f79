import { CASE_STATUSES, SERVER_STATUSES, type CaseContent } from '@mcr/domain'
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { users } from './accounts'
import { changedIn, instant } from './columns'
import { conditions, facilities } from './reference'

export const caseSerials = pgSequence('case_serials')

/** Cases are indexed by diagnosis date within runs of this many serial numbers. */
export const RUN_LENGTH = sql.raw('4096')
export const runOf = (serial: SQLWrapper): SQL => sql`(${serial} / ${RUN_LENGTH})`

/** Where a case stands, and what it is looked up by. Its content is in `caseVersions`. */
export const cases = pgTable(
  'cases',
  {
    id: uuid().primaryKey(),
    /** Counts cases in the order received, and ends the reference. */
    serial: bigint({ mode: 'number' }).notNull(),
    reference: text().notNull(),
    status: text({ enum: SERVER_STATUSES }).notNull(),
    version: integer().notNull(),
    /** The row of `caseVersions` in force. A return raises `version` and leaves this. */
    contentVersion: integer().notNull(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    conditionId: uuid()
      .notNull()
      .references(() => conditions.id),
    patientId: uuid().notNull(),
    diagnosisDate: date().notNull(),
    identityKeys: text().array().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    submittedAt: instant().notNull(),
    changedIn: changedIn(),
  },
  row => [
    // The trailing columns let a list skip, within the index, the cases that a filter leaves out.
    index().on(row.serial, row.diagnosisDate),
    index('cases_by_facility').on(row.facilityId, row.serial, row.diagnosisDate, row.conditionId),
    index().on(row.conditionId, row.serial, row.diagnosisDate),
    index('cases_by_author').on(row.createdBy, row.serial, row.diagnosisDate, row.conditionId),
    index('cases_by_run').on(runOf(row.serial), row.diagnosisDate),
    // For likely duplicates. One on the date alone would lure a list away from `cases_by_run`.
    index().on(row.conditionId, row.diagnosisDate),
    index().on(row.changedIn, row.serial),
  ],
)

/** Each version that a reporter sent and the server accepted. The content never changes. */
export const caseVersions = pgTable(
  'case_versions',
  {
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    version: integer().notNull(),
    content: jsonb().$type<CaseContent>().notNull(),
    receivedAt: instant().notNull(),
    /** Null until the national system has it. */
    passedOnAt: instant(),
  },
  row => [primaryKey({ columns: [row.caseId, row.version] })],
)

export const caseEvents = pgTable(
  'case_events',
  {
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    id: uuid().notNull(),
    /** Orders a history, since a phone's clock cannot be trusted to. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    fromStatus: text({ enum: CASE_STATUSES }),
    toStatus: text({ enum: CASE_STATUSES }).notNull(),
    at: instant().notNull(),
    byUserId: uuid().notNull(),
    note: text().notNull(),
    version: integer(),
  },
  row => [primaryKey({ columns: [row.caseId, row.id] })],
)
