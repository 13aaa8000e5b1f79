import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { inBatches } from '../admin/collections'
import type { Db } from '../db/connection'
import type { conditions, facilities } from '../db/schema'
import type { ImportPlan } from './plan'

type ListTable = typeof conditions | typeof facilities

/** Writes what a plan adds and changes. An item that is already held carries its id. */
export async function applyPlan(
  db: Db,
  table: ListTable,
  plan: ImportPlan<ListTable['$inferInsert']>,
): Promise<void> {
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map(field => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(field))}`,
    ]),
  )
  for (const batch of inBatches([...plan.changed, ...plan.added]))
    await db.insert(table).values(batch).onConflictDoUpdate({ target: table.id, set })
}
