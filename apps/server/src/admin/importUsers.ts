import { basename } from 'node:path'
import { hashPassword, newPassword } from '../auth/passwords'
import { users } from '../db/schema'
import { writeCsv } from '../exports/csv'
import { countsOf, runImport, type ImportOptions } from '../imports/report'
import { readTable } from '../imports/table'
import { planUsers, USER_LAYOUT } from '../imports/userRows'
import { finderOf } from './lookups'
import { insertAccounts } from './newAccount'
import { auditedChange, type Admin } from './session'

export async function importUsers(
  { db, stdout, stderr }: Admin,
  file: string,
  options: ImportOptions & { pending?: boolean },
): Promise<void> {
  const table = await readTable(file, USER_LAYOUT, options.sheet)
  const held = await db.select({ username: users.username }).from(users)
  const plan = planUsers(table, {
    findRole: await finderOf(db, 'role'),
    findFacility: await finderOf(db, 'facility'),
    heldUsernames: new Set(held.map(user => user.username)),
    allPending: Boolean(options.pending),
  })
  if (plan.unchanged.length)
    plan.notes.push('Accounts that exist are left as they are. Change one with `mcr users set`.')

  await runImport(stderr, plan, options, async () => {
    const accounts = await Promise.all(
      plan.added.map(async account => {
        const password = newPassword()
        return { ...account, password, passwordHash: await hashPassword(password) }
      }),
    )
    const usernames = accounts.map(account => account.username)
    const detail = { file: basename(file), ...countsOf(plan), usernames }
    // If the passwords cannot be written out, no account is made.
    await auditedChange(db, 'users.imported', detail, async tx => {
      await insertAccounts(tx, accounts)
      await writeCsv(stdout, { username: row => row.username, password: row => row.password }, [
        accounts,
      ])
    })
  })
}
