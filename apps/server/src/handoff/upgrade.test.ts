import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import Fastify from 'fastify'
import pg from 'pg'
import { expect, it, onTestFinished, vi } from 'vitest'
import { openPostgres } from '../db/postgres'
import { createDatabase, onPostgres } from '../test/database'
import { readBacklog, resend } from './backlog'
import { startHandoff } from './startHandoff'
import { startReceiver, validationFaults } from './test/fhirReceiver'

const DUMP = join(import.meta.dirname, '../test/frozen/database-0.2.1.sql')

it.runIf(onPostgres)(
  'sends what 0.2.1 had waiting, and on request what it had marked',
  async () => {
    const { url, drop } = await createDatabase()
    const pool = new pg.Pool({ connectionString: url })
    await pool.query(await readFile(DUMP, 'utf8')).finally(() => pool.end())
    const { db, close } = await openPostgres(url, 4)
    const receiver = await startReceiver()
    const stop = await startHandoff({ db }, receiver, Fastify().log)
    onTestFinished(() => stop().then(close).then(drop))

    async function surnamesReceived() {
      await vi.waitFor(async () => expect((await readBacklog(db)).waiting).toBe(0), 15_000)
      return (await receiver.held('Patient')).map(({ name }) => name[0].family).sort()
    }

    expect(await surnamesReceived()).toEqual(['Mokoena', 'Muḓau'])
    expect((await readBacklog(db)).unconfirmed).toBe(4)
    await resend(db, {}, { at: new Date(), userId: null, address: 'test' })
    expect(await surnamesReceived()).toEqual([
      'Baloyi',
      'Mokoena',
      'Mokoena',
      'Muḓau',
      'Nel',
      'O’Brien',
    ])
    expect(receiver.requests.flatMap(({ bundle }) => validationFaults(bundle))).toEqual([])
    expect(await db.$count(sql`pg_namespace`, sql`nspname = 'pgboss'`)).toBe(0)
  },
)
