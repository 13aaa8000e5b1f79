import { sql } from 'drizzle-orm'
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core'

export const idColumn = () => uuid().primaryKey().defaultRandom()

export const instant = () => timestamp({ withTimezone: true, precision: 3 })

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: value => Buffer.from(value),
})

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

const xid8 = customType<{ data: string }>({ dataType: () => 'xid8' })

export const THIS_TRANSACTION = sql`pg_current_xact_id()`

/** The transaction that last wrote the row, which is how the changes feeds find it. */
export const changedIn = () =>
  xid8()
    .notNull()
    .default(THIS_TRANSACTION)
    .$onUpdate(() => THIS_TRANSACTION)
