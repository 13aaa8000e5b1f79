import { basename } from 'node:path'
import { insertAccounts } from '../accounts/newAccount'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { hashPassword, newPassword } from '../auth/passwords'
import type { Db } from '../db/connection'
import { users } from '../db/schema'
import { finderOf, openFacilityFinder } from '../reference/lookups'
import { carryOut, countsOf, type ImportOptions, type ImportResult } from './plan'
import { readTable } from './table'
import { planUsers, USER_LAYOUT } from './userRows'

export interface IssuedPassword {
  username: string
  password: string
}

interface UserImportOptions extends ImportOptions {
  pending?: boolean
  /** Gets the only copy of the passwords. If it fails, no account is made. */
  keepPasswords(issued: IssuedPassword[]): Promise<void>
}

export async function importUsers(
  db: Db,
  file: string,
  options: UserImportOptions,
  stamp: Stamp,
): Promise<ImportResult> {
  const table = await readTable(file, USER_LAYOUT, options)
  const existing = await db.select({ username: users.username }).from(users)
  const plan = planUsers(table, {
    findRole: await finderOf(db, 'role'),
    findFacility: await openFacilityFinder(db),
    existingUsernames: new Set(existing.map(user => user.username)),
    allPending: Boolean(options.pending),
  })
  if (plan.unchanged.length)
    plan.notes.push('Accounts that exist are left as they are. Change one with `mcr users set`.')

  return carryOut(plan, options, async () => {
    const accounts = await Promise.all(
      plan.added.map(async account => {
        const password = newPassword()
        return { ...account, password, passwordHash: await hashPassword(password) }
      }),
    )
    const usernames = accounts.map(account => account.username)
    const detail = { file: basename(file), ...countsOf(plan), usernames }
    await auditedChange(db, { ...stamp, action: 'users.imported', detail }, async tx => {
      await insertAccounts(tx, accounts)
      await options.keepPasswords(accounts)
    })
  })
}
