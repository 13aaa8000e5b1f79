import { resolve } from 'node:path'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { seedConditions } from '../imports/conditions'
import { readSettings, type Settings } from '../settings'
import type { Host } from './host'
import { harmlessOutput, print, type Terminal } from './terminal'

/** What an administrator's command works with. */
export interface Admin extends Terminal {
  db: Db
  settings: Settings
  /** For the audit trail. The command line has no user of its own. */
  stamp: Stamp
}

export async function asAdmin(host: Host, work: (admin: Admin) => Promise<void>): Promise<void> {
  const settings = readSettings(host.env)
  // Someone who forgot to set DATABASE_URL must not believe that they changed the real database.
  if (!settings.DATABASE_URL && !host.env.DATA_DIR)
    print(host.stderr, `DATABASE_URL is not set. Using the demo's ${resolve(settings.DATA_DIR)}.`)
  const { db, close } = await host.openDatabase(settings)
  const stamp: Stamp = {
    // Read anew each time, since a command may wait for an answer or export for minutes.
    get at() {
      return new Date()
    },
    userId: null,
    address: 'command line',
  }
  const stdout = harmlessOutput(host.stdout)
  try {
    await seedConditions(db)
    await work({ ...host, stdout, db, settings, stamp })
  } finally {
    await new Promise(written => stdout.end(written))
    await close()
  }
}
