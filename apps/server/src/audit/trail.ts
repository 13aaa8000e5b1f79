import type { Db } from '../db/connection'
import { auditEntries } from '../db/schema'

export type AuditEntry = Omit<typeof auditEntries.$inferInsert, 'action'> & {
  /** The subject, then what was done to it, such as `case.read`. */
  action: `${string}.${string}`
}

/** Who did something, from where and when. */
export type Stamp = Required<Pick<AuditEntry, 'at' | 'userId' | 'address'>>

/**
 * Await it before answering, and pass the transaction of a change, so that nothing is shown or
 * changed without a trace. `detail` takes no patient detail and no search text.
 */
export async function recordAudit(db: Db, entry: AuditEntry): Promise<void> {
  await db.insert(auditEntries).values(entry)
}
