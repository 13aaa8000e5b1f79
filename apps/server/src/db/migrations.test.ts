import { PGlite } from '@electric-sql/pglite'
import { classificationOf, wholeContent } from '@mcr/domain'
import { and, eq, sql } from 'drizzle-orm'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import pg from 'pg'
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { MIGRATIONS_DIR } from '../assets'
import { caseColumnsOf } from '../cases/columns'
import { createDatabase, onPostgres } from '../test/database'
import { startTestServer, type TestServer } from '../test/harness'
import { connectEmbedded } from './embedded'
import { openPostgres } from './postgres'
import { cases, caseVersions, conditions } from './schema'

const frozen = (name: string) =>
  readFileSync(join(import.meta.dirname, '../test/frozen', name), 'utf8')
const DUMP = frozen('database-0.2.1.sql')
const { frozenAt, reads, writes } = JSON.parse(frozen('requests-0.2.1.json'))

/** Loading a dump is a restore. This makes it look like the database in which the cases were written. */
const IN_PLACE = 'update cases set changed_in = default'

/** Runs the scripts in an empty database, and then starts today's server on it. */
async function upgraded(...scripts: string[]) {
  const script = [...scripts, ''].join('; reset all;')
  const options = {
    filled: true,
    now: () => Date.parse(frozenAt) + 60_000,
    env: { SURVEILLANCE_URL: 'http://127.0.0.1/never-called' },
  }
  if (!onPostgres) {
    const client = new PGlite()
    await client.exec(script)
    return startTestServer({ ...options, connection: await connectEmbedded(client) })
  }
  const { url, drop } = await createDatabase()
  const pool = new pg.Pool({ connectionString: url })
  await pool.query(script).finally(() => pool.end())
  const { db, close } = await openPostgres(url, 4)
  return startTestServer({ ...options, connection: { db, close: () => close().then(drop) } })
}

const replay = (server: TestServer, { method, url, headers, text, base64 }: any) =>
  server.anonymous.call(method, url, base64 ? Buffer.from(base64, 'base64') : text, headers)

/** Keeps the keys, but takes any text for those that differ from one run to the next. */
const apartFrom = (keys: string[], answer: unknown) =>
  JSON.parse(JSON.stringify(answer), (key, value) =>
    keys.includes(key) && typeof value === 'string' ? expect.any(String) : value,
  )

async function expectAnswersAsBefore(server: TestServer, requests: any[], ...fresh: string[]) {
  for (const request of requests) {
    const { status, body } = await replay(server, request)
    // The changes feed is in the order of transactions, which loading the dump lost.
    if (body.syncPoint)
      for (const { items } of [body, request.answer.body])
        items.sort((a: any, b: any) => a.id.localeCompare(b.id))
    expect({ status, body }, request.url).toMatchObject(
      apartFrom(
        ['accessToken', 'time', 'userTag', 'referenceTag', 'syncPoint', ...fresh],
        request.answer,
      ),
    )
  }
}

describe('a database of 0.2.1', () => {
  let server: TestServer
  beforeAll(async () => {
    server = await upgraded(
      DUMP,
      `create schema before; do $$ declare name text; begin
        for name in select tablename from pg_tables where schemaname = 'public' loop
          execute format('create table before.%1$I as table %1$I', name);
        end loop; end $$`,
      IN_PLACE,
    )
  }, 60_000)
  afterAll(() => server.close())

  it('keeps every value of every row', async () => {
    const tables = await server.db.execute<{ name: string }>(
      sql`select tablename as name from pg_tables where schemaname = 'before'`,
    )
    expect(tables.rows).toHaveLength(15)
    for (const { name } of tables.rows) {
      const table = sql.identifier(name)
      // The hand-off has a table of its own now, which the answers below show.
      const { rows: lost } = await server.db.execute(sql`
        select * from before.${table} as old where not exists (select from public.${table} as kept
          where to_jsonb(kept) @> (to_jsonb(old) - '{changed_in,reference_tag,passed_on_at,terms}'::text[]))`)
      expect(lost, name).toEqual([])
    }
  })

  it('gets the columns that storing each case today would give it', async () => {
    const rows = await server.db
      .select({ row: cases, content: caseVersions.content, category: conditions.category })
      .from(cases)
      .innerJoin(conditions, eq(conditions.id, cases.conditionId))
      .innerJoin(
        caseVersions,
        and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
      )
    expect(rows).toHaveLength(6)
    for (const { row, content, category } of rows) {
      const { searchTerms, ...columns } = caseColumnsOf(
        wholeContent(content),
        category,
        row.submittedAt,
      )
      expect(row).toMatchObject({
        ...columns,
        classification: classificationOf(content),
        counted: true,
      })
      expect(row.searchTerms.replaceAll("'", '').split(' ')).toEqual(searchTerms.split(' ').sort())
    }
  })

  it('tells in each history who did what, and what changed', async () => {
    const { items } = (await (await server.as('nurse')).get('/cases?changedSince=start')).body
    const historyOf = (surname: string) =>
      items
        .find((one: any) => one.patient.surname === surname)
        .events.filter(({ kind }: any) => kind !== 'moved')
    expect(historyOf('Nel')).toMatchObject([
      { kind: 'notified', byName: 'Thandi Dlamini' },
      { kind: 'returned', byName: 'Marike Botha' },
      {
        kind: 'resubmitted',
        changes: [{ path: 'patient.address', from: '', to: '3 Kerk Street' }],
      },
    ])
    expect(historyOf('Muḓau')[1]).toMatchObject({
      kind: 'updated',
      changes: [{ path: 'outcome', from: 'alive', to: 'died' }, { path: 'dateOfDeath' }],
    })
  })

  it("gives 0.2.1's app, with its old tokens, all that 0.2.1 answered", async () => {
    await expectAnswersAsBefore(server, reads)
    await expectAnswersAsBefore(server, writes, 'id', 'at', 'decidedAt')
  })
})

it('brings to attention only what changed in the week before the upgrade', async () => {
  const server = await upgraded(DUMP, `update case_events set at = at + (now() - '${frozenAt}')`)
  onTestFinished(server.close)
  // This one came straight from a backup, which the upgrade notices.
  expect((await replay(server, reads[1])).body.code).toBe('server_restored')
  const { items } = (await (await server.as('approver')).get('/cases')).body
  expect(items.map((one: any) => [one.patient.surname, one.attention?.reasons])).toEqual([
    ['Mokoena', ['category1', 'likelyDuplicate']],
    ['Nel', ['resubmitted']],
    ['O’Brien', undefined],
    ['Muḓau', ['death', 'category1']],
    ['Mokoena', ['category1']],
    ['Baloyi', undefined],
  ])

  await server.setUser('nurse', { status: 'suspended' })
  const stranded = (await (await server.as('approver')).get(`/cases/${items[2].id}`)).body
  expect(stranded.attention.reasons).toEqual(['stranded'])
}, 60_000)

it('opens a database of the first release, which had the same columns', async () => {
  const server = await upgraded(
    readFileSync(join(MIGRATIONS_DIR, '0000_initial.sql'), 'utf8'),
    `create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial, hash text, created_at bigint);
    set session_replication_role = replica; delete from installation; delete from roles;
    ${DUMP.match(/^(INSERT INTO public|INSERT INTO drizzle.* \(1,|SELECT .*setval\('public).*/gm)!.join('\n')}`,
    IN_PLACE,
  )
  onTestFinished(server.close)
  await expectAnswersAsBefore(server, reads)
}, 60_000)
