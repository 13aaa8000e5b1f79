import type { User } from '@mcr/domain'
import { and, desc, eq, gt } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { areaOf, districtsIn } from '../accounts/areas'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { districtLinks, links, requests, resetCodes, users } from '../db/schema'

const RESET_CODES_SHOWN_FOR_MS = 30 * 24 * 60 * 60_000

async function areaSeenBy(db: Db, actor: Actor, linked: Set<string>): Promise<User['area']> {
  const name = areaOf(actor)
  if (!name) return null
  const districts = districtsIn(name)
  const facilities = [...actor.referenceData.facilities.values()].filter(({ district }) =>
    districts.includes(district),
  )
  const standing = await db.select().from(districtLinks).where(eq(districtLinks.userId, actor.id))
  return {
    name,
    linked: facilities.filter(({ id }) => linked.has(id)).length,
    total: facilities.length,
    standing: districts.every(district => standing.some(link => link.district === district)),
  }
}

async function requestedRoleOf(db: Db, userId: string): Promise<string | null> {
  const { requesterId, type, status, targetRoleId } = requests
  const [request] = await db
    .select({ targetRoleId })
    .from(requests)
    .where(and(eq(requesterId, userId), eq(type, 'role'), eq(status, 'pending')))
  return request?.targetRoleId ?? null
}

async function recentResetCodes({ db, now }: Context, userId: string): Promise<User['resetCodes']> {
  const since = new Date(now().getTime() - RESET_CODES_SHOWN_FOR_MS)
  const codes = await db
    .select({ issuedBy: users.fullName, issuedAt: resetCodes.issuedAt, usedAt: resetCodes.usedAt })
    .from(resetCodes)
    .innerJoin(users, eq(users.id, resetCodes.issuedBy))
    .where(and(eq(resetCodes.userId, userId), gt(resetCodes.issuedAt, since)))
    .orderBy(desc(resetCodes.issuedAt))
  return codes.map(({ issuedBy, issuedAt, usedAt }) => ({
    issuedBy,
    issuedAt: issuedAt.toISOString(),
    used: usedAt !== null,
  }))
}

/** The caller as `GET /me` shows them. Their home facility comes first. */
export async function userOf(context: Context, actor: Actor): Promise<User> {
  const { db } = context
  const { id, account, role, nextRoleId, permissions, home, referenceData } = actor
  const { passwordHash, createdAt, revision, ...details } = account
  const rows = await db.select({ id: links.facilityId }).from(links).where(eq(links.userId, id))
  const linked = new Set(rows.map(row => row.id))
  const homeFirst = new Set([home, ...referenceData.facilities.values()])
  return {
    ...details,
    roleId: role.id,
    role,
    nextRoleId,
    requestedRoleId: await requestedRoleOf(db, id),
    permissions,
    facilities: [...homeFirst].filter(facility => linked.has(facility.id)),
    area: await areaSeenBy(db, actor, linked),
    resetCodes: await recentResetCodes(context, id),
  }
}
