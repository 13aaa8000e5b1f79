import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { instant } from './columns'

/** A trigger refuses every update, delete and truncate. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    action: text().notNull(),
    /** Null for an administrator's command, and for a sign-in under an unknown username. */
    userId: uuid(),
    address: text(),
    /** The records that were shown or changed. */
    caseIds: uuid().array().notNull().default([]),
    patientIds: uuid().array().notNull().default([]),
    detail: jsonb().$type<Record<string, unknown>>().notNull().default({}),
  },
  entry => [index().using('brin', entry.at)],
)
