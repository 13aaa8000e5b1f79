import { succeeds } from '../mutex'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import type { Connection } from './connection'
import type { Keychain } from './keychain'
import type { Session } from './session'
import type { Slot, Slots } from './slots'
import type { Timekeeper } from './timekeeper'
import type { Announcement, DeviceOptions } from './types'
import type { Wipe } from './wipe'

export interface Account {
  slot: Slot
  /** Null after sign-out. */
  session: Session | null
  /** Open while the account is signed in, so that its queue runs even when it is locked. */
  open: OpenWorkspace | null
  /** Set while an unlock by password fetches a fresh token. */
  renewing: boolean
}

/** The facts from which the device's state is worked out. */
export interface DeviceFacts {
  ready: boolean
  demo: boolean
  helpPhone: string | null
  accounts: Account[]
  /** The account whose workspace is on screen, or behind a gate. */
  activeAccount: Account | null
  locked: boolean
  askedToSignIn: boolean
  /** The username of whoever is known to be in front of Sign-in. */
  addressee: string | null
  /** What is wrong with the phone itself, for anyone to read. */
  fault: string | null
  wipes: Wipe[]
}

/** What the pieces of one device share. */
export interface DeviceContext {
  options: DeviceOptions
  keychain: Keychain
  slots: Slots
  time: Timekeeper
  connection: Connection
  facts(): DeviceFacts
  /** Applies the changes and publishes the state. With none, it publishes what time has changed. */
  update(changes?: Partial<DeviceFacts>): void
  announce(announcement: Announcement): void
  /** Changes to accounts take turns. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>
}

export const NOT_STARTED: DeviceFacts = {
  ready: false,
  demo: false,
  helpPhone: null,
  accounts: [],
  activeAccount: null,
  locked: true,
  askedToSignIn: false,
  addressee: null,
  fault: null,
  wipes: [],
}

export const newAccount = (slot: Slot, session: Session | null = null): Account => ({
  slot,
  session,
  open: null,
  renewing: false,
})

/** The change holds for this run even if it cannot be stored. */
export async function changeSession(
  { keychain, update }: DeviceContext,
  account: Account,
  changes: Partial<Session>,
): Promise<void> {
  if (!account.session) return
  const session = (account.session = { ...account.session, ...changes })
  update()
  await succeeds(keychain.session(account.slot.id).write(session))
}

export async function closeAccount(device: DeviceContext, account: Account): Promise<void> {
  const { open } = account
  account.open = null
  account.session = null
  device.update(
    device.facts().activeAccount === account ? { activeAccount: null, locked: true } : {},
  )
  await open?.close()
}
