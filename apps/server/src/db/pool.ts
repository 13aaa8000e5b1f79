import pg from 'pg'

const CONNECT_TIMEOUT_MS = 5000
/** Lets PostgreSQL cancel a query first, since only that stops its work. */
const GRACE_MS = 2000

// Times are parsed from ISO text. Compiling a query, or starting workers for it, takes longer than
// most of ours run.
const SESSION = '-c timezone=UTC -c datestyle=ISO -c jit=off -c max_parallel_workers_per_gather=0'

const ignore = (): void => {}

/**
 * Closes a lent connection that breaks, or that is kept past `longestLoanMs`. That also fails its
 * query, which is where it is reported. Drizzle never gives back one whose `begin` failed, and a
 * few outages would empty the pool for good. The driver's own `query_timeout` would put one back
 * with its transaction still open.
 */
function dropFailedConnections(pool: pg.Pool, longestLoanMs?: number): void {
  const loans = new WeakMap<pg.PoolClient, NodeJS.Timeout | null>()
  function drop(client: pg.PoolClient): void {
    if (!loans.has(client)) return
    client.release(true)
    client.release = ignore
  }
  pool.on('error', ignore)
  pool.on('connect', client => client.on('error', () => drop(client)))
  pool.on('acquire', client =>
    loans.set(client, longestLoanMs ? setTimeout(drop, longestLoanMs, client) : null),
  )
  pool.on('release', (_error, client) => {
    clearTimeout(loans.get(client) ?? undefined)
    loans.delete(client)
  })
}

/** With `queryTimeoutMs`, a query fails once it has taken that long, even if its host is frozen. */
export function openPool(url: string, connections: number, queryTimeoutMs?: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A new connection must plan each statement again, which takes longer than running it.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    statement_timeout: queryTimeoutMs,
    options: SESSION,
  })
  dropFailedConnections(pool, queryTimeoutMs && queryTimeoutMs + GRACE_MS)
  return pool
}
