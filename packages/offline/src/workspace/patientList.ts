import { patientIndex, patientKeysOf, type KnownPatient, type PatientQuery } from '@mcr/domain'
import { latestFirst } from '../time'

type Narrow = (readings: PatientQuery[]) => KnownPatient[]

/** The cached patients, ready to be searched. It is made again whenever they change. */
export interface PatientList {
  newestFirst: KnownPatient[]
  byId: Map<string, KnownPatient>
  /** Those whom a query could fit, newest first. Scoring thousands at each key is too slow. */
  candidates: Narrow
  index: { members: Set<KnownPatient>; narrow: Narrow }
}

// Indexing thousands takes a slow phone too long to repeat for each answer from the server.
const MOST_OUTSIDE_INDEX = 200

const byAge = (first: KnownPatient, second: KnownPatient): number =>
  latestFirst(first.updatedAt, second.updatedAt)

export function listPatients(patients: KnownPatient[], earlier?: PatientList): PatientList {
  const newestFirst = patients.sort(byAge)
  const byId = new Map(newestFirst.map(known => [known.id, known]))
  const added = earlier ? newestFirst.filter(known => !earlier.index.members.has(known)) : []
  if (added.length > MOST_OUTSIDE_INDEX) return listPatients(newestFirst)

  const index = earlier?.index ?? {
    members: new Set(newestFirst),
    narrow: patientIndex(newestFirst, patientKeysOf),
  }
  const candidates: Narrow = readings => {
    const indexed = index.narrow(readings).filter(known => byId.get(known.id) === known)
    return added.length ? added.concat(indexed).sort(byAge) : indexed
  }
  return { newestFirst, byId, candidates, index }
}
