import { createMutex, succeeds } from '../mutex'
import { openBucketCache, type BucketCache } from '../store/bucketCache'
import { CACHES, RECORDS } from '../store/layout'
import type { Vault } from '../store/vault'
import { isOpen, isUnsent, type LocalCase } from './localCase'

/** Gives the case's next state: the same object for no change, or undefined to remove it. */
export type Change = (item: LocalCase | undefined, id: string) => LocalCase | undefined

export interface Changed {
  before: LocalCase | undefined
  after: LocalCase | undefined
}

/** Changes to one case take turns, and each sees the result of the last. */
export interface CaseStore {
  /** Submitted cases. An open case outranks its entry here. */
  history: BucketCache<LocalCase>
  /** In creation order. */
  open(): LocalCase[]
  find(id: string): Promise<LocalCase | undefined>
  /** The open cases and as much of the history as was loaded. */
  loaded(): LocalCase[]
  /** For the user's own work: nothing changes unless it was stored. */
  commit(id: string, change: Change): Promise<void>
  /**
   * For what a later send or refresh would work out again. It takes effect even when storage is
   * full, so that the queue can still drain. False when something was not stored.
   */
  advance(ids: string[], change: Change): Promise<boolean>
  /** Gives a test for whether a case has taken another version since this call. */
  watchVersions(): (id: string) => boolean
  finished(): Promise<unknown>
}

export async function openCaseStore(
  vault: Vault,
  onChange: (changes: Changed[]) => void,
): Promise<CaseStore> {
  const history = openBucketCache<LocalCase>({
    vault,
    name: CACHES.history,
    recency: item => item.submittedAt ?? '',
  })
  const records = await vault.readAll<LocalCase>(RECORDS.openCase)
  const open = new Map([...records.values()].map(item => [item.id, item]))
  const mutex = createMutex()
  const versionTakenAt = new Map<string, number>()
  let versionsTaken = 0
  let inOrder = [...open.values()].sort((first, second) => first.order - second.order)

  const current = async (id: string): Promise<LocalCase | undefined> =>
    open.get(id) ?? history.find(id)

  async function persist(id: string, after: LocalCase | undefined): Promise<void> {
    if (after && isOpen(after)) return vault.write(RECORDS.openCase + id, after)
    // History first: a crash between the two leaves the open record, which settles again.
    await (after ? history.put([after]) : history.remove([id]))
    if (open.has(id)) await vault.remove([RECORDS.openCase + id])
  }

  /** Keeps the order without sorting, since this runs on every autosave. */
  function setOpen(id: string, item: LocalCase | undefined): void {
    const before = open.get(id)
    const next = [...inOrder]
    let place = before ? next.lastIndexOf(before) : next.length
    if (before) next.splice(place, 1)
    if (item) {
      while ((next[place - 1]?.order ?? 0) > item.order) place--
      next.splice(place, 0, item)
      open.set(id, item)
    } else open.delete(id)
    inOrder = next
  }

  const apply = (
    id: string,
    change: Change,
    attempt: (writing: Promise<void>) => Promise<unknown>,
  ): Promise<Changed[]> =>
    mutex.take(id, async () => {
      const before = await current(id)
      const changed = change(before, id)
      const after = changed?.reassigned && !isUnsent(changed) ? undefined : changed
      if (after === before) return []
      await attempt(persist(id, after))
      setOpen(id, after && isOpen(after) ? after : undefined)
      if (after?.version !== before?.version || after?.era !== before?.era)
        versionTakenAt.set(id, ++versionsTaken)
      return [{ before, after }]
    })

  const report = (changes: Changed[]): void => {
    if (changes.length) onChange(changes)
  }

  return {
    history,
    open: () => inOrder,
    find: id => mutex.take(id, () => current(id)),
    loaded: () => [...open.values(), ...history.loaded().filter(({ id }) => !open.has(id))],
    commit: async (id, change) => report(await apply(id, change, writing => writing)),

    async advance(ids, change) {
      let allStored = true
      const attempt = async (writing: Promise<void>): Promise<void> => {
        if (!(await succeeds(writing))) allStored = false
      }
      report((await Promise.all(ids.map(id => apply(id, change, attempt)))).flat())
      return allStored
    },

    watchVersions() {
      const began = versionsTaken
      return id => (versionTakenAt.get(id) ?? 0) > began
    },

    finished: mutex.finished,
  }
}
