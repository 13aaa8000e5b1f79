import type { AccessRequest, FieldErrors, NewRequest } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { ownRequest } from '../access/requestRules'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { links, requests } from '../db/schema'
import { problems } from '../http/problems'
import { auditDetailOf } from './decide'
import { countRequests, findRequest } from './queries'

const MAX_PENDING = 50

async function faultIn(db: Db, actor: Actor, asked: NewRequest): Promise<FieldErrors | null> {
  if (asked.type === 'role') {
    const role = actor.referenceData.roles.get(asked.targetRoleId ?? '')
    if (!role) return { targetRoleId: 'Choose a role from the list' }
    return role.id === actor.account.roleId ? { targetRoleId: 'You already have this role' } : null
  }
  const facility = actor.referenceData.facilities.get(asked.targetFacilityId ?? '')
  if (!facility) return { targetFacilityId: 'Choose a facility from the list' }
  if (asked.type === 'facility')
    return facility.id === actor.home.id
      ? { targetFacilityId: `${facility.name} is already your home facility` }
      : null
  const linked = await db.$count(
    links,
    and(eq(links.userId, actor.id), eq(links.facilityId, facility.id)),
  )
  return linked ? { targetFacilityId: `You are already linked to ${facility.name}` } : null
}

export async function makeRequest(
  db: Db,
  actor: Actor,
  asked: NewRequest,
  stamp: Stamp,
): Promise<AccessRequest> {
  const fault = await faultIn(db, actor, asked)
  if (fault) throw problems.invalid(fault)
  const pending = await countRequests(db, and(ownRequest(actor), eq(requests.status, 'pending')))
  if (pending >= MAX_PENDING)
    throw problems.conflict(`You have ${MAX_PENDING} requests waiting. Wait for a decision first.`)

  const { type, justification, targetRoleId, targetFacilityId } = asked
  const target = type === 'role' ? { targetRoleId } : { targetFacilityId }
  return db.transaction(async tx => {
    const id = crypto.randomUUID()
    await tx
      .insert(requests)
      .values({ id, type, justification, ...target, requesterId: actor.id, createdAt: stamp.at })
      .onConflictDoNothing()
    const request = await findRequest(tx, id)
    if (!request) throw problems.conflict('You have already asked for this. It awaits approval.')
    await recordAudit(tx, { ...stamp, action: 'request.made', detail: auditDetailOf(request) })
    return request
  })
}
