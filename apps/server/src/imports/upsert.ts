import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { inBatches } from '../collections'
import type { Db } from '../db/connection'
import type { conditions, facilities } from '../db/schema'
import type { ImportPlan } from './plan'

/**
 * Writes what a plan adds and changes. An item that is already stored carries its id.
 * Rows travel as one JSON value, since building a parameter for each cell took most of the time.
 */
export async function applyPlan(
  db: Db,
  table: typeof conditions | typeof facilities,
  plan: ImportPlan<{ id?: string }>,
): Promise<void> {
  const columns = Object.keys(getTableColumns(table)).map(
    field => [field, toSnakeCase(field)] as const,
  )
  const rowOf = (item: Record<string, unknown>): object => ({
    ...Object.fromEntries(columns.map(([field, column]) => [column, item[field]])),
    id: item.id ?? crypto.randomUUID(),
  })
  const updates = sql.raw(columns.map(([, column]) => `${column} = excluded.${column}`).join(', '))
  for (const batch of inBatches([...plan.changed, ...plan.added]))
    await db.execute(sql`
      insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(batch.map(rowOf))}::text::json)
      on conflict (id) do update set ${updates}`)
}
