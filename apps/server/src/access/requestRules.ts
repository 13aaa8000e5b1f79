import { and, eq, inArray, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm'
import { links, requests, users } from '../db/schema'
import { breadthOf, type Actor } from './actor'
import { facilityInScope } from './rules'

/** Who may see and decide a request, as conditions on `requests` joined to its requester. */

export const ownRequest = (actor: Actor): SQL => eq(requests.requesterId, actor.id)

/** The requester's home, the facility asked for, and every link of a new account. */
function requestInScope(actor: Actor): SQL | undefined {
  if (!actor.permissions.includes('approve')) return sql`false`
  const linkedBeyondScope = sql`exists (select from ${links}
    where ${links.userId} = ${users.id} and not ${facilityInScope(actor, links.facilityId)})`
  return and(
    facilityInScope(actor, users.activeFacilityId),
    or(isNull(requests.targetFacilityId), facilityInScope(actor, requests.targetFacilityId)),
    or(ne(requests.type, 'newUser'), not(linkedBeyondScope)),
  )
}

export const requestInView = (actor: Actor): SQL | undefined =>
  or(ownRequest(actor), requestInScope(actor))

/** Never one's own, and never for a role of wider scope than one's own. */
export function requestToDecide(actor: Actor): SQL | undefined {
  const grantable = [...actor.referenceData.roles.values()]
    .filter(role => breadthOf(role) <= breadthOf(actor.role))
    .map(role => role.id)
  return and(
    requestInScope(actor),
    not(ownRequest(actor)),
    or(isNull(requests.targetRoleId), inArray(requests.targetRoleId, grantable)),
  )
}
