import { isNull } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant } from './columns'

/** Each change to a case that the national system must learn of. It holds nothing of the patient. */
export const handoffs = pgTable(
  'handoffs',
  {
    caseId: uuid().notNull(),
    /** Orders the changes of one case. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    /** Names the change to the receiver. Unlike a version number, it cannot recur after a restore. */
    changeId: uuid().notNull().defaultRandom(),
    /** The case's version when the change was made. */
    version: integer().notNull(),
    queuedAt: instant().notNull().defaultNow(),
    dueAt: instant().notNull().defaultNow(),
    /** Until then one server process is sending it, and no other may. */
    claimedUntil: instant(),
    tries: integer().notNull().default(0),
    /** Why the last try failed. */
    failure: text(),
    refused: boolean().notNull().default(false),
    /** Null until the receiver is known to have this change or a later one. */
    passedOnAt: instant(),
    /** Marked as passed on by 0.2.1, which took some refusals for success. */
    unconfirmed: boolean().notNull().default(false),
  },
  row => [
    primaryKey({ columns: [row.caseId, row.position] }),
    index('handoffs_waiting')
      .on(row.refused, row.tries, row.dueAt.desc().nullsFirst())
      .where(isNull(row.passedOnAt)),
  ],
)

export type Handoff = typeof handoffs.$inferSelect
