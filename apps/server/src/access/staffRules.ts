import type { Role } from '@mcr/domain'
import { and, inArray, ne, not, notInArray, or, sql, type Column, type SQL } from 'drizzle-orm'
import { areaOf, districtsIn } from '../accounts/areas'
import { districtLinks, links, users } from '../db/schema'
import { breadthOf, seesMore, type Actor } from './actor'
import { facilityInScope, facilityInView } from './rules'

/** What an approver may do about other people's accounts, as conditions on `users`. */

export const roleIs = (actor: Actor, roleId: Column, test: (role: Role) => boolean): SQL =>
  inArray(
    roleId,
    [...actor.referenceData.roles.values()].filter(test).map(({ id }) => id),
  )

const hasLink = (where: SQL): SQL =>
  sql`exists (select from ${links} where ${links.userId} = ${users.id} and ${where})`

const noWiderScope = (actor: Actor): SQL =>
  roleIs(actor, users.roleId, role => breadthOf(role) <= breadthOf(actor.role))

/** The home facility and every link, standing ones included. */
export function whollyInScope(actor: Actor): SQL {
  const area = areaOf(actor)
  const standsElsewhere = sql`exists (select from ${districtLinks}
    where ${districtLinks.userId} = ${users.id}
      and ${notInArray(districtLinks.district, area ? districtsIn(area) : [])})`
  return sql`(${facilityInScope(actor, users.activeFacilityId)}
    and not ${hasLink(not(facilityInScope(actor, links.facilityId)))} and not ${standsElsewhere})`
}

/** Those based in the scope, and those who also work there. Visiting officials are left out. */
export const staffInView = (actor: Actor): SQL | undefined =>
  or(
    facilityInScope(actor, users.activeFacilityId),
    and(noWiderScope(actor), hasLink(facilityInScope(actor, links.facilityId))),
  )

/** No one may hide a facility from an official who is over them. */
export const mayUnlink = (actor: Actor): SQL<boolean> =>
  sql`(${ne(users.id, actor.id)} and ${noWiderScope(actor)})`

/**
 * Why the actor may not give this account a reset code, or null if she may. Whoever gives a code
 * could use it, so it must open nothing to her that her own account does not.
 */
export function whyNoResetCode(actor: Actor): SQL<string | null> {
  const readsOtherCases = or(
    roleIs(actor, users.roleId, role => seesMore(role, actor.role)),
    and(
      roleIs(actor, users.roleId, role => role.canOversee),
      hasLink(not(facilityInView(actor, links.facilityId))),
    ),
  )
  return sql`case
    when ${ne(users.status, 'active')} then 'This account is not active.'
    when ${roleIs(actor, users.roleId, role => role.canApprove)}
      then 'Only an administrator can reset the password of an approver.'
    when not ${whollyInScope(actor)}
      then 'This person also works outside your scope. Ask a wider approver or an administrator.'
    when ${readsOtherCases}
      then 'This person sees cases that you cannot. Ask a wider approver or an administrator.'
    end`
}
