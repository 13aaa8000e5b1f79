import type { Settings } from '../settings'
import type { Connection } from './connection'
import { openPostgres } from './postgres'

/** Opens and migrates `DATABASE_URL`, or else the embedded database in `DATA_DIR`. */
export async function openDatabase(
  settings: Settings,
  queryTimeoutMs?: number,
): Promise<Connection> {
  if (settings.DATABASE_URL)
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, queryTimeoutMs)
  const { openEmbedded } = await import('./embedded')
  return openEmbedded(settings.DATA_DIR)
}
