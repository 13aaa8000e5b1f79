import { eq, sql } from 'drizzle-orm'
import type { Account } from '../access/actor'
import { linkedTo } from '../access/rules'
import type { Db } from '../db/connection'
import { facilities, links, roles, users } from '../db/schema'
import { finderOf } from '../reference/lookups'
import { REJECTION_OF_ACCOUNT } from '../requests/queries'
import { STANDING_AREAS } from './links'

export interface ListedAccount {
  account: Account
  role: string
  home: { code: string; name: string }
  linkCount: number
  standingAreas: string[]
  /** The reason, if an approver rejected this new account. */
  rejection: string | null
}

/** All accounts, or those linked to a facility that is given by code or name. */
export async function listAccounts(db: Db, facility?: string): Promise<ListedAccount[]> {
  const linked = facility === undefined ? undefined : (await finderOf(db, 'facility'))(facility)
  return db
    .select({
      account: users,
      role: roles.code,
      home: { code: facilities.code, name: facilities.name },
      linkCount: db.$count(links, eq(links.userId, users.id)),
      standingAreas: STANDING_AREAS,
      rejection: REJECTION_OF_ACCOUNT,
    })
    .from(users)
    .innerJoin(roles, eq(roles.id, users.roleId))
    .innerJoin(facilities, eq(facilities.id, users.activeFacilityId))
    .where(linked && linkedTo(users.id, sql`${linked.id}`))
    .orderBy(users.username)
}
