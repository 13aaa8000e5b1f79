import { createHash } from 'node:crypto'
import { cryptography } from '@/services/storage/cryptography'
import { secrets } from '@/services/storage/secrets'
import { secureStore } from './native/modules'

const newCipher = async () => cryptography.cipherFor(await cryptography.newKey())

describe('the cipher', () => {
  it.each(['', 'a', 'Muḓau, Zoë 🩺', 'x'.repeat(100_000)])(
    'opens what it sealed (%#)',
    async text => {
      const cipher = await newCipher()
      expect(await cipher.open(await cipher.seal(text, 'case'), 'case')).toBe(text)
    },
  )

  it('seals the same text differently each time, and shows none of it', async () => {
    const cipher = await newCipher()
    const [first, second] = [await cipher.seal('Mokoena', 'a'), await cipher.seal('Mokoena', 'a')]
    expect(first).not.toBe(second)
    expect(atob(first)).not.toContain('Mokoena')
  })

  it('refuses another key, another label and a changed byte', async () => {
    const cipher = await newCipher()
    const sealed = await cipher.seal('Mokoena, Lerato', 'case.1')
    const changed = sealed.slice(0, 20) + (sealed[20] === 'A' ? 'B' : 'A') + sealed.slice(21)
    await expect((await newCipher()).open(sealed, 'case.1')).rejects.toThrow()
    await expect(cipher.open(sealed, 'case.2')).rejects.toThrow()
    await expect(cipher.open(changed, 'case.1')).rejects.toThrow()
  })
})

it.each(['p', 'pässword 🔑', 'x'.repeat(256)])(
  'hashes salt and password repeated to 32 MiB (%#)',
  async password => {
    const repeated = Buffer.alloc(32 * 1024 * 1024, `salt${password}`)
    expect(await cryptography.slowHash(password, 'salt')).toBe(
      createHash('sha256').update(repeated).digest('base64'),
    )
  },
)

it('keeps secrets on this device only, readable in the background', async () => {
  const storing = jest.spyOn(secureStore, 'setValueWithKeyAsync')
  await secrets.write('mcr.key', 'secret')
  expect(await secrets.read('mcr.key')).toBe('secret')
  expect(storing).toHaveBeenCalledWith('secret', 'mcr.key', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  })
  await secrets.remove('mcr.key')
  expect(await secrets.read('mcr.key')).toBeNull()
})
