import {
  dayOf,
  FROM_THE_START,
  PATIENT_RESULTS,
  patientKeysOf,
  patientSchema,
  patientScore,
  readPatientQuery,
  type CaseForm,
  type KnownPatient,
  type PatientKeys,
} from '@mcr/domain'
import { readForm } from '../cases/forms'
import type { StoredCase } from '../cases/storedCase'
import { CACHES } from '../store/layout'
import { openShelf } from '../store/shelf'
import { instantOf, latestFirst } from '../time'
import type { WorkspaceParts } from './host'

export interface PatientCache {
  load(): Promise<void>
  search(typed: string): KnownPatient[]
  remember(patients: KnownPatient[]): Promise<void>
  rememberFrom(cases: StoredCase[]): Promise<void>
  syncPoint(): Promise<string>
  takeChanges(patients: KnownPatient[], syncPoint: string): Promise<void>
  clear(): Promise<void>
}

interface MetPatient {
  id: string
  patient: KnownPatient
  metAt: string
}

interface Searchable {
  patient: KnownPatient
  keys: PatientKeys
}

/** Works out a value once for each object, for as long as that object lives. */
function onceEach<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>()
  return key => {
    if (!known.has(key)) known.set(key, compute(key))
    return known.get(key) as Value
  }
}

const searchable = onceEach((patient: KnownPatient) => ({ patient, keys: patientKeysOf(patient) }))

/** A draft that has not passed the Patient step would only find its own half-typed name. */
const hasPatient = ({ status, step }: StoredCase): boolean =>
  status !== 'draft' || step === 'clinical' || step === 'review'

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

export function openPatientCache({ vault, cases, host }: WorkspaceParts): PatientCache {
  const shelf = openShelf<MetPatient>({ vault, name: CACHES.patients, recency: met => met.metAt })
  /** Outlives the stored point, so that full storage does not repeat the download every minute. */
  let point: string | undefined
  let index: Searchable[] | null = null

  const patientIn = onceEach((form: CaseForm) => readForm(form, host.now()).fields.patient)

  const patientsOf = onceEach((stored: StoredCase): KnownPatient[] => {
    const { data } = patientSchema.safeParse(patientIn(stored.form))
    const updatedAt = stored.submittedAt ?? stored.createdAt
    return data ? [{ ...data, facilityId: stored.form.facilityId, updatedAt }] : []
  })

  const indexed = (): Searchable[] =>
    (index ??= shelf
      .loaded()
      .map(({ patient }) => searchable(patient))
      .sort((a, b) => latestFirst(a.patient.updatedAt, b.patient.updatedAt)))

  async function put(patients: KnownPatient[]): Promise<boolean> {
    const metAt = instantOf(host.now())
    const known = await Promise.all(patients.map(({ id }) => shelf.find(id)))
    const news = patients.filter(
      (patient, at) => JSON.stringify(patient) !== JSON.stringify(known[at]?.patient),
    )
    const kept = await shelf.put(news.map(patient => ({ id: patient.id, patient, metAt })))
    index = null
    return kept
  }

  const remember = async (patients: KnownPatient[]): Promise<void> => void (await put(patients))

  return {
    remember,
    rememberFrom: settled => remember(settled.flatMap(patientsOf)),

    async load() {
      await shelf.loadAll()
      index = null
      indexed()
    },

    search(typed) {
      const blank = !typed.trim()
      const readings = readPatientQuery(typed, dayOf(host.now()))
      const unsent = cases.open().filter(hasPatient).reverse().flatMap(patientsOf).map(searchable)
      return bestOf([...unsent, ...indexed()], keys => (blank ? 1 : patientScore(readings, keys)))
    },

    syncPoint: async () => (point ??= (await shelf.readMark()) ?? FROM_THE_START),

    async takeChanges(patients, syncPoint) {
      const unbroken = point === FROM_THE_START || (await shelf.readMark()) !== undefined
      if ((await put(patients)) && unbroken) await shelf.writeMark(syncPoint)
      point = syncPoint
    },

    async clear() {
      await shelf.clear()
      point = undefined
      index = null
    },
  }
}
