import { StorageError } from '../errors'
import type { Cipher, KeyValueStorage } from '../ports'
import { createMutex, succeeds, type Mutex } from '../mutex'
import { decodeRecord, encodeRecord } from './format'
import { CACHES, isCache, keyOf, nameIn, RECORDS, slotIn } from './layout'

/** One account's encrypted records. Each write is atomic. */
export interface Vault {
  cipher: Cipher
  /** Undefined for a record that is missing or unreadable. */
  read<Value>(name: string): Promise<Value | undefined>
  readAll<Value>(prefix: string): Promise<Map<string, Value>>
  names(prefix: string): Promise<string[]>
  /** When storage is full, it makes room by evicting caches, other accounts' too. */
  write(name: string, value: unknown): Promise<void>
  remove(names: string[]): Promise<void>
  /** For a value that spans several records: work under one name takes turns. */
  exclusively: Mutex['take']
  countUnreadable(): Promise<number>
  /** Waits for the writes under way. Later ones are refused. */
  close(): Promise<void>
}

export interface VaultOptions {
  storage: KeyValueStorage
  slot: string
  cipher: Cipher
  newId(): string
}

/** Opening this many records is one task, short enough for a slow phone. */
const READ_TOGETHER = 100
const FACILITY_LISTS = [CACHES.facilities, CACHES.links]

/** A cache pushes out only other accounts' lists of facilities. Anything else pushes out any cache. */
async function setMakingRoom(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  const forCache = isCache(nameIn(key))
  for (const cache of forCache ? FACILITY_LISTS : Object.values(CACHES)) {
    if (await succeeds(storage.setItem(key, value))) return
    const evicted = (await storage.getAllKeys()).filter(
      other => nameIn(other).startsWith(cache) && !(forCache && slotIn(other) === slotIn(key)),
    )
    // Sorted, so that a cache's own key, which vouches for its parts, goes before them.
    if (evicted.length) await storage.multiRemove(evicted.sort())
  }
  await storage.setItem(key, value)
}

export function openVault({ storage, slot, cipher, newId }: VaultOptions): Vault {
  const mutex = createMutex()
  /** What could not be read, as it was found. */
  const unreadable = new Map<string, string>()
  let closed = false

  async function unseal<Value>(name: string, sealed: string | null): Promise<Value | undefined> {
    if (sealed === null) return undefined
    try {
      return decodeRecord(name, await cipher.open(sealed, name)) as Value
    } catch {
      if (!isCache(name)) unreadable.set(name, sealed)
      return undefined
    }
  }

  /** A record that cannot be read today may yet be recovered, so nothing is written over it. */
  async function setAside(name: string): Promise<void> {
    const found = unreadable.get(name)
    if (!found) return
    await setMakingRoom(storage, keyOf(slot, `${RECORDS.damaged}${name}.${newId()}`), found)
    unreadable.delete(name)
  }

  const alter = (name: string, work: () => Promise<void>): Promise<void> =>
    closed
      ? Promise.reject(new StorageError('Sign in again, then try once more.'))
      : mutex.take(name, work).catch(() => Promise.reject(new StorageError()))

  const names = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter(key => key.startsWith(keyOf(slot, prefix))).map(nameIn)

  return {
    cipher,
    names,
    exclusively: createMutex().take,
    read: async name => unseal(name, await storage.getItem(keyOf(slot, name))),

    async readAll<Value>(prefix: string) {
      const keys = (await names(prefix)).map(name => keyOf(slot, name))
      const found = new Map<string, Value>()
      while (keys.length) {
        const records = await storage.multiGet(keys.splice(0, READ_TOGETHER))
        const reading = records.map(async ([key, sealed]) => {
          const value = await unseal<Value>(nameIn(key), sealed)
          if (value !== undefined) found.set(nameIn(key), value)
        })
        await Promise.all(reading)
      }
      return found
    },

    write: (name, value) =>
      alter(name, async () => {
        const sealed = await cipher.seal(encodeRecord(value), name)
        await setAside(name)
        await setMakingRoom(storage, keyOf(slot, name), sealed)
      }),

    async remove(doomed) {
      const keys = doomed.filter(name => !unreadable.has(name)).map(name => keyOf(slot, name))
      if (keys.length) await alter(doomed[0] ?? '', () => storage.multiRemove(keys))
    },

    countUnreadable: async () => unreadable.size + (await names(RECORDS.damaged)).length,

    async close() {
      closed = true
      await mutex.finished()
    },
  }
}

/** Needs no key, so it also finishes a wipe that was cut short. */
export async function eraseSlot(storage: KeyValueStorage, slot: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => slotIn(key) === slot)
  if (keys.length) await storage.multiRemove(keys)
}
