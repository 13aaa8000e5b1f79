import { sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { installation, users } from '../db/schema'
import { shareQueries } from '../db/shareQueries'
import { HAS_MOVED } from '../restore/notice'
import type { Account } from './actor'

export interface AccountSnapshot {
  account: Account
  referenceTag: string
  era: number
  /** True when the database may have been restored, so that `era` is out of date. */
  hasMoved: boolean
}

/** Reads a caller's account afresh for each request. */
export function accountReader(db: Db): (id: string) => Promise<AccountSnapshot | undefined> {
  // With the ids in a subquery, PostgreSQL plans this once and not at every call.
  const findAccounts = db
    .select({
      account: users,
      referenceTag: installation.referenceTag,
      era: installation.era,
      hasMoved: HAS_MOVED,
    })
    .from(users)
    .crossJoin(installation)
    .where(sql`${users.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`)
    .prepare('find_accounts')

  return shareQueries(async ids => {
    const rows = await findAccounts.execute({ ids: `{${ids}}` })
    return ids.map(id => rows.find(({ account }) => account.id === id))
  })
}
