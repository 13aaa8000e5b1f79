import type { AccessRequest, NewRequest } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { ownRequest } from '../access/requestRules'
import { areaOf } from '../accounts/areas'
import { touchAccount } from '../accounts/changeAccount'
import { recordAudit, type Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { links, requests } from '../db/schema'
import { problems } from '../http/problems'
import { auditDetailOf, closeRequest } from './close'
import { findRequest, findRequests } from './queries'

const MAX_PENDING = 50

/** Exactly one of the three is set. */
type Target = Partial<Pick<AccessRequest, 'targetRoleId' | 'targetFacilityId' | 'targetArea'>>

const keyOf = (target: Target): string | null | undefined =>
  target.targetRoleId ?? target.targetFacilityId ?? target.targetArea

function roleTarget(actor: Actor, { targetRoleId }: NewRequest): Target {
  if (!actor.referenceData.roles.has(targetRoleId ?? ''))
    throw problems.invalid({ targetRoleId: 'Choose a role from the list' })
  if (targetRoleId === actor.account.roleId)
    throw problems.invalid({ targetRoleId: 'You already have this role' })
  return { targetRoleId }
}

function areaTarget(actor: Actor): Target {
  const targetArea = areaOf(actor)
  if (!targetArea) throw problems.invalid({ wholeArea: 'Only an official has an area' })
  return { targetArea }
}

async function facilityTarget(db: Db, actor: Actor, asked: NewRequest): Promise<Target> {
  const refusal = (targetFacilityId: string): Error => problems.invalid({ targetFacilityId })
  const facility = actor.referenceData.facilities.get(asked.targetFacilityId ?? '')
  if (!facility) throw refusal('Choose a facility from the list')
  const { id, name, active } = facility
  if (!active) throw refusal(`${name} is closed`)
  if (asked.type === 'facility' && id === actor.home.id)
    throw refusal(`${name} is already your home facility`)
  const link = and(eq(links.userId, actor.id), eq(links.facilityId, id))
  if (asked.type === 'link' && (await db.$count(links, link)))
    throw refusal(`You are already linked to ${name}`)
  return { targetFacilityId: id }
}

async function targetOf(db: Db, actor: Actor, asked: NewRequest): Promise<Target> {
  if (asked.type === 'role') return roleTarget(actor, asked)
  if (asked.type === 'link' && asked.wholeArea) return areaTarget(actor)
  return facilityTarget(db, actor, asked)
}

export async function makeRequest(
  db: Db,
  actor: Actor,
  asked: NewRequest,
  stamp: Stamp,
): Promise<AccessRequest> {
  const { type, justification } = asked
  const target = await targetOf(db, actor, asked)
  return db.transaction(async tx => {
    await touchAccount(tx, actor.id)
    const pending = await findRequests(tx, and(ownRequest(actor), eq(requests.status, 'pending')))
    const sameType = pending.filter(request => request.type === type)
    if (sameType.some(request => keyOf(request) === keyOf(target)))
      throw problems.conflict('You have already asked for this. It awaits approval.')
    // A user has one role and one home, so a newer request for either replaces the older.
    const replaced = type === 'link' ? [] : sameType
    if (pending.length - replaced.length >= MAX_PENDING)
      throw problems.conflict(`You have ${MAX_PENDING} requests waiting. Withdraw one first.`)
    for (const older of replaced) await closeRequest(tx, older, { status: 'withdrawn' }, stamp)

    const id = crypto.randomUUID()
    await tx
      .insert(requests)
      .values({ id, type, justification, ...target, requesterId: actor.id, createdAt: stamp.at })
    const request = await findRequest(tx, id)
    if (!request) throw new Error('A request that was just stored cannot be found')
    await recordAudit(tx, { ...stamp, action: 'request.made', detail: auditDetailOf(request) })
    return request
  })
}
