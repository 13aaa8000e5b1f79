import type { DeviceOptions } from './types'
import type { OpenWorkspace } from '../workspace/openWorkspace'
import type { Connection } from './connection'
import type { Keychain } from './keychain'
import type { Session } from './session'
import type { Slot, Slots } from './slots'
import type { Timekeeper } from './timekeeper'

export interface Account {
  slot: Slot
  /** Null after sign-out. */
  session: Session | null
  /** Open while the account is signed in, so that its queue runs even when it is locked. */
  open: OpenWorkspace | null
  /** The token that the server last answered with 401. */
  refusedToken: string | null
  /** Set while an unlock by password fetches a fresh token. */
  renewing: boolean
}

/** The facts from which the device's state is worked out. */
export interface DeviceFacts {
  ready: boolean
  demo: boolean
  accounts: Account[]
  /** The account whose workspace is on screen, or behind a gate. */
  activeAccount: Account | null
  locked: boolean
  askedToSignIn: boolean
  notice: string | null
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
  /** Changes to accounts take turns. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>
}

export const NOT_STARTED: DeviceFacts = {
  ready: false,
  demo: false,
  accounts: [],
  activeAccount: null,
  locked: true,
  askedToSignIn: false,
  notice: null,
}

export const newAccount = (slot: Slot, session: Session | null = null): Account => ({
  slot,
  session,
  open: null,
  refusedToken: null,
  renewing: false,
})
