import {
  dayOf,
  PATIENT_RESULTS,
  patientKeysOf,
  patientScore,
  readPatientQuery,
  type KnownPatient,
  type PatientQuery,
} from '@mcr/domain'
import type { Actor } from '../access/actor'
import type { Context } from '../context'
import { matchesInView } from './matches'
import { findNearSurnames } from './nearSurnames'
import { broadestQuery, tiersOf } from './tiers'

/** The best who score at least `least`, newest first among equals, each once. */
const bestOf = (candidates: KnownPatient[], readings: PatientQuery[], least = 1): KnownPatient[] =>
  candidates
    .map(patient => ({ patient, score: patientScore(readings, patientKeysOf(patient)) }))
    .filter(({ score }) => score >= least)
    .sort((a, b) => b.score - a.score || b.patient.updatedAt.localeCompare(a.patient.updatedAt))
    .map(({ patient }) => patient)
    .filter(({ id }, place, ranked) => ranked.findIndex(other => other.id === id) === place)
    .slice(0, PATIENT_RESULTS)

/** SQL narrows and the domain ranks, so a phone and the server agree on the same patients. */
export async function searchPatients(
  { db, now }: Context,
  actor: Actor,
  typed: string,
): Promise<KnownPatient[]> {
  const readings = readPatientQuery(typed, dayOf(now()))
  if (!readings.length) return []
  const [matches, near] = await Promise.all([
    matchesInView(db, actor),
    findNearSurnames(
      db,
      readings.flatMap(reading => reading.words),
    ),
  ])
  const tiers = tiersOf(readings, near)
  const broadest = broadestQuery(readings, near)
  const few = await matches.ifFew(
    broadest,
    tiers.map(({ query }) => query),
  )
  if (few) return bestOf(few, readings)

  const candidates: KnownPatient[] = []
  for (const { query, score } of tiers.slice(0, -1)) {
    candidates.push(...((await matches.ifFew(query)) ?? (await matches.newest(query))))
    const best = bestOf(candidates, readings, score)
    if (best.length === PATIENT_RESULTS) return best
  }
  // Every match reaches the last tier, and they are known to be many.
  return bestOf([...candidates, ...(await matches.newest(broadest))], readings)
}
