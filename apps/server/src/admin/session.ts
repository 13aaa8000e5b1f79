import { resolve } from 'node:path'
import { recordAudit, type AuditEntry, type Stamp } from '../audit/trail'
import type { Host } from '../cli/host'
import { print, type Terminal } from '../cli/terminal'
import type { Db } from '../db/connection'
import { seedConditions } from '../imports/conditions'
import { readSettings, type Settings } from '../settings'

/** What an administrator's command works with. */
export interface Admin extends Terminal {
  db: Db
  settings: Settings
}

export async function asAdmin(host: Host, work: (admin: Admin) => Promise<void>): Promise<void> {
  const settings = readSettings(host.env)
  // Someone who forgot to set DATABASE_URL must not believe that they changed the real database.
  if (!settings.DATABASE_URL && !host.env.DATA_DIR)
    print(host.stderr, `DATABASE_URL is not set. Using the demo's ${resolve(settings.DATA_DIR)}.`)
  const { db, close } = await host.openDatabase(settings)
  try {
    await seedConditions(db)
    await work({ ...host, db, settings })
  } finally {
    await close()
  }
}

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
