import type { StoreApi } from 'zustand/vanilla'
import type { CaseStore } from '../cases/caseStore'
import type { EventStamp } from '../cases/history'
import type { Connection } from '../device/connection'
import type { Clock } from '../ports'
import type { Vault } from '../store/vault'
import type { Transport } from '../transport/transport'
import type { Announcement } from '../device/types'
import type { WorkspaceState } from '../types'
import type { MetadataStore } from './metadata'

/** The server, as one account reaches it. */
export interface ServerLink {
  connection: Pick<Connection, 'reach' | 'isOnline' | 'check' | 'reportLost'>
  /** Online, and with a token that is not known to be bad. */
  canSend(): boolean
  /** Makes a call with the token, and acts on what a refusal says about the account. */
  call<Result>(request: (transport: Transport, token: string) => Promise<Result>): Promise<Result>
}

/** What a workspace needs from the device that holds it. */
export interface WorkspaceHost {
  now(): number
  learnTimeFrom<Answer extends { time: string }>(asking: Promise<Answer>): Promise<Answer>
  clockSuspect(): boolean
  after: Clock['after']
  newId(): string
  /** False while another account is at work, or none is. */
  isActiveAccount(): boolean
  announce(announcement: Announcement): void
}

/** What the pieces of one workspace share. */
export interface WorkspaceParts {
  host: WorkspaceHost
  server: ServerLink
  vault: Vault
  state: StoreApi<WorkspaceState>
  cases: CaseStore
  metadata: MetadataStore
  stamp(): EventStamp
  /** True after sign-out or a wipe. An answer that comes then is not acted on. */
  isClosed(): boolean
}
