/** What the package needs from its host. The phone, the browser and the tests each bring their own. */

/** The part of AsyncStorage that is used. Only a single `setItem` is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  multiRemove(keys: readonly string[]): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}

/** A second place for records, apart from `KeyValueStorage`, so that one fault cannot take both. */
export interface SpareStorage {
  keys(): Promise<string[]>
  read(key: string): Promise<string | null>
  write(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

/** The keychain. Names hold letters, digits, `.`, `-` and `_`; values stay under 2 KB. */
export interface SecretStore {
  read(name: string): Promise<string | null>
  write(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

/** AES-GCM under one key. `label` is authenticated, so a value cannot be moved to another name. */
export interface Cipher {
  seal(plain: string, label: string): Promise<string>
  /** Rejects when the value was damaged, or sealed under another key or label. */
  open(sealed: string, label: string): Promise<string>
}

export interface Cryptography {
  newId(): string
  newKey(): Promise<string>
  cipherFor(key: string): Promise<Cipher>
  slowHash(password: string, salt: string): Promise<string>
}

export interface Clock {
  /** The device's wall clock, which may be wrong and may jump. */
  now(): number
  /** Milliseconds that never go back while the app runs. */
  uptime(): number
  /** Gives a function that cancels the call. */
  after(milliseconds: number, call: () => void): () => void
}
