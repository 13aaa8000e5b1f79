import type { PatientChanges } from '@mcr/domain'
import { and, desc, eq, gte, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView } from '../access/rules'
import type { Context } from '../context'
import { patients } from '../db/schema'
import { changedBetween, syncPointNow } from '../sync/syncPoint'
import { KNOWN_PATIENT_COLUMNS, knownPatientOf } from './known'

const RECENT_MS = 90 * 24 * 60 * 60_000
const MOST_RECENT_PATIENTS = 1000

export const isRecentAtHome = (actor: Actor, now: Date): SQL | undefined =>
  and(
    eq(patients.facilityId, actor.home.id),
    facilityInView(actor, patients.facilityId),
    gte(patients.updatedAt, new Date(now.getTime() - RECENT_MS)),
  )

export async function recentPatients(
  { db, now }: Context,
  actor: Actor,
  since: string,
): Promise<PatientChanges> {
  const syncPoint = await syncPointNow(db, actor)
  const rows = await db
    .select({ ...KNOWN_PATIENT_COLUMNS, id: patients.id, removed: patients.removed })
    .from(patients)
    .where(and(isRecentAtHome(actor, now()), changedBetween(patients.changedIn, since, syncPoint)))
    .orderBy(desc(patients.updatedAt))
    .limit(MOST_RECENT_PATIENTS)
  const removed = rows.filter(row => row.removed).map(({ id }) => id)
  return {
    items: rows.filter(row => !row.removed).map(knownPatientOf),
    nextCursor: null,
    syncPoint,
    ...(removed.length > 0 && { removed }),
  }
}
