import type { Db } from './db/connection'
import type { Settings } from './settings'

export interface Handoff {
  /** Called inside the transaction that stores the version. */
  enqueue(tx: Db, accepted: { caseId: string; version: number }): Promise<void>
  stop(): Promise<void>
}

/** What every route works with. */
export interface Context {
  db: Db
  settings: Settings
  now(): Date
  /** Null when this server passes nothing on. */
  handoff: Handoff | null
}
