import type { Db } from '../db/connection'
import { recordAudit, type AuditEntry } from './trail'

/** Makes a change and its audit entry together, or neither. */
export const auditedChange = <Result>(
  db: Db,
  entry: AuditEntry,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    await recordAudit(tx, entry)
    return change(tx)
  })
