import assert from 'node:assert/strict'
import type { CaseForm, CaseRecord } from '@mcr/domain'
import type { Username } from './servers'

/** What the simulation remembers of each case, apart from both phone and server. */

/** The part of a case that the simulated users change. */
export const WATCHED = ['notes', 'outcome', 'withdrawalReason', 'phonedAt'] as const
export type Watched = (typeof WATCHED)[number]
export type Values = Record<Watched, string>

export const watchedIn = (copy: CaseForm | CaseRecord) =>
  Object.fromEntries(WATCHED.map(field => [field, copy[field] ?? ''])) as Values

/** A value that a user entered and has not given up. */
export interface Wish {
  value: string
  submitted: boolean
  /** How many states the server had been in by then. */
  since: number
}

export type Wishes = Partial<Record<Watched, Wish>>

/** One user's dealings with a case on one phone. */
export interface Desk {
  /** There is more than one set when the app died before saying whether it had saved. */
  wishes: Wishes[]
  /** The versions that were on show when she asked for a send. */
  askedOn: Set<string>
  /** Each content that left the phone, with the version that it would have made. */
  sent: Set<string>
  tookBack: boolean
  wasShown: boolean
  /** What the phone last showed as acknowledged, before a restore. */
  promise?: { reference: string; acceptedAt: string; values: Values }
}

export interface ServerState {
  record: CaseRecord | undefined
  /** The desk whose new content made it. */
  madeBy?: Desk
  /** When the content that its sender began from was accepted. */
  builtOn?: string
}

export interface Story {
  id: string
  /** Everyone who has had the case, the first notifier first. */
  owners: Username[]
  /** True once it was reassigned, or a link that it needs was removed. */
  mayHaveLeft: boolean
  desks: Map<string, Desk>
  /** Each state that the server has been in, also those that a restore lost. */
  states: ServerState[]
  /** The time of acceptance in each receipt that the server gave. */
  receipts: Map<string, string>
  /** Where in `states` the restore came. */
  restoredAt?: number
}

export function deskOf({ desks }: Story, phone: string, username: Username): Desk {
  const key = `${phone} ${username}`
  if (!desks.has(key))
    desks.set(key, {
      wishes: [{}],
      askedOn: new Set(),
      sent: new Set(),
      tookBack: false,
      wasShown: false,
    })
  return desks.get(key)!
}

export const recordOf = ({ states }: Story) => states.at(-1)?.record

/** Names a version in a way that outlasts a restore. */
export const versionKey = (acceptedAt: string | null, returned: boolean) =>
  `${acceptedAt} ${returned}`

export const contentKey = (version: number | null, content: CaseRecord) =>
  JSON.stringify([version, watchedIn(content)])

/** Notes what a send did to the server, and checks that it was entitled to. */
export function noteSend(story: Story, desk: Desk, sent: any, record: CaseRecord | undefined) {
  const [before, { receipts }] = [recordOf(story), story]
  const isNewContent = record?.version !== before?.version && !sent.resend
  const builtOn = receipts.get(sent.receipt)
  story.states.push({ record, ...(isNewContent && { madeBy: desk, builtOn }) })
  if (!isNewContent) return
  assert(!desk.tookBack, 'What was taken back arrived all the same')
  if (!before || sent.era !== before.era) return
  const returned = before.status === 'returned'
  const isOwn = story.states.some(
    state => state.madeBy === desk && state.record?.acceptedAt === before.acceptedAt,
  )
  // Two phones can send the very same content, and each may then take the version for its own.
  // After a restore, content is all that a phone can go by.
  const version = story.restoredAt === undefined ? before.version : null
  const isAlike = desk.sent.has(contentKey(version, before))
  assert(
    desk.askedOn.has(versionKey(before.acceptedAt, returned)) || (!returned && (isOwn || isAlike)),
    `Version ${before.version} of ${story.id} was replaced by someone who never saw it`,
  )
}
