import {
  bestPatients,
  dayOf,
  PATIENT_RESULTS,
  readPatientQuery,
  withFoldersOf,
  type KnownPatient,
  type PatientsFound,
} from '@mcr/domain'
import { and, inArray } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { facilityInView, rowByRow } from '../access/rules'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { patients } from '../db/schema'
import { KNOWN_PATIENT_COLUMNS, knownPatientOf } from './known'
import { matchesInView, ROWS, type Matches } from './matches'
import { findNearSurnames } from './nearSurnames'
import { anyOf } from './terms'
import { broadestQuery, tiersOf } from './tiers'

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
  const fillsPage = new Set(better.map(({ id }) => id)).size > PATIENT_RESULTS
  return fillsPage ? better : [...better, ...(await readLast())]
}

/** A patient's rows at other facilities need not match what was typed, so they are read by id. */
async function withAllFolders(
  db: Db,
  actor: Actor,
  found: KnownPatient[],
): Promise<KnownPatient[]> {
  if (!found.length) return []
  const ids = found.map(({ id }) => id)
  const rows = await db
    .select(KNOWN_PATIENT_COLUMNS)
    .from(patients)
    .where(and(inArray(patients.id, ids), rowByRow(facilityInView(actor, patients.facilityId))))
  const records = rows.map(knownPatientOf)
  return found.map(patient =>
    withFoldersOf(
      patient,
      records.filter(({ id }) => id === patient.id),
    ),
  )
}

/** SQL narrows and the domain ranks, so a phone and the server agree on the same patients. */
export async function searchPatients(
  { db, now }: Context,
  actor: Actor,
  typed: string,
): Promise<PatientsFound> {
  const readings = readPatientQuery(typed, dayOf(now()))
  if (!readings.length) return { items: [], nextCursor: null, more: false }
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
  const candidates = await candidatesOf(matches, tiers, broadest)
  candidates.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
  const best = bestPatients(candidates, readings, PATIENT_RESULTS + 1)
  return {
    items: await withAllFolders(db, actor, best.slice(0, PATIENT_RESULTS)),
    nextCursor: null,
    more: best.length > PATIENT_RESULTS || candidates.length >= ROWS,
  }
}
