import { FROM_THE_START, type KnownPatient, type User } from '@mcr/domain'
import { ApiError, ConnectionError } from '../errors'
import { createMutex, oneRunAtATime, succeeds } from '../mutex'
import type { CaseFeed } from './caseFeed'
import type { WorkspaceParts } from './host'
import type { PatientCache } from './patientCache'
import { openReferenceStore, sameAccess, writeUser, type Tagged } from './referenceStore'

export interface Refresher {
  feed: CaseFeed
  /** Asks what changed, in one small call, and downloads only that. Never rejects. */
  refresh(): Promise<void>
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

  async function pullPatients(since: string, began: number): Promise<void> {
    const found: KnownPatient[] = []
    let cursor: string | null = null
    do {
      const page = await server.call((transport, token) =>
        transport.patientChanges(token, since, cursor),
      )
      found.push(...page.items)
      cursor = page.nextCursor
      // A download that began under other links or another scope must not refill the cache.
      if (!cursor)
        await mutex.take('caches', async () => {
          if (began === epoch()) await patients.takeChanges(found, page.syncPoint)
        })
    } while (cursor)
  }

  /** Gives the downloads that are out of date. The user comes first, as the rest depend on her. */
  async function findStale(): Promise<(() => Promise<void>)[]> {
    const began = epoch()
    const points = { cases: await feed.syncPoint(), patients: await patients.syncPoint() }
    const news = await server.call((transport, token) =>
      host.learnTimeFrom(transport.syncState(token, points)),
    )
    if (news.userTag !== userTag) {
      const value = await server.call((transport, token) => transport.me(token))
      await takeUser({ tag: news.userTag, value })
    }
    if (began !== epoch()) return findStale()

    const isNew = (point: string, changed: boolean): boolean => changed || point === FROM_THE_START
    const activeAccount = host.isActiveAccount()
    return [
      activeAccount &&
        reference.isStale(news.referenceTag) &&
        (() => reference.pull(news.referenceTag)),
      isNew(points.cases, news.casesChanged) && (() => feed.pull(news.era)),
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

  const refresh = oneRunAtATime(async () => {
    if (!server.connection.isOnline()) return
    if (!state.getState().reference) state.setState({ refreshing: true })
    const pulls = await findStale().catch(checkAfter)
    if (pulls.length) state.setState({ refreshing: true })
    // Each fails alone: reference data that cannot be fetched must not hide a returned case.
    for (const pull of pulls) if (server.connection.isOnline()) await pull().catch(checkAfter)
    if (state.getState().refreshing) state.setState({ refreshing: false })
  })

  return { feed, refresh, takeUser, loadReference: reference.load }
}
