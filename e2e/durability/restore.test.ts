import { execFile } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest'
import { call } from '../support/http'
import { postgresProgram, startCluster, type Cluster } from '../support/postgres'
import { addStaff, nurseAt, useMcr } from './site'

const mcr = useMcr()
const scratch = mkdtempSync(join(tmpdir(), 'mcr-restore-'))
const BACKUP = join(scratch, 'mcr.dump')
let cluster: Cluster
beforeAll(
  async () => void (cluster = await startCluster({ fsync: 'off', restore_command: 'false' })),
)
afterAll(() => cluster.remove().finally(() => rmSync(scratch, { recursive: true })))

const run = async (program: string, ...args: string[]) =>
  (await promisify(execFile)(await postgresProgram(program), args)).stdout.trim()
const psql = (url: string, statement: string) => run('psql', url, '-Atc', statement)
const restoreInto = (url: string, ...options: string[]) =>
  run('pg_restore', '--no-owner', `--dbname=${url}`, ...options, BACKUP)

/** Its owner is no superuser, as in the manual. */
async function emptyDatabase({ url } = cluster) {
  const name = `mcr_${crypto.randomUUID().slice(0, 8)}`
  await psql(url, `create user ${name}`)
  await psql(url, `create database ${name} owner ${name}`)
  return Object.assign(new URL(url), { username: name, pathname: name }).href
}

async function serving(DATABASE_URL: string) {
  const server = mcr.start(['serve'], { DATABASE_URL })
  onTestFinished(async () => void (await server.stop()))
  const address = await server.ready()
  async function signIn() {
    const { token, newCase } = await nurseAt(address)
    const ask = async (path: string, payload?: object) =>
      (await call(address + path, token, payload)).body
    const notify = async (sent = newCase()) => ({ ...sent, ...(await ask('/cases', sent)) })
    return { token, ask, notify }
  }
  const restoresNoticed = () => server.output().split('restored from a backup').length - 1
  return { address, signIn, restoresNoticed }
}

/** A running server with one case in the backup, and one that came after it. */
async function backedUpSite() {
  const url = await emptyDatabase()
  await addStaff(url)
  const server = await serving(url)
  const nurse = await server.signIn()
  const kept = await nurse.notify()
  await run('pg_dump', '--format=custom', `--file=${BACKUP}`, url)
  return { url, server, nurse, kept, lost: await nurse.notify() }
}

it('notices a backup restored into a new cluster or database, and gives no reference twice', async () => {
  // The old cluster has seen many more transactions than the new one will have.
  await psql(
    cluster.url,
    'do $$ begin for n in 1..5000 loop perform pg_current_xact_id(); commit; end loop; end $$',
  )
  const { nurse: before, kept, lost } = await backedUpSite()
  const { syncPoint } = await before.ask('/cases?changedSince=start')
  const fresh = await startCluster({ fsync: 'off' })
  onTestFinished(fresh.remove)

  const references = [kept.reference, lost.reference]
  for (const target of [fresh, cluster]) {
    const url = await emptyDatabase(target)
    await restoreInto(url)
    const restored = await serving(url)
    expect((await call(`${restored.address}/me`, before.token)).body.code).toBe('server_restored')

    const nurse = await restored.signIn()
    const later = await nurse.notify()
    references.push(later.reference)
    const caughtUp = await nurse.ask(`/cases?changedSince=${syncPoint}`)
    expect(caughtUp.items.map(({ id }: any) => id).sort()).toEqual([kept.id, later.id].sort())

    expect((await nurse.notify({ ...lost, resend: true })).receipt).toBe(lost.receipt)
    expect((await nurse.ask(`/cases?changedSince=${caughtUp.syncPoint}`)).items).toMatchObject([
      { id: lost.id, reference: lost.reference, submittedAt: lost.acceptedAt },
    ])
    expect((await nurse.ask('/patients?q=mokoean')).items).toHaveLength(3)
    await expect(psql(url, 'delete from audit_entries')).rejects.toThrow('append-only')
    expect(restored.restoresNoticed()).toBe(1)
  }
  expect(new Set(references).size).toBe(4)
}, 120_000)

it('waits out a restore over the database that two servers are using, which one of them notices', async () => {
  const { url, server, nurse, lost } = await backedUpSite()
  const second = await serving(url)

  await restoreInto(url, '--clean')
  const afterwards = await second.signIn()
  expect((await nurse.ask('/me')).code).toBe('server_restored')
  expect((await call(`${server.address}/me`, afterwards.token)).status).toBe(200)
  expect((await afterwards.notify()).reference).not.toBe(lost.reference)
  expect(server.restoresNoticed() + second.restoresNoticed()).toBe(1)

  await psql(url, 'drop schema public, drizzle cascade; create schema public')
  for (const section of ['pre-data', 'data', 'post-data']) {
    await expect(server.signIn()).rejects.toThrow('503')
    await restoreInto(url, `--section=${section}`)
  }
  expect((await afterwards.ask('/me')).code).toBe('server_restored')
}, 120_000)

it('notices a promoted standby and a point-in-time recovery while it runs, but not a crash', async () => {
  const { server, nurse } = await backedUpSite()
  const folder = await psql(cluster.url, 'show data_directory')
  async function restartWith(signalFile?: string) {
    await cluster.stop('immediate')
    if (signalFile) writeFileSync(join(folder, signalFile), '')
    await cluster.start()
  }

  await restartWith()
  expect((await nurse.ask('/me')).username).toBe('nurse')

  await restartWith('standby.signal')
  expect((await nurse.ask('/me')).code).toBe('unavailable')
  await psql(cluster.url, 'select pg_promote()')
  expect((await nurse.ask('/me')).code).toBe('server_restored')

  const signedInAgain = await server.signIn()
  await restartWith('recovery.signal')
  await vi.waitFor(
    async () => expect((await signedInAgain.ask('/me')).code).toBe('server_restored'),
    20_000,
  )
}, 120_000)
