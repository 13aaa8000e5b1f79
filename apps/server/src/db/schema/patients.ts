import type { KnownPatient, Patient } from '@mcr/domain'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { changedIn, instant, tsvector } from './columns'

/** Patients' search terms are indexed within periods of this length. */
export const PERIOD_LENGTH = sql.raw(`interval '1000 hours'`)
export const periodOf = (time: SQLWrapper): SQL =>
  sql`date_bin(${PERIOD_LENGTH}, ${time}, timestamptz '2000-01-01Z')`

/**
 * A patient as last notified at one facility, for search. Phones choose the ids, so the facility
 * is part of the key: no id can reach another facility's row.
 */
export const patients = pgTable(
  'patients',
  {
    facilityId: uuid().notNull(),
    id: uuid().notNull(),
    details: jsonb().$type<Patient & Pick<KnownPatient, 'estimatedOn'>>().notNull(),
    terms: tsvector().notNull(),
    /** No case here names the patient any more. The emptied row stays, so that phones learn of it. */
    removed: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
    changedIn: changedIn(),
  },
  row => [
    primaryKey({ columns: [row.facilityId, row.id] }),
    index('patients_by_facility').on(row.facilityId, row.updatedAt, row.changedIn),
    index().on(row.updatedAt),
    index('patients_by_id').on(row.id),
    // Each search of a period reads the whole pending list, so that is as short as it can be.
    index('patients_by_term')
      .using('gin', row.terms, sql`(array[${periodOf(row.updatedAt)}])`)
      .with({ gin_pending_list_limit: 64 }),
  ],
)

/** Every distinct folded surname, to find what a mistyped one may have meant. */
export const surnames = pgTable('surnames', { token: text().primaryKey() }, row => [
  index('surnames_by_start').on(sql`length(${row.token})`, sql`${row.token} collate "C"`),
  index('surnames_by_end').on(sql`length(${row.token})`, sql`reverse(${row.token}) collate "C"`),
])

/** The conditions that each user has checked a patient for in the last day. */
export const duplicateChecks = pgTable(
  'duplicate_checks',
  {
    userId: uuid().notNull(),
    /** A digest of one of the ways in which the patient can be named. */
    patientKey: text().notNull(),
    conditionId: uuid().notNull(),
    at: instant().notNull(),
  },
  row => [primaryKey({ columns: [row.userId, row.patientKey, row.conditionId] })],
)
