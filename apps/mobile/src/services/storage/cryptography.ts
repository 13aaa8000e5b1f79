import type { Cipher, Cryptography } from '@mcr/offline'
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  randomUUID,
} from 'expo-crypto'

/** A sealed value is the base64 of a 12-byte IV, the ciphertext and the tag. */
const IV_CHARACTERS = 16
/** Half a million SHA-256 blocks, which cost a guesser as much as 260,000 rounds of PBKDF2. */
const STRETCHED_BYTES = 32 * 1024 * 1024

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text)

async function cipherFor(encodedKey: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(encodedKey, 'base64')
  return {
    async seal(plain, label) {
      const sealed = await aesEncryptAsync(utf8(plain), key, { additionalData: utf8(label) })
      return sealed.combined('base64')
    },
    async open(sealed, label) {
      // Android's `fromCombined` takes no base64, whatever its types say. `fromParts` does.
      const parts = AESSealedData.fromParts(
        sealed.slice(0, IV_CHARACTERS),
        sealed.slice(IV_CHARACTERS),
      )
      const plain = await aesDecryptAsync(parts, key, { additionalData: utf8(label) })
      return new TextDecoder().decode(plain)
    },
  }
}

/**
 * OpenPGP's iterated and salted hash (RFC 4880, 3.7.1.3): salt and password, repeated to a fixed
 * length. It is one call to the system's SHA-256. Hermes has no JIT, so PBKDF2 or scrypt in
 * JavaScript would hold a cheap phone for many seconds to do far less work.
 */
async function slowHash(password: string, salt: string): Promise<string> {
  const seed = utf8(salt + password)
  const stretched = new Uint8Array(STRETCHED_BYTES)
  stretched.set(seed)
  for (let filled = seed.length; filled < STRETCHED_BYTES; filled *= 2)
    stretched.set(stretched.subarray(0, Math.min(filled, STRETCHED_BYTES - filled)), filled)
  const hash = await digest(CryptoDigestAlgorithm.SHA256, stretched)
  return btoa(String.fromCharCode(...new Uint8Array(hash)))
}

export const cryptography: Cryptography = {
  newId: randomUUID,
  newKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  cipherFor,
  slowHash,
}
