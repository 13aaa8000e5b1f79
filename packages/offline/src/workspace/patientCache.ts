import {
  bestPatients,
  dayOf,
  FROM_THE_START,
  isInOutbox,
  isLikelyDuplicate,
  isSamePatient,
  onceEach,
  onePerPerson,
  PATIENT_RESULTS,
  patientKeysOf,
  patientSchema,
  readPatientQuery,
  reviewForm,
  withFoldersOf,
  type CaseForm,
  type DuplicateProbe,
  type EarlierCases,
  type KnownPatient,
} from '@mcr/domain'
import { openBucketCache } from '../store/bucketCache'
import { CACHES } from '../store/layout'
import { instantOf } from '../time'
import type { LocalCase } from '../types'
import type { WorkspaceParts } from './host'
import { listPatients, type PatientList } from './patientList'

export interface PatientActions {
  /** Reads the patient cache, after which searches answer from memory. */
  loadPatients(): Promise<void>
  /** Best first; blank text gives the most recent patients. Includes those of unsent cases. */
  searchPatients(typed: string, most?: number): KnownPatient[]
  rememberPatients(patients: KnownPatient[]): Promise<void>
  /** For patients whom the server no longer has. */
  forgetPatients(ids: string[]): Promise<void>
  /** The suburbs and villages of a facility's patients, the most used first. */
  localitiesAt(facilityId: string): string[]
  /** What the user's cases, other than the one with this id, say of the probe's patient. */
  earlierCases(id: string, probe: DuplicateProbe): Promise<EarlierCases>
}

export interface PatientCache {
  actions: PatientActions
  rememberFrom(sent: LocalCase[]): Promise<void>
  syncPoint(): Promise<string>
  /** Takes the home facility's feed. `removed` are the patients whom it no longer has. */
  takeChanges(patients: KnownPatient[], syncPoint: string, removed?: string[]): Promise<void>
  clear(): Promise<void>
}

interface MetPatient {
  id: string
  patient: KnownPatient
  metAt: string
}

