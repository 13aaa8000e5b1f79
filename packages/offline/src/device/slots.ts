import type { User } from '@mcr/domain'
import { hasLocalWork, type StoredCase } from '../cases/storedCase'
import { ShownError } from '../errors'
import { STORE_FORMAT } from '../store/format'
import { FORMAT_KEY, RECORDS, slotIn } from '../store/layout'
import { eraseSlot, openVault, type Vault } from '../store/vault'
import { succeeds } from '../mutex'
import type { DeviceOptions } from './types'
import type { Keychain } from './keychain'

/** One account's place in storage and in the keychain. */
export interface Slot {
  id: string
  userId: string
  username: string
  key: string
}

export interface FoundSlots {
  slots: Slot[]
  /** True when storage holds records whose key the keychain no longer gives. */
  keyLost: boolean
}

export interface Slots {
  /**
   * The slots of users who are not `known` yet. Also finishes whatever a crash cut short. Rejects,
   * touching nothing, on a newer format.
   */
  find(known: string[]): Promise<FoundSlots>
  create(user: User): Promise<Slot>
  vaultOf(slot: Slot): Promise<Vault>
  countUnsent(slot: Slot): Promise<number>
  wipe(slot: Slot): Promise<void>
}

/** The list of slots must fit one keychain value. */
const MAX_ACCOUNTS = 100
const SLOT_ID_LENGTH = 12

export function createSlots(options: DeviceOptions, keychain: Keychain): Slots {
  const { storage, cryptography, onWipe } = options
  const newId = (): string => cryptography.newId()

  const listed = async (): Promise<string[]> => (await keychain.slots.read()) ?? []

  async function forget(id: string): Promise<void> {
    await keychain.session(id).remove()
    await keychain.owner(id).remove()
    await keychain.slots.write((await listed()).filter(other => other !== id))
  }

  async function erase(id: string, userId: string): Promise<void> {
    await eraseSlot(storage, id)
    await onWipe(userId)
    await forget(id)
  }

  const vaultOf = async ({ id, key }: Slot): Promise<Vault> =>
    openVault({ storage, slot: id, cipher: await cryptography.cipherFor(key), newId })

  async function checkInstallation(holdsRecords: boolean): Promise<void> {
    const format = Number(await storage.getItem(FORMAT_KEY))
    if (format > STORE_FORMAT)
      throw new ShownError(
        'A newer version of this app stored the cases on this phone. Update the app to reach them.',
      )
    // iOS keeps the keychain through an uninstall, and nobody may come back in with it.
    if (!format && !holdsRecords) {
      for (const id of await listed()) await forget(id)
      await Promise.all([keychain.time.remove(), keychain.notice.remove(), keychain.demo.remove()])
    }
    if (format !== STORE_FORMAT) await succeeds(storage.setItem(FORMAT_KEY, String(STORE_FORMAT)))
  }

  /** A keychain that failed for a while leaves one user with two slots. The newer takes all. */
  async function merge(older: Slot, newer: Slot): Promise<void> {
    const [from, to] = await Promise.all([vaultOf(older), vaultOf(newer)])
    const held = await to.readAll<StoredCase>(RECORDS.openCase)
    for (const [name, stored] of await from.readAll<StoredCase>(RECORDS.openCase)) {
      const rival = held.get(name)
      if (rival && hasLocalWork(rival) && JSON.stringify(rival) !== JSON.stringify(stored)) continue
      if (hasLocalWork(stored)) await to.write(name, stored)
      await from.remove([name])
    }
    if ((await from.names(RECORDS.openCase)).length) return
    await eraseSlot(storage, older.id)
    await forget(older.id)
  }

  return {
    vaultOf,

    async find(known) {
      const stored = (await storage.getAllKeys()).flatMap(key => slotIn(key) ?? [])
      await checkInstallation(stored.length > 0)
      const slotByUser = new Map<string, Slot>()
      let keyLost = false
      const newestFirst = new Set([...stored, ...(await listed())].reverse())
      for (const id of newestFirst) {
        const owner = await keychain.owner(id).read()
        if (!owner) keyLost ||= stored.includes(id)
        else if (!owner.key) await succeeds(erase(id, owner.userId))
        else if (!known.includes(owner.userId)) {
          const slot = { ...owner, id, key: owner.key }
          const newer = slotByUser.get(slot.userId)
          if (newer) await succeeds(merge(slot, newer))
          else slotByUser.set(slot.userId, slot)
        }
      }
      return { slots: [...slotByUser.values()], keyLost }
    },

    async create({ id: userId, username }) {
      const others = await listed()
      if (others.length >= MAX_ACCOUNTS)
        throw new ShownError(`This phone holds ${MAX_ACCOUNTS} accounts and can take no more.`)
      const id = newId().slice(-SLOT_ID_LENGTH)
      const owner = { userId, username, key: await cryptography.newKey() }
      await keychain.slots.write([...others, id])
      await keychain.owner(id).write(owner)
      return { ...owner, id }
    },

    async countUnsent(slot) {
      const records = await (await vaultOf(slot)).readAll<StoredCase>(RECORDS.openCase)
      return [...records.values()].filter(hasLocalWork).length
    },

    async wipe({ id, userId, username }) {
      await keychain.owner(id).write({ userId, username, key: null })
      await erase(id, userId)
    },
  }
}
