import type { KeyValueStorage, SecretStore, SpareStorage } from '../ports'

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>
  /** In characters. A write past either is refused, as on a full phone. */
  limits: { value: number; total: number }
  used(): number
}

export function memoryStorage(): MemoryStorage {
  const values = new Map<string, string>()
  const limits = { value: Infinity, total: Infinity }
  const used = (): number => [...values.values()].reduce((sum, { length }) => sum + length, 0)
  return {
    values,
    limits,
    used,
    getItem: async key => values.get(key) ?? null,
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
    async setItem(key, value) {
      const growth = value.length - (values.get(key)?.length ?? 0)
      const overflows = limits.total < Infinity && used() + growth > limits.total
      if (overflows || value.length > limits.value) throw new Error('database or disk is full')
      values.set(key, value)
    },
  }
}

export interface MemorySecrets extends SecretStore {
  values: Map<string, string>
}

const LONGEST_SECRET = 2048

export function memorySecrets(): MemorySecrets {
  const values = new Map<string, string>()
  return {
    values,
    read: async name => values.get(name) ?? null,
    remove: async name => void values.delete(name),
    async write(name, value) {
      if (!/^[\w.-]+$/.test(name) || value.length > LONGEST_SECRET)
        throw new Error(`A keychain would refuse ${name}`)
      values.set(name, value)
    },
  }
}

export function memorySpare(): SpareStorage {
  const values = new Map<string, string>()
  return {
    keys: async () => [...values.keys()],
    read: async key => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async key => void values.delete(key),
  }
}

export const randomId = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  )
