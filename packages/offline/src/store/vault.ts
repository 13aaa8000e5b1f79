import { StorageError } from '../errors'
import type { Cipher, KeyValueStorage } from '../ports'
import { createMutex, succeeds } from '../mutex'
import { decodeRecord, encodeRecord, type Migration } from './format'
import { CACHES, isCache, keyOf, nameIn, RECORDS, slotIn } from './layout'

/** One account's encrypted records. Each write is atomic. */
export interface Vault {
  cipher: Cipher
  /** Undefined for a record that is missing or unreadable. */
  read<Value>(name: string): Promise<Value | undefined>
  readAll<Value>(prefix: string): Promise<Map<string, Value>>
  names(prefix: string): Promise<string[]>
  /** A record that is not a cache makes room for itself, by evicting every account's caches. */
  write(name: string, value: unknown): Promise<void>
  remove(names: string[]): Promise<void>
  countUnreadable(): Promise<number>
  /** Waits for the writes under way. Later ones are refused. */
  close(): Promise<void>
}

export interface VaultOptions {
  storage: KeyValueStorage
  slot: string
  cipher: Cipher
  migrations: readonly Migration[]
  newId(): string
}

async function setMakingRoom(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  for (const cache of Object.values(CACHES)) {
    if (await succeeds(storage.setItem(key, value))) return
    // Sorted, so that a cache's own key, which vouches for its parts, goes before them.
    const evicted = (await storage.getAllKeys()).filter(at => nameIn(at).startsWith(cache)).sort()
    if (evicted.length) await storage.multiRemove(evicted)
  }
  await storage.setItem(key, value)
}

export function openVault({ storage, slot, cipher, migrations, newId }: VaultOptions): Vault {
  const mutex = createMutex()
  /** What could not be read, as it was found. */
  const unreadable = new Map<string, string>()
  let closed = false

  async function unseal<Value>(name: string, sealed: string | null): Promise<Value | undefined> {
    if (sealed === null) return undefined
    try {
      return decodeRecord(name, await cipher.open(sealed, name), migrations) as Value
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
    read: async name => unseal(name, await storage.getItem(keyOf(slot, name))),

    async readAll<Value>(prefix: string) {
      const keys = (await names(prefix)).map(name => keyOf(slot, name))
      const found = new Map<string, Value>()
      const reading = (keys.length ? await storage.multiGet(keys) : []).map(async ([key, text]) => {
        const value = await unseal<Value>(nameIn(key), text)
        if (value !== undefined) found.set(nameIn(key), value)
      })
      await Promise.all(reading)
      return found
    },

    write: (name, value) =>
      alter(name, async () => {
        const sealed = await cipher.seal(encodeRecord(value, migrations), name)
        await setAside(name)
        if (isCache(name)) await storage.setItem(keyOf(slot, name), sealed)
        else await setMakingRoom(storage, keyOf(slot, name), sealed)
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
