import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto'
import type { Cryptography } from '../src'

/**
 * Real AES-GCM, laid out as the app lays it out. It never leaves the main thread, so a test can tell
 * when a phone is idle.
 */
export const aesCryptography = (newId: () => string = randomUUID): Cryptography => ({
  newId,
  newKey: async () => randomBytes(32).toString('base64'),
  slowHash: async (password, salt) =>
    createHash('sha256')
      .update(salt + password)
      .digest('hex'),
  async cipherFor(key) {
    const secret = Buffer.from(key, 'base64')
    return {
      async seal(plain, label) {
        const nonce = randomBytes(12)
        const cipher = createCipheriv('aes-256-gcm', secret, nonce).setAAD(Buffer.from(label))
        const body = Buffer.concat([cipher.update(plain, 'utf8'), cipher.final()])
        return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64')
      },
      async open(sealed, label) {
        const bytes = Buffer.from(sealed, 'base64')
        const cipher = createDecipheriv('aes-256-gcm', secret, bytes.subarray(0, 12))
        cipher.setAAD(Buffer.from(label)).setAuthTag(bytes.subarray(-16))
        return Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]).toString()
      },
    }
  },
})
