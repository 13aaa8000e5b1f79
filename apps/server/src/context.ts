import type { Db } from './db/connection'
import type { Settings } from './settings'

/** What every route works with. */
export interface Context {
  db: Db
  settings: Settings
  now(): Date
}
