import type { AccessRequest } from '@mcr/domain'
import { and, eq, not } from 'drizzle-orm'
import { districtsIn } from '../accounts/areas'
import { touchAccount } from '../accounts/changeAccount'
import { addLinks } from '../accounts/links'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { facilities, requests, users } from '../db/schema'
import { findRequest } from './queries'

export type Outcome = { status: 'approved' | 'withdrawn' } | { status: 'rejected'; reason: string }

/** Ends a pending request. If it cannot, it changes nothing and gives the reason. */
export function closeRequest(
  db: Db,
  request: AccessRequest,
  outcome: Outcome,
  stamp: Stamp,
): Promise<string | null> {
  return db.transaction(async tx => {
    // With the account locked, two approvers who act at once take turns.
    await touchAccount(tx, request.requesterId)
    const { status } = (await findRequest(tx, request.id)) ?? request
    if (status === 'withdrawn') return 'This request was withdrawn, or replaced by a newer one.'
    if (status !== 'pending') return 'This request has already been decided.'
    if (outcome.status === 'approved') {
      const obstacle = await whyNotGranted(tx, request)
      if (obstacle) return obstacle
      await grant(tx, request)
    }
    await tx
      .update(requests)
      .set({ ...outcome, decidedBy: stamp.userId, decidedAt: stamp.at })
      .where(eq(requests.id, request.id))
    const detail = auditDetailOf(request)
    await recordAudit(tx, { ...stamp, action: `request.${outcome.status}`, detail })
    return null
  })
}

export const auditDetailOf = (request: AccessRequest): Record<string, unknown> => ({
  requestId: request.id,
  type: request.type,
  username: request.requester.username,
  facilityId: request.targetFacilityId,
  area: request.targetArea,
  roleId: request.targetRoleId,
})

/** What may have happened since the request was made. */
async function whyNotGranted(db: Db, request: AccessRequest): Promise<string | null> {
  const { requesterId, targetFacilityId } = request
  if (await db.$count(users, and(eq(users.id, requesterId), eq(users.status, 'suspended'))))
    return `The account of ${request.requester.fullName} is suspended.`
  const closed =
    targetFacilityId &&
    (await db.$count(facilities, and(eq(facilities.id, targetFacilityId), not(facilities.active))))
  return closed ? 'The facility has closed, so this request can only be rejected.' : null
}

async function grant(db: Db, request: AccessRequest): Promise<void> {
  const { type, requesterId, targetFacilityId, targetRoleId, targetArea } = request
  const change = (values: Partial<typeof users.$inferInsert>) =>
    db.update(users).set(values).where(eq(users.id, requesterId))
  if (type === 'newUser') await change({ status: 'active' })
  else if (targetRoleId) await change({ roleId: targetRoleId })
  else if (targetArea) await addLinks(db, requesterId, { districts: districtsIn(targetArea) })
  else if (targetFacilityId) {
    await addLinks(db, requesterId, { facilityIds: [targetFacilityId] })
    if (type === 'facility') await change({ activeFacilityId: targetFacilityId })
  }
}
