import type { SecretStore } from '@mcr/offline'
import { createStore, del, get, set } from 'idb-keyval'

interface SealedSecret {
  /** Not extractable: the browser uses it for this site, and hands its bytes to no script. */
  key: CryptoKey
  iv: Uint8Array<ArrayBuffer>
  sealed: ArrayBuffer
}

const AES = { name: 'AES-GCM', length: 256 }
const IV_BYTES = 12
const store = createStore('mcr-secrets', 'secrets')
let persistence: Promise<boolean> | undefined

export const secrets: SecretStore = {
  async read(name) {
    const secret = await get<SealedSecret>(name, store)
    if (!secret) return null
    const { key, iv, sealed } = secret
    return new TextDecoder().decode(await crypto.subtle.decrypt({ ...AES, iv }, key, sealed))
  },

  async write(name, value) {
    // Otherwise the browser may clear the site's storage, unsent cases included, to make room.
    persistence ??= navigator.storage.persist()
    const key = await crypto.subtle.generateKey(AES, false, ['encrypt', 'decrypt'])
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES))
    const sealed = await crypto.subtle.encrypt({ ...AES, iv }, key, new TextEncoder().encode(value))
    await set(name, { key, iv, sealed } satisfies SealedSecret, store)
  },

  remove: name => del(name, store),
}
