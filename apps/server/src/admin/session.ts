import { recordAudit, type AuditEntry, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'

export type { Admin } from '../cli/session'

/** The command line has no user of its own. */
export const commandStamp = (): Stamp => ({ at: new Date(), userId: null, address: 'command line' })

export const auditCommand = (
  db: Db,
  action: AuditEntry['action'],
  detail: Record<string, unknown>,
  caseIds?: string[],
): Promise<void> => recordAudit(db, { ...commandStamp(), action, detail, caseIds })

/** Makes a change and its audit entry together, or neither. */
export const auditedChange = <Result>(
  db: Db,
  action: AuditEntry['action'],
  detail: Record<string, unknown>,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    await auditCommand(tx, action, detail)
    return change(tx)
  })
