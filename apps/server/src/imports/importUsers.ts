import { countOf } from '@mcr/domain'
import { and, eq, ne, sql } from 'drizzle-orm'
import { basename } from 'node:path'
import { storePassword } from '../accounts/changeAccount'
import { insertAccounts } from '../accounts/newAccount'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { hashPassword, newPassword } from '../auth/passwords'
import type { Db } from '../db/connection'
import { lastContacts, users } from '../db/schema'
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
  /** Gives a new password to each listed account that has never been used. */
  reissue?: boolean
  /** Gets the only copy of the passwords. If it fails, no account is made. */
  keepPasswords(issued: IssuedPassword[]): Promise<void>
}

const NEVER_USED = and(
  eq(users.passwordIssued, true),
  ne(users.status, 'suspended'),
  sql`${users.id} not in (select user_id from ${lastContacts})`,
)

const withNewPasswords = <Account>(
  accounts: Account[],
): Promise<(Account & { password: string; passwordHash: string })[]> =>
  Promise.all(
    accounts.map(async account => {
      const password = newPassword()
      return { ...account, password, passwordHash: await hashPassword(password) }
    }),
  )

const usernamesOf = (accounts: { username: string }[]): string[] =>
  accounts.map(({ username }) => username)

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
    existingUsernames: new Set(usernamesOf(existing)),
    allPending: Boolean(options.pending),
  })
  const listed = new Set(usernamesOf(plan.unchanged))
  const neverUsed = await db.select().from(users).where(NEVER_USED)
  const unused = neverUsed.filter(({ username }) => listed.has(username))
  const reissued = options.reissue ? unused : []
  const reissuedNames = new Set(usernamesOf(reissued))
  plan.changed = plan.unchanged.filter(({ username }) => reissuedNames.has(username))
  plan.unchanged = plan.unchanged.filter(({ username }) => !reissuedNames.has(username))

  if (plan.unchanged.length)
    plan.notes.push('Accounts that exist are left as they are. Change one with `mcr users set`.')
  if (unused.length && !options.reissue)
    plan.notes.push(
      `No one has signed in to ${countOf(unused.length, 'account')} yet. If those passwords are lost, add --reissue.`,
    )

  return carryOut(plan, options, async () => {
    const added = await withNewPasswords(plan.added)
    const renewed = await withNewPasswords(reissued)
    const names = { usernames: usernamesOf(added), reissued: [...reissuedNames] }
    const detail = { file: basename(file), ...countsOf(plan), ...names }
    await auditedChange(db, { ...stamp, action: 'users.imported', detail }, async tx => {
      await insertAccounts(tx, added)
      for (const account of renewed)
        await storePassword(tx, account, {
          passwordHash: account.passwordHash,
          passwordIssued: true,
        })
      await options.keepPasswords([...renewed, ...added])
    })
  })
}
