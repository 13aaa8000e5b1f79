import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

/** One row, written by the migration. */
export const installation = pgTable('installation', {
  signingSecret: text().notNull(),
  /** A trigger renews it whenever roles, facilities or conditions change. */
  referenceTag: uuid().notNull().defaultRandom(),
  /** Set in a demo database alone: the hash of the password that its accounts share. */
  demoPasswordHash: text(),
})
