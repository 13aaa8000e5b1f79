import DataLoader from 'dataloader'
import { sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { installation, users } from '../db/schema'
import type { Account } from './actor'

export interface Standing {
  account: Account
  referenceTag: string
}

/**
 * Reads a caller's account afresh for each request. Requests that arrive in one turn of the event
 * loop share a query, which starts after they all came and so is stale for none.
 */
export function accountReader(db: Db): (id: string) => Promise<Standing | undefined> {
  // With the ids in a subquery, PostgreSQL plans this once and not at every call.
  const findAccounts = db
    .select({ account: users, referenceTag: installation.referenceTag })
    .from(users)
    .crossJoin(installation)
    .where(sql`${users.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`)
    .prepare('find_accounts')

  const loader = new DataLoader(
    async (ids: readonly string[]) => {
      const rows = await findAccounts.execute({ ids: `{${ids}}` })
      const byId = new Map(rows.map(row => [row.account.id, row]))
      return ids.map(id => byId.get(id))
    },
    { cache: false, batchScheduleFn: setImmediate },
  )
  return id => loader.load(id)
}
