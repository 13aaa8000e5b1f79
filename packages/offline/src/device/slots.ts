import type { User } from '@mcr/domain'
import { isUnsent, type LocalCase } from '../cases/localCase'
import { ShownError } from '../errors'
import { STORE_FORMAT } from '../store/format'
import { FORMAT_KEY, keyOf, RECORDS, slotIn } from '../store/layout'
import { eraseSlot, openVault, type Vault } from '../store/vault'
import { succeeds } from '../mutex'
import type { DeviceOptions } from './types'
import type { Keychain } from './keychain'
import type { Session } from './session'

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
  /** Rejects unless the new key is kept for good, so that no record is written under a lost one. */
  create(user: User): Promise<Slot>
  vaultOf(slot: Slot): Promise<Vault>
  sessionOf(slot: Slot): Promise<Session | null>
  startSession(slot: Slot, session: Session): Promise<void>
  /** Rejects when the session may come back after a restart. */
  endSession(slot: Slot): Promise<void>
  unsentCases(slot: Slot): Promise<LocalCase[]>
  /** Takes the key from the keychain. If the app dies after this, its next start does the rest. */
  beginWipe(slot: Slot): Promise<void>
  finishWipe(slot: Slot): Promise<void>
}

/** The list of slots must fit one keychain value. */
const MAX_ACCOUNTS = 100
const SLOT_ID_LENGTH = 12
const KEY_NOT_KEPT =
  'This phone could not store the key that protects your cases. Free some space, then sign in again.'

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
    // iOS keeps the keychain through an uninstall.
    const { time, wipes, demo, helpPhone } = keychain
    if (!format && !holdsRecords)
      for (const secret of [time, wipes, demo, helpPhone]) await succeeds(secret.remove())
    if (format !== STORE_FORMAT) await succeeds(storage.setItem(FORMAT_KEY, String(STORE_FORMAT)))
  }

  /** A keychain that failed for a while leaves one user with two slots. The newer takes all. */
  async function merge(older: Slot, newer: Slot): Promise<void> {
    const [from, to] = await Promise.all([vaultOf(older), vaultOf(newer)])
    const rivals = await to.readAll<LocalCase>(RECORDS.openCase)
    for (const [name, stored] of await from.readAll<LocalCase>(RECORDS.openCase)) {
      const rival = rivals.get(name)
      if (rival && isUnsent(rival) && JSON.stringify(rival) !== JSON.stringify(stored)) continue
      if (isUnsent(stored)) await to.write(name, stored)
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
        else if (known.includes(owner.userId)) continue
        // A key with no records outlived an uninstall, and nobody may come back in with it.
        else if (!stored.includes(id)) await succeeds(forget(id))
        else {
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
      try {
        await keychain.slots.write([...others, id])
        await keychain.owner(id).writeDurably(owner)
      } catch {
        await succeeds(keychain.slots.write(others))
        throw new ShownError(KEY_NOT_KEPT)
      }
      return { ...owner, id }
    },

    sessionOf: async ({ id }) =>
      (await storage.getItem(keyOf(id, RECORDS.signedOut))) ? null : keychain.session(id).read(),

    async startSession({ id }, session) {
      await keychain.session(id).write(session)
      await succeeds(storage.multiRemove([keyOf(id, RECORDS.signedOut)]))
    },

    // A full phone's keychain cannot remove, but storage can make room for a note that overrules it.
    endSession: slot =>
      keychain
        .session(slot.id)
        .remove()
        .catch(async () => (await vaultOf(slot)).write(RECORDS.signedOut, true)),

    async unsentCases(slot) {
      const records = await (await vaultOf(slot)).readAll<LocalCase>(RECORDS.openCase)
      return [...records.values()].filter(isUnsent).sort((a, b) => a.order - b.order)
    },

    beginWipe: ({ id, userId, username }) =>
      keychain.owner(id).write({ userId, username, key: null }),
    finishWipe: ({ id, userId }) => erase(id, userId),
  }
}
