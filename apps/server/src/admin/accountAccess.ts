import { and, eq } from 'drizzle-orm'
import { hashPassword } from '../auth/passwords'
import { confirm, print } from '../cli/terminal'
import type { Db } from '../db/connection'
import { requests, users } from '../db/schema'
import { AWAITS_FIRST_APPROVAL } from '../requests/queries'
import { findAccount } from './lookups'
import { choosePassword } from './newAccount'
import { auditedChange, type Admin } from './session'

async function updateAccount(
  db: Db,
  { id, username }: { id: string; username: string },
  action: `user.${string}`,
  change: Partial<typeof users.$inferInsert>,
): Promise<void> {
  await auditedChange(db, action, { username }, async tx =>
    tx.update(users).set(change).where(eq(users.id, id)),
  )
}

export async function suspendUser(
  admin: Admin,
  typed: string,
  { yes }: { yes?: boolean },
): Promise<void> {
  const account = await findAccount(admin.db, typed)
  const { username } = account
  if (account.status === 'suspended')
    return print(admin.stdout, `${username} is already suspended.`)
  print(
    admin.stderr,
    `Suspending wipes ${username}'s data from each phone when it next connects.`,
    'Drafts and unsent cases are then lost for good.',
    `To lock the account and lose nothing, reset its password: mcr users password ${username}`,
  )
  if (!yes) await confirm(admin, `Suspend ${username}?`)
  await updateAccount(admin.db, account, 'user.suspended', { status: 'suspended' })
  print(admin.stdout, `Suspended ${username}.`)
}

/** Also admits a new account that an approver rejected. One that awaits a decision still does. */
export async function reinstateUser({ db, stdout }: Admin, typed: string): Promise<void> {
  const account = await findAccount(db, typed)
  const { id, username } = account
  const awaitsApproval = await db.$count(
    requests,
    and(eq(requests.requesterId, id), AWAITS_FIRST_APPROVAL),
  )
  const status = awaitsApproval ? 'pending' : 'active'
  if (account.status !== status) await updateAccount(db, account, 'user.reinstated', { status })
  print(
    stdout,
    awaitsApproval
      ? `${username} still waits for approval. See \`mcr requests list\`.`
      : `${username} is active.`,
  )
}

export async function resetPassword(
  admin: Admin,
  typed: string,
  { passwordStdin }: { passwordStdin?: boolean },
): Promise<void> {
  const account = await findAccount(admin.db, typed)
  const { password, notice } = await choosePassword(admin, passwordStdin)
  const passwordHash = await hashPassword(password)
  await updateAccount(admin.db, account, 'user.passwordReset', { passwordHash })
  print(admin.stdout, `Reset the password of ${account.username}, and ended every session.`, notice)
}