export function openPatientCache({ vault, cases, host, state }: WorkspaceParts): PatientCache {
  const cache = openBucketCache<MetPatient>({
    vault,
    name: CACHES.patients,
    recency: met => met.metAt,
    prepare: met => patientKeysOf(met.patient),
  })
  /** Outlives the stored point, so that full storage does not repeat the download every minute. */
  let point: string | undefined
  let list: PatientList | undefined
  let listIsStale = false
  let loadedAll = false

  const today = (): string => dayOf(host.now())
  const changing = <Result>(work: Promise<Result>, changes = true): Promise<Result> =>
    work.finally(() => (listIsStale ||= changes))

  function notified(): PatientList {
    if (!list || listIsStale)
      list = listPatients(
        cache.loaded().map(met => met.patient),
        list,
      )
    listIsStale = false
    return list
  }

  const fieldsOf = onceEach(
    (form: CaseForm) => reviewForm(form, { today: today(), conditionById: () => undefined }).fields,
  )

  const patientOf = onceEach((item: LocalCase): KnownPatient[] => {
    const { form, sends, submittedAt, createdAt } = item
    const { patient, diagnosisDate: estimatedOn } = sends.at(-1)?.content ?? fieldsOf(form)
    const { data } = patientSchema.safeParse(patient)
    const updatedAt = submittedAt ?? createdAt
    return data ? [{ ...data, facilityId: form.facilityId, updatedAt, estimatedOn }] : []
  })

  /** Only what was submitted may stand in for a notified patient. A draft adds a new one at most. */
  function speaksForPatient({ status, step, form }: LocalCase): boolean {
    if (isInOutbox(status)) return true
    const isNew = !form.provenance?.origin?.picked && !notified().byId.has(form.patient.id)
    // Before the Clinical step a draft would only find its own half-typed name.
    return isNew && (step === 'clinical' || step === 'review')
  }

  /** Puts the patients of unsent cases first, and in the place of their cached records. */
  function withUnsent(cached: KnownPatient[]): KnownPatient[] {
    const unsent = cases.open().filter(speaksForPatient).reverse().flatMap(patientOf)
    const replaced = new Set(unsent.map(({ id }) => id))
    return unsent.concat(cached.filter(({ id }) => !replaced.has(id)))
  }

  function withCachedFolders(patient: KnownPatient): KnownPatient {
    const cached = notified().byId.get(patient.id)
    return cached && cached !== patient ? withFoldersOf(patient, [cached]) : patient
  }

  async function put(
    patients: KnownPatient[],
    replaces: (met: KnownPatient, cached: KnownPatient) => boolean,
  ): Promise<boolean> {
    const metAt = instantOf(host.now())
    const found = await Promise.all(patients.map(({ id }) => cache.find(id)))
    const news = patients.flatMap((met, place) => {
      const cached = found[place]?.patient
      const patient = cached
        ? withFoldersOf(replaces(met, cached) ? met : cached, [cached, met])
        : met
      const isKnown = cached && JSON.stringify(patient) === JSON.stringify(cached)
      return isKnown ? [] : [{ id: met.id, patient, metAt }]
    })
    return changing(cache.put(news), news.length > 0)
  }

  const remove = (ids: string[]): Promise<boolean> => changing(cache.remove(ids), ids.length > 0)

  const isNoOlder = (met: KnownPatient, cached: KnownPatient): boolean =>
    met.updatedAt >= cached.updatedAt
  // The server's word on a facility's record stands, whatever this phone's clock said.
  const putServed = (patients: KnownPatient[]): Promise<boolean> =>
    put(patients, (met, cached) => met.facilityId === cached.facilityId || isNoOlder(met, cached))

  const actions: PatientActions = {
    async loadPatients() {
      await changing(cache.loadAll(), !loadedAll)
      loadedAll = true
      // Listed now, so that the first key does not wait for it.
      notified()
    },

    rememberPatients: async patients => void (await putServed(patients)),
    forgetPatients: async ids => void (await remove(ids)),

    searchPatients(typed, most = PATIENT_RESULTS) {
      const { candidates, newestFirst } = notified()
      const readings = readPatientQuery(typed, today())
      const found = typed.trim()
        ? bestPatients(withUnsent(candidates(readings)), readings, most)
        : onePerPerson(withUnsent(newestFirst.slice(0, most)).slice(0, most))
      return found.map(withCachedFolders)
    },

    localitiesAt(facilityId) {
      const used = new Map<string, { name: string; count: number }>()
      for (const { locality, facilityId: at } of withUnsent(notified().newestFirst)) {
        if (!locality || at !== facilityId) continue
        const key = locality.toLowerCase()
        const { name, count } = used.get(key) ?? { name: locality, count: 0 }
        used.set(key, { name, count: count + 1 })
      }
      return [...used.values()].sort((a, b) => b.count - a.count).map(({ name }) => name)
    },

    async earlierCases(id, probe) {
      await cases.history.loadAll()
      const earlier: EarlierCases = { items: [] }
      for (const { id: otherId, form, reference } of cases.loaded()) {
        const matters = form.conditionId === probe.conditionId || form.outcome === 'died'
        if (otherId === id || form.withdrawalReason || !matters) continue
        const { patient, diagnosisDate, dateOfDeath } = fieldsOf(form)
        if (diagnosisDate && isLikelyDuplicate(probe, { ...form, patient, diagnosisDate }))
          earlier.items.push({ diagnosisDate, reference })
        if (dateOfDeath && isSamePatient(probe, { ...form, patient }))
          earlier.death = { dateOfDeath, reference }
      }
      return earlier
    },
  }

  return {
    actions,
    rememberFrom: async sent => void (await put(sent.flatMap(patientOf), isNoOlder)),

    syncPoint: async () => (point ??= (await cache.readMark()) ?? FROM_THE_START),

    async takeChanges(patients, syncPoint, removed = []) {
      const unbroken = point === FROM_THE_START || (await cache.readMark()) !== undefined
      const home = state.getState().user.activeFacilityId
      const cached = await Promise.all(removed.map(cache.find))
      const gone = removed.filter((_, place) => cached[place]?.patient.facilityId === home)
      const stored = await Promise.all([putServed(patients), remove(gone)])
      if (stored.every(Boolean) && unbroken) await cache.writeMark(syncPoint)
      point = syncPoint
    },

    async clear() {
      await changing(cache.clear())
      point = undefined
    },
  }
}
