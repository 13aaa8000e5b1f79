import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { MIGRATIONS_DIR } from '../assets'
import { OperatorError } from '../OperatorError'
import { CASING, type Connection } from './connection'

const OLDEST_VERSION = 15
const CONNECT_TIMEOUT_MS = 5000
const MIGRATION_LOCK = 0x6d6372

const ignore = (): void => {}

/**
 * A broken connection also fails its query, which is where it is reported. Drizzle never gives
 * back one whose `begin` failed, and a few outages would empty the pool for good.
 */
function dropBrokenConnections(pool: pg.Pool): void {
  const lent = new WeakSet<pg.PoolClient>()
  pool.on('error', ignore)
  pool.on('acquire', client => lent.add(client))
  pool.on('release', (_error, client) => lent.delete(client))
  pool.on('connect', client =>
    client.on('error', error => {
      if (!lent.has(client)) return
      client.release(error)
      client.release = ignore
    }),
  )
}

async function migrateAlone(pool: pg.Pool): Promise<void> {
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

export async function openPostgres(url: string, connections: number): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A new connection must plan each statement again, which takes longer than running it.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Times are parsed from ISO text. Compiling a query, or starting workers for it, takes longer
    // than most of ours run.
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off -c max_parallel_workers_per_gather=0',
  })
  dropBrokenConnections(pool)
  await migrateAlone(pool)
  return {
    db: drizzle(pool, { casing: CASING }),
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  }
}
