import {
  dayOf,
  FROM_THE_START,
  onceEach,
  patientSchema,
  type CaseForm,
  type KnownPatient,
} from '@mcr/domain'
import { readForm } from '../cases/forms'
import type { StoredCase } from '../cases/storedCase'
import { CACHES } from '../store/layout'
import { openBucketCache } from '../store/bucketCache'
import { instantOf } from '../time'
import type { WorkspaceParts } from './host'
import { createPatientFinder } from './patientFinder'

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

/** A draft that has not passed the Patient step would only find its own half-typed name. */
const hasPatient = ({ status, step }: StoredCase): boolean =>
  status !== 'draft' || step === 'clinical' || step === 'review'

export function openPatientCache({ vault, cases, host }: WorkspaceParts): PatientCache {
  const cache = openBucketCache<MetPatient>({
    vault,
    name: CACHES.patients,
    recency: met => met.metAt,
  })
  /** Outlives the stored point, so that full storage does not repeat the download every minute. */
  let point: string | undefined
  let loadedAll = false
  const finder = createPatientFinder(() => cache.loaded().map(({ patient }) => patient))

  const patientIn = onceEach((form: CaseForm) => readForm(form, host.now()).fields.patient)

  const patientsOf = onceEach((stored: StoredCase): KnownPatient[] => {
    const { data } = patientSchema.safeParse(patientIn(stored.form))
    const updatedAt = stored.submittedAt ?? stored.createdAt
    return data ? [{ ...data, facilityId: stored.form.facilityId, updatedAt }] : []
  })

  async function put(patients: KnownPatient[]): Promise<boolean> {
    const metAt = instantOf(host.now())
    const known = await Promise.all(patients.map(({ id }) => cache.find(id)))
    const news = patients.filter(
      (patient, at) => JSON.stringify(patient) !== JSON.stringify(known[at]?.patient),
    )
    finder.take(news)
    return cache.put(news.map(patient => ({ id: patient.id, patient, metAt })))
  }

  const remember = async (patients: KnownPatient[]): Promise<void> => void (await put(patients))

  return {
    remember,
    rememberFrom: settled => remember(settled.flatMap(patientsOf)),

    async load() {
      await cache.loadAll()
      if (!loadedAll) finder.reindex()
      loadedAll = true
    },

    search(typed) {
      const unsent = cases.open().filter(hasPatient).reverse().flatMap(patientsOf)
      return finder.find(typed, dayOf(host.now()), unsent)
    },

    syncPoint: async () => (point ??= (await cache.readMark()) ?? FROM_THE_START),

    async takeChanges(patients, syncPoint) {
      const unbroken = point === FROM_THE_START || (await cache.readMark()) !== undefined
      if ((await put(patients)) && unbroken) await cache.writeMark(syncPoint)
      point = syncPoint
    },

    async clear() {
      await cache.clear()
      point = undefined
      finder.reindex()
    },
  }
}
