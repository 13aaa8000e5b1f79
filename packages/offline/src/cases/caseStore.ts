import { CACHES, RECORDS } from '../store/layout'
import { openBucketCache, type BucketCache } from '../store/bucketCache'
import type { Vault } from '../store/vault'
import { createMutex, succeeds } from '../mutex'
import { inCreationOrder, isOpen, type StoredCase } from './storedCase'

/** Gives the case's next state: the same object for no change, or undefined to remove it. */
export type Change = (stored: StoredCase | undefined, id: string) => StoredCase | undefined

export interface Changed {
  before: StoredCase | undefined
  after: StoredCase | undefined
}

/** Changes to one case take turns, and each sees the result of the last. */
export interface CaseStore {
  /** Submitted cases. An open case outranks its entry here. */
  history: BucketCache<StoredCase>
  /** In creation order. */
  open(): StoredCase[]
  find(id: string): Promise<StoredCase | undefined>
  /** The open cases and as much of the history as was loaded. */
  loaded(): StoredCase[]
  /** For the user's own work: nothing changes unless it was stored. */
  commit(id: string, change: Change): Promise<void>
  /**
   * For what a later send or refresh would work out again. It takes effect even when storage is
   * full, so that the queue can still drain. False when something was not stored.
   */
  advance(ids: string[], change: Change): Promise<boolean>
  finished(): Promise<unknown>
}

export async function openCaseStore(
  vault: Vault,
  onChange: (changes: Changed[]) => void,
): Promise<CaseStore> {
  const history = openBucketCache<StoredCase>({
    vault,
    name: CACHES.history,
    recency: stored => stored.submittedAt ?? '',
  })
  const records = await vault.readAll<StoredCase>(RECORDS.openCase)
  const open = new Map([...records.values()].map(stored => [stored.id, stored]))
  const mutex = createMutex()
  let inOrder = [...open.values()].sort(inCreationOrder)

  const current = async (id: string): Promise<StoredCase | undefined> =>
    open.get(id) ?? history.find(id)

  async function persist(id: string, after: StoredCase | undefined): Promise<void> {
    if (after && isOpen(after)) return vault.write(RECORDS.openCase + id, after)
    // History first: a crash between the two leaves the open record, which settles again.
    if (after) await history.put([after])
    if (open.has(id)) await vault.remove([RECORDS.openCase + id])
  }

  /** Keeps the order without sorting, since this runs on every autosave. */
  function hold(id: string, stored: StoredCase | undefined): void {
    const before = open.get(id)
    const next = [...inOrder]
    let place = before ? next.lastIndexOf(before) : next.length
    if (before) next.splice(place, 1)
    if (stored) {
      while ((next[place - 1]?.order ?? 0) > stored.order) place--
      next.splice(place, 0, stored)
      open.set(id, stored)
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
      const after = change(before, id)
      if (after === before) return []
      await attempt(persist(id, after))
      hold(id, after && isOpen(after) ? after : undefined)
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

    finished: mutex.finished,
  }
}
