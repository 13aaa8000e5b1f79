import { and, eq, or, sql } from 'drizzle-orm'
import type { Account } from '../access/actor'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import { hashPassword } from '../auth/passwords'
import { forgetGuesses } from '../auth/throttle'
import type { Db } from '../db/connection'
import { requests, resetCodes, users } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { finderOf, openFacilityFinder, type Named } from '../reference/lookups'
import { AWAITS_FIRST_APPROVAL } from '../requests/queries'
import { readDetails, type TypedDetails } from './details'
import { addLinks } from './links'

export type TypedChanges = TypedDetails & { role?: string; facility?: string }

/** Has the user's phones fetch `GET /me` again. It also locks the account until `tx` ends. */
export async function touchAccount(tx: Db, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .where(eq(users.id, userId))
}

/** The former home facility stays linked. */
export async function changeAccount(
  db: Db,
  { id, username }: Account,
  typed: TypedChanges,
  stamp: Stamp,
): Promise<{ role?: Named; home?: Named }> {
  const fields = Object.keys(typed)
  if (!fields.length) throw new OperatorError('Say what to change, such as --role or --phone')
  const role = typed.role === undefined ? undefined : (await finderOf(db, 'role'))(typed.role)
  const home =
    typed.facility === undefined ? undefined : (await openFacilityFinder(db))(typed.facility)
  const changes = { ...readDetails(typed), roleId: role?.id, activeFacilityId: home?.id }

  const detail = { username, fields, role: role?.code, facility: home?.code }
  await auditedChange(db, { ...stamp, action: 'user.changed', detail }, async tx => {
    await tx.update(users).set(changes).where(eq(users.id, id))
    if (home) await addLinks(tx, id, { facilityIds: [home.id] })
    // An approver must be shown, and be entitled to grant, what the account really has.
    if (role || home)
      await tx
        .update(requests)
        .set({ targetRoleId: role?.id, targetFacilityId: home?.id })
        .where(and(eq(requests.requesterId, id), AWAITS_FIRST_APPROVAL))
  })
  return { role, home }
}

export async function suspendAccount(
  db: Db,
  { id, username }: Account,
  stamp: Stamp,
): Promise<void> {
  await auditedChange(db, { ...stamp, action: 'user.suspended', detail: { username } }, async tx =>
    tx.update(users).set({ status: 'suspended' }).where(eq(users.id, id)),
  )
}

/** Also admits a new account that an approver rejected. One that awaits a decision still does. */
export async function reinstateAccount(
  db: Db,
  account: Account,
  stamp: Stamp,
): Promise<'active' | 'pending'> {
  const { id, username } = account
  const waiting = await db.$count(
    requests,
    and(eq(requests.requesterId, id), AWAITS_FIRST_APPROVAL),
  )
  const status = waiting ? 'pending' : 'active'
  if (account.status !== status)
    await auditedChange(
      db,
      { ...stamp, action: 'user.reinstated', detail: { username } },
      async tx => tx.update(users).set({ status }).where(eq(users.id, id)),
    )
  return status
}

/**
 * Every change of password goes through here. It ends the account's sessions, and voids the reset
 * codes for it and those that it gave, since a thief may have had it.
 */
export async function storePassword(
  tx: Db,
  account: Account,
  password: Pick<Account, 'passwordHash' | 'passwordIssued'>,
): Promise<Account> {
  await tx.update(users).set(password).where(eq(users.id, account.id))
  await tx
    .update(resetCodes)
    .set({ codeHash: null })
    .where(or(eq(resetCodes.userId, account.id), eq(resetCodes.issuedBy, account.id)))
  await forgetGuesses(tx, account.username)
  return { ...account, ...password }
}

/** An administrator's reset. */
export async function issuePassword(
  db: Db,
  account: Account,
  password: string,
  stamp: Stamp,
): Promise<void> {
  const passwordHash = await hashPassword(password)
  const detail = { username: account.username }
  await auditedChange(db, { ...stamp, action: 'user.passwordReset', detail }, tx =>
    storePassword(tx, account, { passwordHash, passwordIssued: true }),
  )
}
