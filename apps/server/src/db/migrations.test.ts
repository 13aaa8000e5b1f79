import { PGlite } from '@electric-sql/pglite'
import { sql } from 'drizzle-orm'
import { drizzle as drizzlePostgres } from 'drizzle-orm/node-postgres'
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator'
import { drizzle as drizzleEmbedded } from 'drizzle-orm/pglite'
import { migrate as migrateEmbedded } from 'drizzle-orm/pglite/migrator'
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { MIGRATIONS_DIR } from '../assets'
import { createDatabase, onPostgres } from '../test/database'
import { startTestServer } from '../test/harness'
import { CASING, type Connection, type Db } from './connection'
import { connectEmbedded } from './embedded'
import { openPostgres } from './postgres'

async function firstMigrationAlone() {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'mcr-migrations-'))
  onTestFinished(() => rm(migrationsFolder, { recursive: true }))
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true })
  const path = join(migrationsFolder, 'meta/_journal.json')
  const journal = JSON.parse(await readFile(path, 'utf8'))
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }))
  return { migrationsFolder }
}

/** A database as the first release made it, and the way that today's server opens it. */
async function firstRelease(): Promise<{ db: Db; upgrade(): Promise<Connection> }> {
  if (!onPostgres) {
    const db = drizzleEmbedded(new PGlite(), { casing: CASING })
    await migrateEmbedded(db, await firstMigrationAlone())
    return { db, upgrade: () => connectEmbedded(db.$client) }
  }
  const { url, drop } = await createDatabase()
  const db = drizzlePostgres(url, { casing: CASING })
  onTestFinished(() => db.$client.end().then(drop))
  await migratePostgres(db, await firstMigrationAlone())
  return { db, upgrade: () => openPostgres(url, 2) }
}

async function everyRow(db: Db) {
  const { rows } = await db.execute(sql`
    select tablename, query_to_xml(
      format('select held::text from %I as held order by 1', tablename), true, false, '')::text
    from pg_tables where schemaname = 'public' order by 1`)
  return rows
}

const migrationsRun = (db: Db) => db.$count(sql`drizzle.__drizzle_migrations`)

it('opens a database of the first release with every row, and finds its cases', async () => {
  const { db, upgrade } = await firstRelease()
  // Today's code can fill it, since no column has changed.
  const server = await startTestServer({ connection: { db, close: async () => {} } as Connection })
  const nurse = await server.as('nurse')
  const sent = server.newCase({ diagnosisDate: '2021-01-02' })
  expect((await nurse.post('/cases', sent)).status).toBe(201)
  const before = await everyRow(db)
  expect(JSON.stringify(before)).toContain('Mokoena')
  expect(await migrationsRun(db)).toBe(1)

  const upgraded = await upgrade()
  expect(await migrationsRun(db)).toBeGreaterThan(1)
  expect(await everyRow(upgraded.db)).toEqual(before)
  expect((await nurse.get('/cases?to=2021-01-02')).body.items).toMatchObject([{ id: sent.id }])
  expect((await nurse.get('/patients?q=mokoean')).body.items).toMatchObject([sent.patient])
  await server.close().then(upgraded.close)
})
