import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import pg from 'pg'
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest'
import { isDatabaseAway } from '../../apps/server/src/db/outage'
import { openPostgres } from '../../apps/server/src/db/postgres'
import { createDatabase } from '../../apps/server/src/test/database'
import { call } from '../support/http'
import { postgresProgram, startCluster, type Cluster } from '../support/postgres'
import { addStaff, nurseAt, useMcr } from './site'

const mcr = useMcr()
const scratch = mkdtempSync(join(tmpdir(), 'mcr-operations-'))
let cluster: Cluster
beforeAll(async () => void (cluster = await startCluster({ fsync: 'off' })))
afterAll(() => cluster.remove().finally(() => rmSync(scratch, { recursive: true })))

async function serving(DATABASE_URL: string, settings = {}) {
  const server = mcr.start(['serve'], { DATABASE_URL, ...settings })
  return { server, address: await server.ready() }
}

async function staffedSite(settings = {}) {
  const { url } = await createDatabase(cluster.url)
  await addStaff(url)
  const { server, address } = await serving(url, settings)
  return { url, server, address, ...(await nurseAt(address)) }
}

async function connect(url: string) {
  const client = new pg.Client(url)
  await client.connect()
  onTestFinished(() => client.end())
  return client
}

const untilBlocking = (blocker: pg.Client) =>
  vi.waitUntil(
    async () => (await blocker.query('select from pg_locks where not granted')).rowCount,
    10_000,
  )

async function refusal(command: string, settings: Record<string, string>) {
  const refused = mcr.start([command], settings)
  expect(await refused.exited).toBe(1)
  expect(refused.output()).not.toContain('    at ')
  return refused.output()
}

describe('mcr serve', () => {
  it('says what is wrong with its settings', async () => {
    expect(await refusal('serve', {})).toContain('Set DATABASE_URL')
    expect(await refusal('serve', { PORT: 'eighty', NOTIFY_PHONE: '1' })).toMatch(
      /PORT: .*\nNOTIFY_PHONE: /,
    )
    const wrongName = cluster.url.replace('@', ':hunter2@') + '_missing'
    const unreachable = await refusal('serve', { DATABASE_URL: wrongName })
    expect(unreachable).toMatch(/Cannot connect to DATABASE_URL: .* does not exist/)
    expect(unreachable).not.toContain('hunter2')
  })

  it('and the demo keep off each other’s databases and ports', async () => {
    const real = await staffedSite()
    expect(await refusal('demo', { DATABASE_URL: real.url })).toContain('already holds data')
    expect(
      await refusal('serve', { DATABASE_URL: real.url, PORT: new URL(real.address).port }),
    ).toContain('in use')
    const { url } = await createDatabase(cluster.url)
    const demo = mcr.start(['demo'], { DATABASE_URL: url, DEMO_HISTORY: 'off' })
    expect((await call(`${await demo.ready()}/health`)).body.demo).toBe(true)
    expect((await call(`${real.address}/health`)).body.demo).toBe(false)
    expect(await refusal('serve', { DATABASE_URL: url })).toContain('demo database')
  })

  it('finishes the request under way before it stops', async () => {
    const { url, server, address, token, newCase } = await staffedSite()
    const blocker = await connect(url)
    await blocker.query('begin; lock table cases')
    const underWay = call(`${address}/cases`, token, newCase())
    await untilBlocking(blocker)
    const stopped = server.stop()
    await vi.waitFor(() => expect(call(`${address}/health`)).rejects.toThrow(), 10_000)
    await blocker.query('commit')
    expect((await underWay).status).toBe(201)
    expect(await stopped).toBe(0)
  })

  it('gives up on a slow query with a 503, while commands and migrations wait', async () => {
    const limit = { QUERY_TIMEOUT: '1' }
    const { url, address, token, newCase } = await staffedSite(limit)
    const blocker = await connect(url)
    await blocker.query('begin; lock table cases, drizzle.__drizzle_migrations')
    const starting = serving(url, limit)
    await untilBlocking(blocker)
    const sent = newCase()
    expect(await call(`${address}/cases`, token, sent)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    })
    await blocker.query('rollback')
    await starting

    await blocker.query('begin; lock table cases')
    const exporting = mcr.start(['cases', 'export'], { DATABASE_URL: url, ...limit })
    await untilBlocking(blocker)
    expect((await call(`${address}/cases`, token)).status).toBe(503)
    await blocker.query('rollback')
    expect(await exporting.exited).toBe(0)
    expect((await call(`${address}/cases`, token, sent)).status).toBe(201)
  })
})

it('keeps the demo’s data across restarts, with the password that it prints', async () => {
  const DATA_DIR = join(scratch, 'demo')
  async function startDemo(settings = {}) {
    const demo = mcr.start(['demo'], { DATA_DIR, DEMO_HISTORY: 'off', ...settings })
    const address = await demo.ready()
    const password = /Password: (.+)/.exec(demo.output())![1]!
    const { token, newCase } = await nurseAt(address, password)
    expect((await call(`${address}/cases`, token, newCase())).status).toBe(201)
    return { demo, password, cases: (await call(`${address}/cases`, token)).body.items.length }
  }

  const first = await startDemo()
  expect(await refusal('demo', { DATA_DIR })).toContain('in use by another mcr process')
  await first.demo.stop()
  const second = await startDemo({ DEMO_PASSWORD: 'chosen' })
  await second.demo.stop('SIGKILL')
  const third = await startDemo()
  expect([first, second, third].map(({ cases }) => cases)).toEqual([1, 2, 3])
  expect([second.password, third.password]).toEqual(['chosen', first.password])
}, 120_000)

it('gets back the connections that die just as a transaction begins', async () => {
  const { db, close } = await openPostgres((await createDatabase(cluster.url)).url, 2)
  const psql = await postgresProgram('psql')
  for (let round = 0; round < 3; round++) {
    const { rows } = await db.execute(sql`select pg_backend_pid() as pid`)
    // Being synchronous, this gives the pool no chance to notice.
    execFileSync(psql, [cluster.url, '-c', `select pg_terminate_backend(${rows[0]!.pid}, 10000)`])
    await expect(db.transaction(async () => {})).rejects.toSatisfy(isDatabaseAway)
  }
  await close()
})

it('gives up on a frozen connection, and lends no one its open transaction', async () => {
  const { db, close } = await openPostgres((await createDatabase(cluster.url)).url, 1, 100)
  const frozen = db.transaction(async tx => {
    // Unable to cancel the query, PostgreSQL is as silent as a frozen host.
    await tx.execute(sql`set local statement_timeout = 0`)
    await tx.execute(sql`select pg_sleep(60)`)
  })
  await expect(frozen).rejects.toSatisfy(isDatabaseAway)
  expect((await db.execute(sql`show statement_timeout`)).rows).toEqual([
    { statement_timeout: '100ms' },
  ])
  await close()
})
