import type { CaseFilter, Page } from '@mcr/domain'
import {
  OUT_OF_CONTACT_DAYS,
  type FacilityActivity,
  type FacilityCounts,
} from '@mcr/domain/summary'
import { and, count, sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView } from '../access/rules'
import { facilitiesInContactSince } from '../accounts/contact'
import { casesSeenBy, facilitiesMatching } from '../cases/filter'
import type { Context } from '../context'
import { cases, facilities } from '../db/schema'

const DAY_MS = 24 * 60 * 60_000

/**
 * The facilities in view that the filter's places take in, given the cases of each by its id.
 * A closed one is among them only if it has cases, and is never out of contact.
 */
export async function facilityActivity(
  { db, now }: Context,
  actor: Actor,
  filter: CaseFilter,
  totals: Map<string, number>,
): Promise<FacilityActivity[]> {
  const since = new Date(now().getTime() - OUT_OF_CONTACT_DAYS * DAY_MS)
  const { rows } = await db.execute<{
    id: string
    name: string
    active: boolean
    heard: boolean
  }>(sql`
    select id, name, active, id in (${facilitiesInContactSince(since)}) as heard from ${facilities}
    where ${and(facilityInView(actor, facilities.id), facilitiesMatching(filter))}`)
  return rows
    .filter(({ id, active }) => active || totals.has(id))
    .map(({ id, name, active, heard }) => ({
      name,
      filter: { facilityId: id },
      total: totals.get(id) ?? 0,
      outOfContact: active && !heard,
    }))
}

export const countFacilities = (activity: FacilityActivity[]): FacilityCounts => ({
  total: activity.length,
  notifying: activity.filter(facility => facility.total).length,
  outOfContact: activity.filter(facility => facility.outOfContact).length,
})

/** Those out of contact first, then the busiest. */
export async function listFacilityActivity(
  context: Context,
  actor: Actor,
  filter: CaseFilter,
): Promise<Page<FacilityActivity>> {
  const rows = await context.db
    .select({ id: cases.facilityId, total: count() })
    .from(cases)
    .where(await casesSeenBy(context.db, actor, { ...filter, counted: true }))
    .groupBy(cases.facilityId)
  const totals = new Map(rows.map(({ id, total }) => [id, total]))
  const items = (await facilityActivity(context, actor, filter, totals)).sort(
    (a, b) =>
      Number(b.outOfContact) - Number(a.outOfContact) ||
      b.total - a.total ||
      a.name.localeCompare(b.name),
  )
  return { items, nextCursor: null }
}
