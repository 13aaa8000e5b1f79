import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core'

/** One row, written by the migration. */
export const installation = pgTable('installation', {
  signingSecret: text().notNull(),
  /** A trigger renews it whenever roles, facilities or conditions change. */
  referenceTag: uuid().notNull().defaultRandom(),
  /** Set in a demo database alone: the hash of the password that its accounts share. */
  demoPasswordHash: text(),
  /** Where this database lived when a server last looked. A restored copy lives elsewhere. */
  fingerprint: text(),
  /** When the last restore was noticed, in milliseconds. 0 if there has been none. */
  era: bigint({ mode: 'number' }).notNull().default(0),
})
