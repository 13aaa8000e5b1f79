import { succeeds } from '../mutex'
import type { KeyValueStorage, SpareStorage } from '../ports'
import { isCache, nameIn, RECORDS } from './layout'

/** The sync point is left out with the history, so that both are fetched again. */
const needsSpare = (key: string): boolean =>
  key.startsWith('mcr.') && !isCache(nameIn(key)) && nameIn(key) !== RECORDS.casesSyncPoint

/**
 * Keeps a second copy of what the server cannot give again, and reads it where the first is gone.
 * AsyncStorage starts afresh, without a word, when it cannot open its database.
 */
export function withSpareCopy(main: KeyValueStorage, spare: SpareStorage): KeyValueStorage {
  const spareOf = (key: string): Promise<string | null> | null =>
    needsSpare(key) ? spare.read(key).catch(() => null) : null

  /** For records from before there was a spare, and those that it had no room for. */
  async function copyMissing(): Promise<void> {
    const copied = new Set(await spare.keys())
    for (const key of await main.getAllKeys()) {
      const value = needsSpare(key) && !copied.has(key) && (await main.getItem(key))
      if (value) await spare.write(key, value)
    }
  }
  let copying: Promise<boolean> | undefined

  return {
    getItem: async key => (await main.getItem(key)) ?? spareOf(key),

    multiGet: async keys =>
      Promise.all(
        (await main.multiGet(keys)).map(
          async ([key, value]) => [key, value ?? (await spareOf(key))] as const,
        ),
      ),

    async getAllKeys() {
      await (copying ??= succeeds(copyMissing()))
      const keys = await main.getAllKeys()
      // With no keys at all the phone would pass for a new one, so then the spare must answer.
      const spareKeys = await (keys.length ? spare.keys().catch(() => []) : spare.keys())
      return [...new Set([...keys, ...spareKeys])]
    },

    async setItem(key, value) {
      await main.setItem(key, value)
      if (needsSpare(key)) await succeeds(spare.write(key, value))
    },

    async multiRemove(keys) {
      // The spare goes first, or a crash between the two could bring back an older copy.
      await Promise.all(keys.filter(needsSpare).map(key => spare.remove(key)))
      await main.multiRemove(keys)
    },
  }
}
