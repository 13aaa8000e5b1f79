import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto'
import { Platform } from 'react-native'

// expo-crypto's native halves, on Node's crypto. Its own JavaScript runs on top of them.

type Binary = Uint8Array | string
const IV = 12
const TAG = 16

function bytesOf(input: Binary) {
  if (typeof input !== 'string') return Buffer.from(input)
  if (Buffer.from(input, 'base64').toString('base64') !== input) throw new Error('Invalid base64')
  return Buffer.from(input, 'base64')
}

class EncryptionKey {
  constructor(readonly key: Buffer) {}
  static generate = async () => new EncryptionKey(randomBytes(32))
  static import = async (text: string, encoding: 'base64' | 'hex') =>
    new EncryptionKey(Buffer.from(text, encoding))
  encoded = async (encoding: 'base64' | 'hex') => this.key.toString(encoding)
}

class SealedData {
  constructor(readonly content: Buffer) {}
  static fromParts(iv: Binary, ciphertextWithTag: Binary) {
    return new SealedData(Buffer.concat([bytesOf(iv), bytesOf(ciphertextWithTag)]))
  }
  static fromCombined(combined: Binary) {
    if (Platform.OS === 'android' && typeof combined === 'string')
      throw new Error('Cannot convert a string to a Kotlin ByteArray')
    return new SealedData(bytesOf(combined))
  }
  combined = async (format?: 'base64') =>
    format ? this.content.toString(format) : new Uint8Array(this.content)
}

export const nativeAes = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plain: Binary, { key }: EncryptionKey, options: { additionalData?: string }) {
    const iv = randomBytes(IV)
    const cipher = createCipheriv('aes-256-gcm', key, iv)
    cipher.setAAD(bytesOf(options.additionalData ?? ''))
    const ciphertext = Buffer.concat([cipher.update(bytesOf(plain)), cipher.final()])
    return new SealedData(Buffer.concat([iv, ciphertext, cipher.getAuthTag()]))
  },
  async decryptAsync(
    { content }: SealedData,
    { key }: EncryptionKey,
    options: { additionalData?: string },
  ) {
    const cipher = createDecipheriv('aes-256-gcm', key, content.subarray(0, IV))
    cipher.setAAD(bytesOf(options.additionalData ?? '')).setAuthTag(content.subarray(-TAG))
    return new Uint8Array(
      Buffer.concat([cipher.update(content.subarray(IV, -TAG)), cipher.final()]),
    )
  },
}

export const nativeCrypto = {
  randomUUID,
  digest(algorithm: string, output: Uint8Array, data: Uint8Array) {
    output.set(createHash(algorithm.replace('-', '')).update(data).digest())
  },
}
