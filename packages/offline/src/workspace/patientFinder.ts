import {
  onceEach,
  PATIENT_RESULTS,
  patientIndex,
  patientKeysOf,
  patientScore,
  readPatientQuery,
  type Day,
  type KnownPatient,
  type PatientKeys,
} from '@mcr/domain'
import { latestFirst } from '../time'

export interface PatientFinder {
  /** The best fits, or for blank text the newest. Among equals, those in `ahead` come first. */
  find(typed: string, today: Day, ahead: KnownPatient[]): KnownPatient[]
  /** Tells it of patients who are new, or whose details are. */
  take(patients: KnownPatient[]): void
  reindex(): void
}

interface Searchable {
  patient: KnownPatient
  keys: PatientKeys
}

// Indexing thousands takes a slow phone too long to repeat for each answer from the server.
const MOST_OUTSIDE_INDEX = 200

const searchable = onceEach((patient: KnownPatient) => ({ patient, keys: patientKeysOf(patient) }))

const newestFirst = (first: Searchable, second: Searchable): number =>
  latestFirst(first.patient.updatedAt, second.patient.updatedAt)

/** Among equals, the earlier candidate wins. A patient who is listed twice is given once. */
function bestOf(candidates: Searchable[], scoreOf: (keys: PatientKeys) => number): KnownPatient[] {
  const best: { patient: KnownPatient; score: number }[] = []
  for (const { patient, keys } of candidates) {
    const score = scoreOf(keys)
    if (score <= (best[PATIENT_RESULTS - 1]?.score ?? 0)) continue
    if (best.some(found => found.patient.id === patient.id)) continue
    best.splice(best.filter(found => found.score >= score).length, 0, { patient, score })
    best.splice(PATIENT_RESULTS)
  }
  return best.map(({ patient }) => patient)
}

function indexOf(patients: KnownPatient[]) {
  const listed = patients.map(searchable).sort(newestFirst)
  return {
    listed,
    narrow: patientIndex(listed, ({ keys }) => keys),
    since: new Map<string, Searchable>(),
  }
}

export function createPatientFinder(allPatients: () => KnownPatient[]): PatientFinder {
  let index: ReturnType<typeof indexOf> | null = null
  return {
    find(typed, today, ahead) {
      const { listed, narrow, since } = (index ??= indexOf(allPatients()))
      const blank = !typed.trim()
      const readings = readPatientQuery(typed, today)
      const indexed = blank ? listed.slice(0, PATIENT_RESULTS + since.size) : narrow(readings)
      const known = since.size
        ? [...since.values(), ...indexed.filter(({ patient }) => !since.has(patient.id))].sort(
            newestFirst,
          )
        : indexed
      return bestOf([...ahead.map(searchable), ...known], keys =>
        blank ? 1 : patientScore(readings, keys),
      )
    },
    take(patients) {
      if (index && index.since.size + patients.length > MOST_OUTSIDE_INDEX) index = null
      for (const patient of patients) index?.since.set(patient.id, searchable(patient))
    },
    reindex: () => void (index = indexOf(allPatients())),
  }
}
