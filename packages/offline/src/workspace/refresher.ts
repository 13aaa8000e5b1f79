import { FROM_THE_START, type PatientChanges, type SendAnswer, type User } from '@mcr/domain'
import { shallow } from 'zustand/vanilla/shallow'
import { ApiError, ConnectionError, ShownError } from '../errors'
import { createMutex, ignore, oneRunAtATime, succeeds } from '../mutex'
import type { SyncPoints } from '../transport/transport'
import type { CaseFeed } from './caseFeed'
import type { WorkspaceParts } from './host'
import type { PatientCache } from './patientCache'
import { openReferenceStore, sameAccess, writeUser, type Tagged } from './referenceStore'

type Changes = NonNullable<SendAnswer['changes']>

export interface Refresher {
  feed: CaseFeed
  /** Asks what changed, in one small call, and downloads only that. Never rejects. */
  refresh(): Promise<void>
  /** Undefined while either feed has yet to be read from its start. */
  pointsToSend(): Promise<SyncPoints | undefined>
  /** Takes the changes that came with a receipt, or refreshes if they do not follow on. */
  refreshWith(changes: Changes, since: SyncPoints): Promise<void>
  takeUser(user: Tagged<User>): Promise<void>
  /** Reads the stored reference data, which only the user at work needs. */
  loadReference(): Promise<void>
}

interface RefresherOptions {
  parts: WorkspaceParts
  feed: CaseFeed
  patients: PatientCache
  userTag: string | null
}

export function createRefresher(options: RefresherOptions): Refresher {
  const { parts, feed, patients } = options
  const { vault, state, server, host } = parts
  const mutex = createMutex()
  const reference = openReferenceStore(parts)
  let { userTag } = options

  const epoch = (): number => state.getState().accessEpoch

  const takeUser = (user: Tagged<User>): Promise<void> =>
    mutex.take('caches', async () => {
      const changed = !sameAccess(state.getState().user, user.value)
      // Before the user is stored, so that a crash here leaves the change to be noticed again.
      if (changed) await Promise.all([feed.startOver(), patients.clear()])
      userTag = user.tag
      state.setState({ user: user.value, accessEpoch: epoch() + (changed ? 1 : 0) })
      await succeeds(writeUser(vault, user))
    })

  const syncPoints = async (): Promise<SyncPoints> => ({
    cases: await feed.syncPoint(),
    patients: await patients.syncPoint(),
  })

  /** A download that began under other links or another scope must not refill the cache. */
  const takePatients = (
    { items, syncPoint, removed }: PatientChanges,
    began: number,
  ): Promise<void> =>
    mutex.take('caches', async () => {
      if (began === epoch()) await patients.takeChanges(items, syncPoint, removed)
    })

  async function pullPatients(since: string, began: number): Promise<void> {
    const changes = await server.call((transport, token) => transport.patientChanges(token, since))
    await takePatients(changes, began)
  }

  function showError(refreshError: string | null): void {
    if (refreshError !== state.getState().refreshError) state.setState({ refreshError })
  }

  function noteFailure(error: unknown): never {
    showError(
      error instanceof ShownError ? error.message : 'This phone could not take the changes.',
    )
    throw error
  }

  /** Gives the downloads that are out of date. The user comes first, as the rest depend on her. */
  async function findStale(): Promise<(() => Promise<void>)[]> {
    const began = epoch()
    const points = await syncPoints()
    const news = await server.call((transport, token) =>
      host.learnTimeFrom(transport.syncState(token, points)),
    )
    if (news.userTag !== userTag) {
      const value = await server.call((transport, token) => transport.me(token))
      await takeUser({ tag: news.userTag, value })
    }
    if (began !== epoch()) return findStale()

    const isNew = (point: string, changed: boolean): boolean => changed || point === FROM_THE_START
    if (!isNew(points.cases, news.casesChanged)) showError(null)
    const activeAccount = host.isActiveAccount()
    const pullReference =
      activeAccount &&
      reference.isStale(news.referenceTag) &&
      (() => reference.pull(news.referenceTag))
    const pullCases =
      isNew(points.cases, news.casesChanged) &&
      (() => feed.pull(news.era).then(() => showError(null), noteFailure))
    return [
      // Her cases do not wait for a long list, unless she cannot record any without it.
      ...(state.getState().reference ? [pullCases, pullReference] : [pullReference, pullCases]),
      activeAccount &&
        isNew(points.patients, news.patientsChanged) &&
        (() => pullPatients(points.patients, began)),
    ].filter(pull => pull !== false)
  }

  async function checkAfter(error: unknown): Promise<never[]> {
    const isFault = error instanceof ApiError && error.status >= 500
    if (isFault || error instanceof ConnectionError) await server.connection.check()
    return []
  }

  async function pullStale(): Promise<void> {
    if (!server.connection.isOnline()) return
    if (!state.getState().reference) state.setState({ refreshing: true })
    const pulls = await findStale().catch(noteFailure).catch(checkAfter)
    if (pulls.length) state.setState({ refreshing: true })
    // Each fails alone: reference data that cannot be fetched must not hide a returned case.
    for (const pull of pulls) if (server.connection.isOnline()) await pull().catch(checkAfter)
    if (state.getState().refreshing) state.setState({ refreshing: false })
  }

  const refresh = oneRunAtATime(() => mutex.take('refresh', pullStale))

  async function refreshWith(changes: Changes, since: SyncPoints): Promise<void> {
    const taking = mutex.take('refresh', async () => {
      const began = epoch()
      if (!shallow(await syncPoints(), since)) return false
      await feed.take(changes.cases)
      showError(null)
      await takePatients(changes.patients, began)
      return true
    })
    if (!(await taking.catch(() => false))) await refresh()
  }

  async function pointsToSend(): Promise<SyncPoints | undefined> {
    const points = await syncPoints().catch(ignore)
    return points && !Object.values(points).includes(FROM_THE_START) ? points : undefined
  }

  return { feed, refresh, refreshWith, pointsToSend, takeUser, loadReference: reference.load }
}
