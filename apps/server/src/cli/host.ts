import type { Connection } from '../db/connection'
import type { Settings } from '../settings'
import type { Terminal } from './terminal'

/** All that a command uses of the process that runs it. */
export interface Host extends Terminal {
  env: Record<string, string | undefined>
  openDatabase(settings: Settings): Promise<Connection>
}
