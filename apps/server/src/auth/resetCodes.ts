import { RESET_CODE_DIGITS, RESET_CODE_MINUTES } from '@mcr/domain'
import type { ResetCode } from '@mcr/domain/staff'
import { and, eq, gt, isNotNull, lt, sql, type SQL } from 'drizzle-orm'
import { randomInt } from 'node:crypto'
import type { Account, Actor } from '../access/actor'
import { whyNoResetCode } from '../access/staffRules'
import { storePassword, touchAccount } from '../accounts/changeAccount'
import { auditedChange } from '../audit/auditedChange'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { resetCodes, users } from '../db/schema'
import { problems } from '../http/problems'
import { hashPassword, passwordMatches } from './passwords'

const LIFETIME_MS = RESET_CODE_MINUTES * 60_000
const HOUR_MS = 60 * 60_000
const MOST_TRIES = 5
const HOURLY_FOR_ACCOUNT = 5
const HOURLY_FROM_APPROVER = 20

export const wrongCode = (): Error =>
  problems.invalid({
    code: 'This code is wrong or no longer valid. Check it and your username, or ask for a new one',
  })

async function refuseIfTooMany(db: Db, whose: SQL, hourly: number, now: Date): Promise<void> {
  const recent = await db
    .select({ at: resetCodes.issuedAt })
    .from(resetCodes)
    .where(and(whose, gt(resetCodes.issuedAt, new Date(now.getTime() - HOUR_MS))))
    .orderBy(resetCodes.issuedAt)
  const oldest = recent.at(-hourly)
  if (!oldest) return
  const minutes = Math.ceil((oldest.at.getTime() + HOUR_MS - now.getTime()) / 60_000)
  throw problems.tryLater(`Too many reset codes. Try again in ${minutes} min.`, minutes * 60)
}

/** The caller has checked `whyNoResetCode`. Earlier codes for the account stop working. */
export async function issueResetCode(
  db: Db,
  issuer: Actor,
  { id: userId, username }: Pick<Account, 'id' | 'username'>,
  stamp: Stamp,
): Promise<ResetCode> {
  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0')
  const codeHash = await hashPassword(code)
  const forAccount = eq(resetCodes.userId, userId)
  await auditedChange(
    db,
    { ...stamp, action: 'resetCode.issued', detail: { username } },
    async tx => {
      await touchAccount(tx, userId)
      await refuseIfTooMany(tx, forAccount, HOURLY_FOR_ACCOUNT, stamp.at)
      await refuseIfTooMany(tx, eq(resetCodes.issuedBy, issuer.id), HOURLY_FROM_APPROVER, stamp.at)
      await tx.update(resetCodes).set({ codeHash: null }).where(forAccount)
      await tx
        .insert(resetCodes)
        .values({ userId, issuedBy: issuer.id, issuedAt: stamp.at, codeHash })
    },
  )
  return { code, expiresAt: new Date(stamp.at.getTime() + LIFETIME_MS).toISOString() }
}

export interface RightCode {
  id: string
  issuer: Account
}

/** Finds the account's live code if `typed` is that code. A wrong try counts against it. */
export async function tryResetCode(
  db: Db,
  account: Account | undefined,
  typed: string,
  now: Date,
): Promise<RightCode | undefined> {
  const { id, userId, codeHash, issuedAt, tries } = resetCodes
  // The try is counted before it is checked, so a burst from many addresses gets no more tries.
  const [live] = await db
    .update(resetCodes)
    .set({ tries: sql`${tries} + 1` })
    .where(
      and(
        account ? eq(userId, account.id) : sql`false`,
        isNotNull(codeHash),
        gt(issuedAt, new Date(now.getTime() - LIFETIME_MS)),
        lt(tries, MOST_TRIES),
      ),
    )
    .returning()
  if (!(await passwordMatches(live?.codeHash, typed)) || !live) return undefined
  // She may yet have to come back with a better password.
  await db
    .update(resetCodes)
    .set({ tries: sql`${tries} - 1` })
    .where(eq(id, live.id))
  const [issuer] = await db.select().from(users).where(eq(users.id, live.issuedBy))
  return issuer && { id: live.id, issuer }
}

/** Either account may have changed since the code was given. */
export async function mayStillIssue(db: Db, issuer: Actor, account: Account): Promise<boolean> {
  if (issuer.account.status !== 'active' || !issuer.role.canApprove) return false
  const allowed = and(eq(users.id, account.id), sql`${whyNoResetCode(issuer)} is null`)
  return (await db.$count(users, allowed)) > 0
}

/** Gives the account with its new password. Of two uses at once, one is refused. */
export function spendResetCode(
  db: Db,
  { id, issuer }: RightCode,
  { account, passwordHash }: { account: Account; passwordHash: string },
  stamp: Stamp,
): Promise<Account> {
  const detail = { username: account.username, issuedBy: issuer.username }
  const entry = { ...stamp, userId: account.id, action: 'resetCode.used' as const, detail }
  return auditedChange(db, entry, async tx => {
    await touchAccount(tx, account.id)
    const [spent] = await tx
      .update(resetCodes)
      .set({ usedAt: stamp.at, codeHash: null })
      .where(and(eq(resetCodes.id, id), isNotNull(resetCodes.codeHash)))
      .returning({ id: resetCodes.id })
    if (!spent) throw wrongCode()
    return storePassword(tx, account, { passwordHash, passwordIssued: false })
  })
}
