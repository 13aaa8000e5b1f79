import { and, eq, inArray, or, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { districtLinks, facilities, links } from '../db/schema'
import { areasCovering } from './areas'

/** Facilities one by one, and whole districts. A link to a district stands. */
export interface Places {
  facilityIds?: string[]
  districts?: string[]
}

/** For a row of `users`: the areas to which it has a standing link. */
export const STANDING_AREAS = sql`array(select district from ${districtLinks}
  where user_id = users.id)`.mapWith(areasCovering)

/** An import and a new standing link, made at the same moment, would otherwise miss each other. */
const waitForOtherLinkChanges = (tx: Db): Promise<unknown> =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('district_links'))`)

/**
 * Makes `links` agree with the standing links, for one user or for all. Call it in the transaction
 * that adds or moves facilities.
 */
export async function followDistrictLinks(tx: Db, userId?: string): Promise<void> {
  await waitForOtherLinkChanges(tx)
  const ofUser = userId ? sql`user_id = ${userId}` : sql`true`
  const covered = sql`(select user_id, id as facility_id
    from ${districtLinks} join ${facilities} using (district)
    where ${ofUser} and id <> all(except_facility_ids)) as covered`
  const sameLink = sql`(covered.user_id, covered.facility_id) = (links.user_id, links.facility_id)`
  await tx.execute(sql`delete from ${links}
    where ${ofUser} and by_district and not exists (select from ${covered} where ${sameLink})`)
  await tx.execute(sql`insert into ${links} (user_id, facility_id, by_district)
    select user_id, facility_id, true from ${covered}
    where not exists (select from ${links} where ${sameLink})`)
}

/** Gives the number of facilities newly linked. One that is named stays linked wherever it moves. */
export const addLinks = (
  db: Db,
  userId: string,
  { facilityIds = [], districts = [] }: Places,
): Promise<number> =>
  db.transaction(async tx => {
    await waitForOtherLinkChanges(tx)
    const countLinks = (): Promise<number> => tx.$count(links, eq(links.userId, userId))
    const before = await countLinks()
    if (facilityIds.length)
      await tx
        .insert(links)
        .values([...new Set(facilityIds)].map(facilityId => ({ userId, facilityId })))
        .onConflictDoUpdate({
          target: [links.userId, links.facilityId],
          set: { byDistrict: false },
        })
    if (districts.length) {
      await tx
        .insert(districtLinks)
        .values([...new Set(districts)].map(district => ({ userId, district })))
        .onConflictDoUpdate({
          target: [districtLinks.userId, districtLinks.district],
          set: { exceptFacilityIds: [] },
        })
      await followDistrictLinks(tx, userId)
    }
    return (await countLinks()) - before
  })

/** Gives the facilities that were linked. No standing link brings one back. */
export const removeLinks = (
  db: Db,
  userId: string,
  { facilityIds = [], districts = [] }: Places,
): Promise<string[]> =>
  db.transaction(async tx => {
    await waitForOtherLinkChanges(tx)
    const standing = eq(districtLinks.userId, userId)
    await tx.delete(districtLinks).where(and(standing, inArray(districtLinks.district, districts)))
    await tx
      .update(districtLinks)
      .set({ exceptFacilityIds: sql`except_facility_ids || ${`{${facilityIds}}`}::uuid[]` })
      .where(standing)
    const chosen = tx
      .select({ id: facilities.id })
      .from(facilities)
      .where(or(inArray(facilities.id, facilityIds), inArray(facilities.district, districts)))
    const removed = await tx
      .delete(links)
      .where(and(eq(links.userId, userId), inArray(links.facilityId, chosen)))
      .returning({ facilityId: links.facilityId })
    return removed.map(({ facilityId }) => facilityId)
  })
