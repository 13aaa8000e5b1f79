import { basename } from 'node:path'
import { insertAccounts, type NewAccount } from '../accounts/newAccount'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { hashPassword, newPassword } from '../auth/passwords'
import type { Db } from '../db/connection'
import { users } from '../db/schema'
import { finderOf, openFacilityFinder } from '../reference/lookups'
import type { ImportPlan } from './plan'
import { countsOf, type ImportOptions } from './report'
import { readTable } from './table'
import { planUsers, USER_LAYOUT } from './userRows'

export type UserImportOptions = ImportOptions & { pending?: boolean }

export interface IssuedPassword {
  username: string
  password: string
}

export async function planUserImport(
  db: Db,
  file: string,
  options: UserImportOptions,
): Promise<ImportPlan<NewAccount>> {
  const table = await readTable(file, USER_LAYOUT, options.sheet)
  const existing = await db.select({ username: users.username }).from(users)
  const plan = planUsers(table, {
    findRole: await finderOf(db, 'role'),
    findFacility: await openFacilityFinder(db),
    existingUsernames: new Set(existing.map(user => user.username)),
    allPending: Boolean(options.pending),
  })
  if (plan.unchanged.length)
    plan.notes.push('Accounts that exist are left as they are. Change one with `mcr users set`.')
  return plan
}

interface UserImport {
  file: string
  plan: ImportPlan<NewAccount>
  /** Gets the only copy of the passwords. If it fails, no account is made. */
  keepPasswords(issued: IssuedPassword[]): Promise<unknown>
}

export async function applyUserImport(
  db: Db,
  { file, plan, keepPasswords }: UserImport,
  stamp: Stamp,
): Promise<void> {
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
    await keepPasswords(accounts)
  })
}
