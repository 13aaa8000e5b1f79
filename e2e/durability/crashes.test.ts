import { setTimeout } from 'node:timers/promises'
import { expect, it, onTestFinished, vi } from 'vitest'
import { openPostgres } from '../../apps/server/src/db/postgres'
import { call } from '../support/http'
import { startCluster } from '../support/postgres'
import { addStaff, nurseAt, useMcr } from './site'

const mcr = useMcr()
const KILLS = 8
const PHONES = 8

it('loses and doubles no acknowledged case while servers are killed and PostgreSQL crashes', async () => {
  const cluster = await startCluster()
  onTestFinished(cluster.remove)
  const serve = () =>
    mcr.start(['serve'], { DATABASE_URL: cluster.url, LOG_LEVEL: 'error', RATE_LIMIT: '1000000' })
  // Both meet an empty database at once.
  const servers = [serve(), serve()]
  const addresses = await Promise.all(servers.map(server => server.ready()))
  await addStaff(cluster.url)
  const { token, newCase } = await nurseAt(addresses[0]!)
  for (const address of addresses) expect((await call(`${address}/me`, token)).status).toBe(200)

  const references = new Map<string, string>()
  const followed = new Set<string>()
  const statuses = new Set<number>()
  const testEnded = new AbortController()
  onTestFinished(() => testEnded.abort())
  let running = true
  let turn = 0

  async function untilAnswered(path: string, payload?: object) {
    for (; ; await setTimeout(20, null, testEnded)) {
      const answer = await call(addresses[turn++ % 2] + path, token, payload).catch(() => null)
      if (answer) statuses.add(answer.status)
      if (answer && answer.status !== 503) return answer.body
    }
  }
  async function keepNotifying() {
    while (running) {
      const sent = newCase()
      references.set(sent.id, (await untilAnswered('/cases', sent)).reference)
      await setTimeout(20)
    }
  }
  let syncPoint = 'start'
  async function follow() {
    for (let cursor = ''; ;) {
      const page = await untilAnswered(`/cases?limit=200&changedSince=${syncPoint}${cursor}`)
      for (const { id } of page.items) followed.add(id)
      if (!page.nextCursor) return (syncPoint = page.syncPoint)
      cursor = `&cursor=${page.nextCursor}`
    }
  }
  async function keepFollowing() {
    while (running) await Promise.all([follow(), setTimeout(100)])
  }
  const progress = (before = references.size) =>
    vi.waitUntil(() => references.size > before + PHONES, 30_000)
  const load = Promise.all([keepFollowing(), ...Array.from({ length: PHONES }, keepNotifying)])

  for (let kill = 0; kill < KILLS; kill++) {
    await progress()
    const victim = kill % 2
    expect(await servers[victim]!.stop('SIGKILL')).toBeNull()
    servers[victim] = serve()
    addresses[victim] = await servers[victim].ready()
    if (kill !== 3 && kill !== 6) continue

    await cluster.stop(kill === 3 ? 'fast' : 'immediate')
    for (const path of ['/health', '/me'])
      for (const address of addresses)
        expect(await call(address + path, token)).toMatchObject({
          status: 503,
          body: { code: 'unavailable' },
        })
    await cluster.start()
    for (const address of addresses) expect((await call(`${address}/health`)).status).toBe(200)
  }
  running = false
  await load
  await follow()
  await Promise.all(servers.map(server => server.stop()))

  const { db, close } = await openPostgres(cluster.url, 2)
  const { rows } = await db.execute(`select id, reference from cases`)
  const counts = await db.execute(`select (select count(*) from case_versions)::int as versions,
    (select count(*) from case_events)::int as events, (select count(*) from patients)::int as patients,
    (select count(*) from audit_entries where action = 'case.submit')::int as audits`)
  await close()
  const { size } = references
  expect(new Map(rows.map((row: any) => [row.id, row.reference]))).toEqual(references)
  expect(new Set(references.values()).size).toBe(size)
  expect(counts.rows).toEqual([{ versions: size, events: size, patients: size, audits: size }])
  expect(followed.size).toBe(size)
  expect([...statuses].sort()).toEqual([200, 201, 503])
}, 300_000)
