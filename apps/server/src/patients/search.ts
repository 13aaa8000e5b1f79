import {
  dayOf,
  PATIENT_RESULTS,
  patientKeysOf,
  patientScore,
  readPatientQuery,
  type KnownPatient,
} from '@mcr/domain'
import { and, desc, sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView } from '../access/rules'
import type { Context } from '../context'
import { patients } from '../db/schema'
import { KNOWN_PATIENT_COLUMNS, knownPatientOf } from './known'
import { findNearSurnames } from './nearSurnames'
import { allOf, anyOf, waysToMatch } from './terms'

export async function searchPatients(
  { db, now }: Context,
  actor: Actor,
  typed: string,
): Promise<KnownPatient[]> {
  const readings = readPatientQuery(typed, dayOf(now()))
  if (!readings.length) return []
  const near = await findNearSurnames(
    db,
    readings.flatMap(reading => reading.words),
  )
  const query = anyOf(readings.map(reading => allOf(waysToMatch(reading, near).map(anyOf))))
  const rows = await db
    .select(KNOWN_PATIENT_COLUMNS)
    .from(patients)
    .where(
      and(sql`${patients.terms} @@ ${query}::tsquery`, facilityInView(actor, patients.facilityId)),
    )
    .orderBy(desc(patients.updatedAt))
    .limit(500)
  return rows
    .map(row => ({ row, score: patientScore(readings, patientKeysOf(row.details)) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, PATIENT_RESULTS)
    .map(({ row }) => knownPatientOf(row))
}
