import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createDatabase, runOn } from '../../support/postgres'
import { demoServer } from './demoServer'

const CLUSTER_URL = process.env.TEST_DATABASE_URL

async function onPostgres(original?: string) {
  const { name, url, drop } = await createDatabase(CLUSTER_URL!, original)
  // The server would otherwise take the copy for a restore.
  if (original) await runOn(url, 'update installation set fingerprint = null')
  return { name, settings: { DATABASE_URL: url }, remove: drop }
}

async function embedded(original?: string) {
  const folder = await mkdtemp(join(tmpdir(), 'mcr-browser-'))
  if (original) await cp(original, folder, { recursive: true })
  const remove = () => rm(folder, { recursive: true })
  return { name: folder, settings: { DATA_DIR: folder }, remove }
}

const create = CLUSTER_URL ? onPostgres : embedded

export const emptyDatabase = () => create()

/** A seeded demo database. Copying it is much quicker than seeding one for each test. */
export async function demoTemplate() {
  const { name, settings, remove } = await emptyDatabase()
  await (await demoServer(settings)).stop()
  return { copy: () => create(name), remove }
}

export type DemoTemplate = Awaited<ReturnType<typeof demoTemplate>>
