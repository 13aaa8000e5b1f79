import { MAX_HAND_IN_CASES } from '@mcr/domain'
import { and, eq, lt } from 'drizzle-orm'
import { recordAudit } from '../audit/trail'
import type { Db } from '../db/connection'
import { handIns, users } from '../db/schema'
import { digest } from '../digest'
import { ApiProblem } from '../http/problems'
import { caseTaker } from './accept'
import type { ChangedBy } from './saveChanges'
import { readSubmission } from './submission'

const LIMIT_PERIOD_MS = 30 * 24 * 60 * 60_000

/** The cases that fit within the account's limit, which they then count towards. */
const withinLimit = (db: Db, { actor, stamp }: ChangedBy, bodies: unknown[]): Promise<unknown[]> =>
  db.transaction(async tx => {
    const own = eq(handIns.userId, actor.id)
    await tx.select({ id: users.id }).from(users).where(eq(users.id, actor.id)).for('no key update')
    await tx.delete(handIns).where(and(own, lt(handIns.at, new Date(+stamp.at - LIMIT_PERIOD_MS))))
    const earlier = (await tx.select().from(handIns).where(own)).map(row => row.digest)
    const allowed = [...new Set([...earlier, ...bodies.map(digest)])].slice(0, MAX_HAND_IN_CASES)
    const added = allowed.slice(earlier.length)
    if (added.length)
      await tx
        .insert(handIns)
        .values(added.map(one => ({ userId: actor.id, digest: one, at: stamp.at })))
    return bodies.filter(body => allowed.includes(digest(body)))
  })

interface HandIn {
  cases: unknown[]
  /** How much unsent work the phone is wiping without sending it. */
  leftBehind: number
}

/** Takes the Outbox of a suspended account's phone, and gives how many of its cases are now safe. */
export function handInTaker(db: Db): (by: ChangedBy, handIn: HandIn) => Promise<number> {
  const take = caseTaker(db)
  return async (by, { cases, leftBehind }) => {
    let taken = 0
    for (const body of await withinLimit(db, by, cases)) {
      try {
        await take(await readSubmission(db, body, by), true)
        taken++
      } catch (error) {
        if (!(error instanceof ApiProblem)) throw error
      }
    }
    const detail = { taken, lost: cases.length - taken + leftBehind }
    await recordAudit(db, { ...by.stamp, action: 'outbox.handIn', detail })
    return taken
  }
}
