import type { SpareStorage } from '@mcr/offline'
import { createStore, del, get, keys, set } from 'idb-keyval'

const store = createStore('mcr-spare', 'records')

export const spareStorage: SpareStorage = {
  keys: () => keys<string>(store),
  read: async key => (await get<string>(key, store)) ?? null,
  write: (key, value) => set(key, value, store),
  remove: key => del(key, store),
}
