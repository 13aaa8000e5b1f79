import { sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { installation } from '../db/schema'

/**
 * Gives a function that puts every row and sequence back as they are now, on either database. It
 * stands in for pg_dump and pg_restore, which e2e/durability runs. A `snapshot` leaves no trace.
 */
export async function backUp(db: Db) {
  const copies = `backup_${crypto.randomUUID().replaceAll('-', '')}`
  const { rows: tables } = await db.execute<{ name: string; columns: string }>(sql`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`)
  const { rows: sequences } = await db.execute<{ reset: string }>(sql`
    select format('perform setval(%L, %s, %L)', sequencename, coalesce(last_value, 1), last_value is not null) as reset
    from pg_sequences where schemaname = 'public'`)
  const run = (statements: string[]) =>
    db.execute(sql.raw(`do $$ begin ${statements.join(';')}; end $$`))

  await run([
    `create schema ${copies}`,
    ...tables.map(({ name }) => `create unlogged table ${copies}.${name} as table ${name}`),
  ])
  return async ({ snapshot = false } = {}) => {
    await run([
      'set local session_replication_role = replica',
      ...tables.flatMap(({ name, columns }) => [
        `delete from ${name}`,
        `insert into ${name} (${columns}) overriding system value select ${columns} from ${copies}.${name}`,
      ]),
      ...sequences.map(({ reset }) => reset),
    ])
    if (!snapshot) await db.update(installation).set({ fingerprint: 'elsewhere' })
  }
}
