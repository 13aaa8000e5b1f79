import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { cases, facilities, links } from '../db/schema'
import type { Actor } from './actor'

/** Who may see what, as conditions for a query. No other module decides this. */

export const linkedTo = (userId: string | SQLWrapper, facilityId: SQLWrapper): SQL =>
  sql`exists (select from ${links} as own_link
    where own_link.user_id = ${userId} and own_link.facility_id = ${facilityId})`

/** Makes a condition a last check on each row, and never the way in which rows are found. */
export const rowByRow = (condition: SQL): SQL => sql`(select ${condition})`

/** The area of a role's scope is the home facility's own district or province, or the country. */
function inArea({ role, home }: Actor, facilityId: SQLWrapper): SQL {
  if (role.scope === 'facility' || role.scope === 'national') return sql`true`
  // `is true` keeps this from being planned as a join, as if it cut down the links once more.
  return sql`exists (select from ${facilities} as area
    where area.id = ${facilityId} and area.${sql.identifier(role.scope)} = ${home[role.scope]}) is true`
}

/** The facilities whose patients the actor may search. */
export const facilityInView = (actor: Actor, facilityId: SQLWrapper): SQL =>
  sql`(${linkedTo(actor.id, facilityId)} and ${inArea(actor, facilityId)})`

/** The same facilities, as a query. */
export const facilitiesInView = (actor: Actor): SQL =>
  sql`select ${links.facilityId} from ${links}
    where ${links.userId} = ${actor.id} and ${inArea(actor, links.facilityId)}`

/** The facilities whose requests an approver may decide. An official needs no link for this. */
export const facilityInScope = (actor: Actor, facilityId: SQLWrapper): SQL =>
  actor.role.scope === 'facility' ? linkedTo(actor.id, facilityId) : inArea(actor, facilityId)

/** A case is its reporter's, until it is reassigned. */
export const ownCase = (actor: Actor): SQL => eq(cases.assigneeId, actor.id)

/**
 * The cases that the actor answers for, and that her figures count: everyone's at the facilities
 * in view. Her own case in another district is not among them. `fewInView`, from
 * `fewFacilitiesInView`, makes them quicker to find.
 */
export function caseOverseen(actor: Actor, fewInView?: string | null): SQL {
  if (!actor.role.canOversee) return sql`false`
  return fewInView
    ? sql`${cases.facilityId} = any(${fewInView}::uuid[])`
    : facilityInView(actor, cases.facilityId)
}

/** The cases that the actor oversees, and her own at any linked facility. */
export function caseInView(actor: Actor, fewInView?: string | null): SQL | undefined {
  const own = ownCase(actor)
  const linked = linkedTo(actor.id, cases.facilityId)
  const ownAndLinked = and(own, rowByRow(linked))
  if (!actor.role.canOversee) return ownAndLinked
  return fewInView
    ? or(caseOverseen(actor, fewInView), ownAndLinked)
    : and(linked, or(own, inArea(actor, cases.facilityId)))
}
