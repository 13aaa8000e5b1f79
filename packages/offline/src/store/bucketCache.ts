import { latestFirst } from '../time'
import { createMutex, oneRunAtATime, succeeds } from '../mutex'
import type { Vault } from './vault'

const BUCKETS = 128
const ITEMS_PER_BUCKET = 64

/**
 * A bounded cache, spread over buckets by id, so that finding or storing one item costs the same
 * however many there are. What storage cannot take stays in memory.
 */
export interface BucketCache<Item> {
  find(id: string): Promise<Item | undefined>
  loadAll(): Promise<void>
  /** The items read or put so far. */
  loaded(): Item[]
  /** False when an item was dropped for room, or could not be stored. */
  put(items: Item[]): Promise<boolean>
  /** False when the change could not be stored. */
  remove(ids: string[]): Promise<boolean>
  /** A note about the whole cache. It is removed as soon as the cache loses an item. */
  readMark(): Promise<string | undefined>
  writeMark(mark: string): Promise<void>
  clear(): Promise<void>
}

export interface BucketCacheOptions<Item> {
  vault: Vault
  name: string
  /** A full bucket drops the item for which this instant is earliest. */
  recency(item: Item): string
  /** Called as each bucket is read or saved, for work that is too long to do for all at once. */
  prepare?(item: Item): unknown
}

interface Bucket<Item> {
  items: Map<string, Item>
  ready: Promise<unknown>
  /** False for a stored bucket only when it could not be read. */
  everFilled: boolean
  save(): Promise<boolean>
}

export function openBucketCache<Item extends { id: string }>(
  options: BucketCacheOptions<Item>,
): BucketCache<Item> {
  const { vault, name, recency, prepare } = options
  const buckets = new Map<string, Bucket<Item>>()
  // One bucket at a time: compressing them all in one go would freeze a slow phone for seconds.
  const mutex = createMutex()

  const bucketNameOf = (id: string): string => `${name}.${parseInt(id.slice(-2), 16) % BUCKETS}`

  async function save(bucketName: string, items: Map<string, Item>): Promise<boolean> {
    const newestFirst = [...items.values()].sort((a, b) => latestFirst(recency(a), recency(b)))
    const dropped = newestFirst.splice(ITEMS_PER_BUCKET)
    for (const { id } of dropped) items.delete(id)
    if (prepare) items.forEach(item => prepare(item))
    if (!items.size) return succeeds(vault.remove([bucketName]))
    if (dropped.length) await succeeds(vault.remove([name]))
    if (await succeeds(vault.write(bucketName, newestFirst))) return !dropped.length
    // A missing bucket is better than one that is out of date.
    await succeeds(vault.remove([name, bucketName]))
    return false
  }

  function bucketAt(bucketName: string): Bucket<Item> {
    const known = buckets.get(bucketName)
    if (known) return known
    const items = new Map<string, Item>()
    const reading = mutex.take('reading', async () => {
      for (const item of (await vault.read<Item[]>(bucketName)) ?? []) items.set(item.id, item)
      if (prepare) items.forEach(item => prepare(item))
      bucket.everFilled = items.size > 0
    })
    const bucket = {
      items,
      everFilled: false,
      ready: succeeds(reading),
      save: oneRunAtATime(() => mutex.take('saving', () => save(bucketName, items))),
    }
    buckets.set(bucketName, bucket)
    return bucket
  }

  return {
    async find(id) {
      const { items, ready } = bucketAt(bucketNameOf(id))
      await ready
      return items.get(id)
    },

    async loadAll() {
      for (const bucketName of await vault.names(`${name}.`)) {
        const bucket = bucketAt(bucketName)
        await bucket.ready
        if (!bucket.everFilled) await succeeds(vault.remove([name]))
      }
    },

    loaded: () => [...buckets.values()].flatMap(({ items }) => [...items.values()]),

    async put(items) {
      const saving = items.map(async item => {
        const bucket = bucketAt(bucketNameOf(item.id))
        await bucket.ready
        bucket.items.set(item.id, item)
        bucket.everFilled = true
        return bucket.save()
      })
      return (await Promise.all(saving)).every(Boolean)
    },

    async remove(ids) {
      const saving = ids.map(async id => {
        const bucket = bucketAt(bucketNameOf(id))
        await bucket.ready
        return !bucket.items.delete(id) || bucket.save()
      })
      return (await Promise.all(saving)).every(Boolean)
    },

    readMark: () => vault.read<string>(name),

    async writeMark(mark) {
      await succeeds(vault.write(name, mark))
    },

    async clear() {
      await vault.remove([name])
      // Saving the emptied buckets puts them behind any write that is still under way.
      const emptying = [...buckets.values()].map(async bucket => {
        await bucket.ready
        bucket.items.clear()
        await bucket.save()
      })
      await Promise.all(emptying)
      await vault.remove(await vault.names(name))
      buckets.clear()
    },
  }
}
