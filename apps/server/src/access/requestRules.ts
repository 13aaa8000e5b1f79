import { and, eq, inArray, isNull, not, notInArray, or, sql, type SQL } from 'drizzle-orm'
import { areaOf, areasWithin } from '../accounts/areas'
import { requests, users } from '../db/schema'
import { seesMore, type Actor } from './actor'
import { facilityInScope } from './rules'
import { roleIs, whollyInScope } from './staffRules'

/** Who may see and decide a request, as conditions on `requests` joined to its requester. */

export const ownRequest = (actor: Actor): SQL => eq(requests.requesterId, actor.id)

/** The requester's home and the place asked for. A role acts at all her links, so those too. */
function requestInScope(actor: Actor): SQL | undefined {
  if (!actor.permissions.includes('approve')) return sql`false`
  const { targetFacilityId, targetArea, type } = requests
  const area = areaOf(actor)
  return and(
    facilityInScope(actor, users.activeFacilityId),
    or(isNull(targetFacilityId), facilityInScope(actor, targetFacilityId)),
    or(isNull(targetArea), inArray(targetArea, area ? areasWithin(area) : [])),
    or(notInArray(type, ['newUser', 'role']), whollyInScope(actor)),
  )
}

export const requestInView = (actor: Actor): SQL | undefined =>
  or(ownRequest(actor), requestInScope(actor))

/**
 * Never one's own, and never for a role that sees more than one's own. Only an official links
 * someone who would then read all of a facility's cases.
 */
export const requestToDecide = (actor: Actor): SQL | undefined =>
  and(
    requestInScope(actor),
    not(ownRequest(actor)),
    or(
      roleIs(actor, requests.targetRoleId, role => !seesMore(role, actor.role)),
      and(
        isNull(requests.targetRoleId),
        roleIs(actor, users.roleId, role => actor.role.canOversee || !role.canOversee),
      ),
    ),
  )
