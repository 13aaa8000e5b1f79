import type { Credentials, Day, PasswordChange, PasswordReset } from '@mcr/domain'
import type { Clock, Cryptography, KeyValueStorage, SecretStore } from '../ports'
import type { Transport } from '../transport/transport'
import type { Watchable, Workspace } from '../types'

export interface CachedAccount {
  userId: string
  username: string
  fullName: string
  /** False once the 7 days are over, or the password is known to have changed. */
  canUnlock: boolean
  /** Why this user must sign in with a connection. */
  notice: string | null
}

export interface DeviceState {
  ready: boolean
  /** Online means that our own `/health` answered as expected. */
  online: boolean
  demo: boolean
  /** Who to phone about a forgotten password. */
  helpPhone: string | null
  clockSuspect: boolean
  /** Signed-in accounts on this phone, the last used first. */
  accounts: CachedAccount[]
  /** True when the phone holds more than one account or its clock is suspect. */
  passwordOnly: boolean
  /** The user at work. It stays set behind Sign-in after a 401, so they return to the same step. */
  workspace: Workspace | null
  /** What must be passed before the workspace may be shown. */
  gate: 'signIn' | 'unlock' | null
  /** True when Sign-in lies over open work, or over an account that can be unlocked. */
  canDismissSignIn: boolean
  /** The username of whoever must sign in again to carry on. */
  returningUser: string | null
  /** For whoever has the phone now, such as what a suspension removed. */
  notice: string | null
}

/** Something to tell the user of in a notification. It names no patient or condition. */
export interface Announcement {
  kind: 'failed' | 'returned' | 'signInToSend' | 'attention'
  count: number
}

export interface DeviceOptions {
  storage: KeyValueStorage
  secrets: SecretStore
  cryptography: Cryptography
  clock: Clock
  transport: Transport
  /** A background task lasts until a promise that this gives has settled. */
  announce(announcement: Announcement): unknown
  /** Removes whatever the app keeps for this user outside the store. */
  onWipe(userId: string): Promise<void>
}

/** The phone as a whole. Methods that the user calls reject with a message fit to show. */
export interface Device {
  state: Watchable<DeviceState>
  /** The best estimate of the real time: the server's clock where its offset is known. */
  now(): number
  /** The days that today may be while the clock is in doubt, and otherwise none. */
  possibleDays(): Day[]
  /** The user's word on which day it is. It moves `now()`, and never the end of a session. */
  confirmDay(day: Day): void

  start(): Promise<void>
  signIn(credentials: Credentials): Promise<void>
  /** Sets a new password with a code from an approver, and signs in. */
  resetPassword(reset: PasswordReset): Promise<void>
  /** For the user at work, who carries on without signing in again. */
  changePassword(change: PasswordChange): Promise<void>
  /** Works offline. Online, it also renews the session, so that sending needs no second step. */
  unlockWithPassword(userId: string, password: string): Promise<void>
  /** For when the system has accepted the passcode or biometrics. */
  unlockWithScreenLock(userId: string): Promise<void>
  /** Shows Sign-in over the workspace, for "Sign in to send"; `dismissSignIn` goes back to it. */
  askToSignIn(): void
  dismissSignIn(): void
  /** The user at work has read `notice`. */
  dismissNotice(): Promise<void>
  /** Locks only: offline unlock and unsent work stay. */
  switchUser(): Promise<void>
  signOut(): Promise<void>

  networkChanged(connected: boolean): void
  movedToBackground(): void
  movedToForeground(): void
  /** For the system's background task: sends what is due, and alerts an official, while locked. */
  sendInBackground(): Promise<void>
  stop(): Promise<void>
}
