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
import { matchesInView, type Matches } from './matches'
import { findNearSurnames } from './nearSurnames'
import { anyOf } from './terms'
import { broadestQuery, tiersOf } from './tiers'

/** The best, newest first among equals, each once. */
const bestOf = (candidates: KnownPatient[], readings: PatientQuery[]): KnownPatient[] =>
  candidates
    .map(patient => ({ patient, score: patientScore(readings, patientKeysOf(patient)) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.patient.updatedAt.localeCompare(a.patient.updatedAt))
    .map(({ patient }) => patient)
    .filter(({ id }, place, ranked) => ranked.findIndex(other => other.id === id) === place)
    .slice(0, PATIENT_RESULTS)

/** Enough of those who match `query` to hold the best. Each of them is in one of `tiers`. */
async function candidatesOf(
  matches: Matches,
  tiers: string[],
  query = anyOf(tiers),
): Promise<KnownPatient[]> {
  const found = await matches.ifFew(query, tiers)
  if (Array.isArray(found)) return found
  const { firstTier, lastTier } = found
  const readBetter = async (): Promise<KnownPatient[]> =>
    lastTier ? candidatesOf(matches, tiers.slice(0, lastTier)) : []
  const readLast = (): Promise<KnownPatient[]> => matches.newest(tiers[lastTier] ?? query)
  // With no one better in the sample, the last tier is all but sure to be needed.
  if (firstTier === lastTier) return (await Promise.all([readBetter(), readLast()])).flat()
  const better = await readBetter()
  const fillsPage = new Set(better.map(({ id }) => id)).size >= PATIENT_RESULTS
  return fillsPage ? better : [...better, ...(await readLast())]
}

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
  const broadest = broadestQuery(readings, near)
  // Every match reaches the last tier.
  const tiers = [...tiersOf(readings, near).slice(0, -1), broadest]
  return bestOf(await candidatesOf(matches, tiers, broadest), readings)
}
