import type { AccessRequest } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { links, requests, users } from '../db/schema'

export type Decision = { status: 'approved' } | { status: 'rejected'; reason: string }

/** False, with nothing changed, when someone else decided it first. */
export function decideRequest(
  db: Db,
  request: AccessRequest,
  decision: Decision,
  stamp: Stamp,
): Promise<boolean> {
  return db.transaction(async tx => {
    const [decided] = await tx
      .update(requests)
      .set({ ...decision, decidedBy: stamp.userId, decidedAt: stamp.at })
      .where(and(eq(requests.id, request.id), eq(requests.status, 'pending')))
      .returning({ id: requests.id })
    if (!decided) return false
    if (decision.status === 'approved') await grant(tx, request)
    await recordAudit(tx, {
      ...stamp,
      action: `request.${decision.status}`,
      detail: auditDetailOf(request),
    })
    return true
  })
}

export const auditDetailOf = (request: AccessRequest): Record<string, unknown> => ({
  requestId: request.id,
  type: request.type,
  username: request.requester.username,
  facilityId: request.targetFacilityId,
  roleId: request.targetRoleId,
})

async function grant(db: Db, request: AccessRequest): Promise<void> {
  const { type, requesterId: userId, targetFacilityId: facilityId, targetRoleId: roleId } = request
  const requester = eq(users.id, userId)
  // An account that was suspended while it waited stays suspended.
  if (type === 'newUser')
    await db
      .update(users)
      .set({ status: 'active' })
      .where(and(requester, eq(users.status, 'pending')))
  if (type === 'role' && roleId) await db.update(users).set({ roleId }).where(requester)
  if ((type === 'link' || type === 'facility') && facilityId)
    await db.insert(links).values({ userId, facilityId }).onConflictDoNothing()
  if (type === 'facility' && facilityId)
    await db.update(users).set({ activeFacilityId: facilityId }).where(requester)
}
