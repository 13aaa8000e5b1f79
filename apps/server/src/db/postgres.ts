import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { MIGRATIONS_DIR } from '../assets'
import { OperatorError } from '../OperatorError'
import { CASING, type Connection } from './connection'
import { openPool } from './pool'

const OLDEST_VERSION = 15
const MIGRATION_LOCK = 0x6d6372

/** On a connection with no time limit, since building an index may take minutes. */
async function migrateAlone(url: string): Promise<void> {
  const pool = openPool(url, 1)
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`)
  })
  try {
    const { rows } = await client.query(
      `select current_setting('server_version_num')::int / 10000 as version,
        current_setting('server_encoding') as encoding, pg_advisory_lock(${MIGRATION_LOCK})`,
    )
    const [{ version, encoding }] = rows
    if (version < OLDEST_VERSION || encoding !== 'UTF8')
      throw new OperatorError(
        `DATABASE_URL must be PostgreSQL ${OLDEST_VERSION} or later, in UTF8. ` +
          `This is version ${version}, in ${encoding}.`,
      )
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR })
  } finally {
    // Ending the session frees the lock.
    client.release(true)
  }
}

export async function openPostgres(
  url: string,
  connections: number,
  queryTimeoutMs?: number,
): Promise<Connection> {
  await migrateAlone(url)
  const pool = openPool(url, connections, queryTimeoutMs)
  return { db: drizzle(pool, { casing: CASING }), close: () => pool.end() }
}
