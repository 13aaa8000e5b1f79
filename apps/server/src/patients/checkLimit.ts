import { identityKeys, isSamePatient, type DuplicateProbe, type PatientAt } from '@mcr/domain'
import { and, eq, inArray, lte, ne, or, sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { linkedTo, rowByRow } from '../access/rules'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { duplicateChecks, patients } from '../db/schema'
import { digest } from '../digest'
import { problems } from '../http/problems'
import { matching } from './matches'
import { queryForPatient } from './terms'

const MOST_CONDITIONS = 3
const DAY_MS = 24 * 60 * 60_000

/** Every way to name the patient, so that asking by folder and then by ID gains no more tries. */
async function keysFor(db: Db, actor: Actor, probe: PatientAt): Promise<string[]> {
  const query = queryForPatient(probe.patient)
  const mayBePatient = or(
    probe.patient.id ? eq(patients.id, probe.patient.id) : undefined,
    query ? matching(query) : undefined,
  )
  const records = await db
    .select({ facilityId: patients.facilityId, patient: patients.details })
    .from(patients)
    .where(and(mayBePatient ?? sql`false`, rowByRow(linkedTo(actor.id, patients.facilityId))))
  const keys = [probe, ...records.filter(record => isSamePatient(probe, record))].flatMap(at => [
    at.patient.id,
    ...identityKeys(at),
  ])
  return [...new Set(keys)].filter(Boolean).map(digest)
}

/**
 * Counts a check for duplicates, or refuses it. Its answer tells whether a colleague notified that
 * condition, so asking about each condition in turn would give away the patient's diagnosis.
 */
export async function countCheck(
  { db, now }: Context,
  actor: Actor,
  probe: DuplicateProbe,
): Promise<void> {
  const keys = await keysFor(db, actor, probe)
  if (!keys.length) return
  const { conditionId } = probe
  const at = now()
  const byActor = eq(duplicateChecks.userId, actor.id)

  await db.transaction(async transaction => {
    // Checks that arrive together must not each find room.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`duplicate checks ${actor.id}`}, 0))`,
    )
    await transaction
      .delete(duplicateChecks)
      .where(and(byActor, lte(duplicateChecks.at, new Date(at.getTime() - DAY_MS))))
    const others = await transaction
      .select()
      .from(duplicateChecks)
      .where(
        and(
          byActor,
          inArray(duplicateChecks.patientKey, keys),
          ne(duplicateChecks.conditionId, conditionId),
        ),
      )
    if (new Set(others.map(check => check.conditionId)).size >= MOST_CONDITIONS) {
      const firstAt = Math.min(...others.map(check => check.at.getTime()))
      throw problems.tryLater(
        `One patient can be checked for ${MOST_CONDITIONS} conditions in a day.`,
        Math.ceil((firstAt + DAY_MS - at.getTime()) / 1000),
      )
    }
    await transaction
      .insert(duplicateChecks)
      .values(keys.map(patientKey => ({ userId: actor.id, patientKey, conditionId, at })))
      .onConflictDoNothing()
  })
}
