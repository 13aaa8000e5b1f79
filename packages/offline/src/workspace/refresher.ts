import { FROM_THE_START, type KnownPatient, type User } from '@mcr/domain'
import { takeCopy } from '../cases/serverCopies'
import { hasLocalWork } from '../cases/storedCase'
import { ConnectionError } from '../errors'
import { RECORDS } from '../store/layout'
import { createMutex, oneRunAtATime, succeeds } from '../mutex'
import { openReferenceStore, sameAccess, writeUser, type Tagged } from './referenceStore'
import type { WorkspaceParts } from './host'
import type { PatientCache } from './patientCache'

export interface Refresher {
  /** Asks what changed, in one small call, and downloads only that. Never rejects. */
  refresh(): Promise<void>
  takeUser(user: Tagged<User>): Promise<void>
  /** Reads the stored reference data, which only the user at work needs. */
  loadReference(): Promise<void>
}

interface RefresherOptions {
  parts: WorkspaceParts
  patients: PatientCache
  userTag: string | null
  onHistoryChange(): Promise<void>
}

const WHOLE = 'whole'

export function createRefresher(options: RefresherOptions): Refresher {
  const { parts, patients, onHistoryChange } = options
  const { vault, state, cases, server, host } = parts
  const mutex = createMutex()
  let { userTag } = options
  const reference = openReferenceStore(parts)

  const epoch = (): number => state.getState().accessEpoch

  /** A download that began under other links or another scope must not refill the caches. */
  const storeUnder = (began: number, store: () => Promise<unknown>): Promise<unknown> =>
    mutex.take('caches', () => (began === epoch() ? store() : Promise.resolve()))

  async function dropCaches(): Promise<void> {
    await vault.remove([RECORDS.casesSyncPoint])
    await Promise.all([cases.history.clear(), patients.clear()])
    await cases.advance(
      cases.open().map(({ id }) => id),
      stored => (stored && hasLocalWork(stored) ? stored : undefined),
    )
    await onHistoryChange()
  }

  const takeUser = (user: Tagged<User>): Promise<void> =>
    mutex.take('caches', async () => {
      const changed = !sameAccess(state.getState().user, user.value)
      // Before the user is stored, so that a crash here leaves the change to be noticed again.
      if (changed) await dropCaches()
      userTag = user.tag
      state.setState({ user: user.value, accessEpoch: epoch() + (changed ? 1 : 0) })
      await succeeds(writeUser(vault, user))
    })

  async function pullCases(since: string, began: number): Promise<void> {
    let cursor: string | null = null
    let allStored = true
    if (since === FROM_THE_START) await cases.history.writeMark(WHOLE)
    do {
      const page = await server.call((transport, token) =>
        transport.caseChanges(token, since, cursor),
      )
      const copies = new Map(page.items.map(copy => [copy.id, copy]))
      await storeUnder(began, async () => {
        const stored = await cases.advance([...copies.keys()], (before, id) => {
          const copy = copies.get(id)
          return copy ? takeCopy(before, copy, host.now()) : before
        })
        allStored &&= stored
        // The point passes only what was stored, or a restart could miss a return.
        if (!page.nextCursor && allStored) await vault.write(RECORDS.casesSyncPoint, page.syncPoint)
      })
      cursor = page.nextCursor
    } while (cursor)
    await onHistoryChange()
  }

  async function pullPatients(since: string, began: number): Promise<void> {
    const found: KnownPatient[] = []
    let cursor: string | null = null
    do {
      const page = await server.call((transport, token) =>
        transport.patientChanges(token, since, cursor),
      )
      found.push(...page.items)
      cursor = page.nextCursor
      if (!cursor) await storeUnder(began, () => patients.takeChanges(found, page.syncPoint))
    } while (cursor)
  }

  /** Gives the downloads that are out of date. The user comes first, as the rest hang on it. */
  async function findStale(): Promise<(() => Promise<void>)[]> {
    const began = epoch()
    const points = {
      cases: (await vault.read<string>(RECORDS.casesSyncPoint)) ?? FROM_THE_START,
      patients: await patients.syncPoint(),
    }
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
      isNew(points.cases, news.casesChanged) && (() => pullCases(points.cases, began)),
      activeAccount &&
        isNew(points.patients, news.patientsChanged) &&
        (() => pullPatients(points.patients, began)),
    ].filter(pull => pull !== false)
  }

  async function checkAfter(error: unknown): Promise<never[]> {
    if (error instanceof ConnectionError) await server.connection.check()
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

  return { refresh, takeUser, loadReference: reference.load }
}
