import {
  caseFormOf,
  FIELDS,
  givenAt,
  isInOutbox,
  mapFields,
  RECORD_FORMAT,
  valueAt,
  type CaseForm,
  type CaseRecord,
} from '@mcr/domain'
import { acknowledgedForm, knownAnswers, saySame } from './forms'
import { mergeEvents, withEvent, type EventStamp } from './history'
import { blankCase, hasChanges, type LocalCase, type Send, type ServerFacts } from './localCase'
import { replaceForm, takeReceipt, withVersionOf } from './receipts'
import { queueResend } from './restore'

/** How a case on the phone meets the server's copy of it. */

const factsOf = ({ patient, events, receipt, ...rest }: CaseRecord): ServerFacts =>
  Object.fromEntries(Object.entries(rest).filter(([key]) => !(key in FIELDS))) as ServerFacts

const withFactsOf = (item: LocalCase, copy: CaseRecord): LocalCase => ({
  ...withVersionOf(item, copy),
  format: RECORD_FORMAT,
  handoff: copy.handoff,
  submittedAt: copy.submittedAt,
  facts: factsOf(copy),
  events: mergeEvents(item.events, copy.events),
  serverCopy: null,
})

export const fromCopy = (copy: CaseRecord): LocalCase => ({
  ...withFactsOf(blankCase(copy.id, caseFormOf(copy), copy.createdAt), copy),
  status: copy.status,
  lineage: `${copy.era}/${copy.version}`,
})

/**
 * What the server held at a version, worked back from its history. Fields that the phone's older
 * format lacks are left empty, so that they make no difference.
 */
function formAt(copy: CaseRecord, version: number, item: LocalCase): CaseForm {
  const known = knownAnswers(item)
  const since = copy.events.flatMap(
    event => ((event.version ?? 0) > version && event.changes) || [],
  )
  return caseFormOf(
    mapFields(path => {
      if (FIELDS[path].since > item.format && givenAt(known, path) === undefined) return undefined
      const change = since.find(made => made.path === path)
      return change ? change.from : valueAt(copy, path)
    }),
  )
}

const sendThatSays = (form: CaseForm, { sends }: LocalCase, now: number): Send | undefined =>
  sends.filter(send => saySame(caseFormOf(send.content), form, now)).at(-1)

const hasLaterReceipt = ({ acceptedAt }: LocalCase, copy: CaseRecord): boolean =>
  acceptedAt !== null && acceptedAt > copy.acceptedAt

const isOlder = (copy: CaseRecord, than: Pick<LocalCase, 'era' | 'version'>): boolean =>
  copy.era === than.era ? copy.version < than.version : copy.era < than.era

/** A restore that the server has not noticed shows as a case that went back in time. */
const wasRestored = (item: LocalCase, copy: CaseRecord): boolean =>
  item.version > 0 &&
  (copy.era !== item.era ||
    copy.version < item.version ||
    hasLaterReceipt(item, copy) ||
    (copy.version === item.version && copy.acceptedAt !== (item.acceptedAt ?? copy.acceptedAt)))

/** The last content that the phone and the server share. What differs from it is the user's. */
function sharedForm(item: LocalCase, copy: CaseRecord, now: number): CaseForm | null {
  const next = formAt(copy, item.version + 1, item)
  if (!item.version || sendThatSays(next, item, now)) return next
  const [acknowledged, recorded] = [acknowledgedForm(item), formAt(copy, item.version, item)]
  if (!wasRestored(item, copy)) return acknowledged ?? recorded
  // Unless the server's history still has her version, any difference may be what it lost.
  return acknowledged && saySame(acknowledged, recorded, now) ? acknowledged : null
}

/** The server's copy wins: what a 409 does, and a refresh that finds the case changed. */
export function takeConflict(item: LocalCase, copy: CaseRecord, stamp: EventStamp): LocalCase {
  const arrived = sendThatSays(formAt(copy, copy.version, item), item, stamp.now)
  if (arrived) return takeCopy(takeReceipt(item, arrived, copy, stamp), copy, stamp)

  const taken = { ...withFactsOf(item, copy), status: copy.status }
  const lastStatus = taken.events.at(-1)?.toStatus ?? null
  return replaceForm(
    lastStatus === copy.status ? taken : withEvent(taken, lastStatus, stamp),
    caseFormOf(copy),
    { ...item, base: sharedForm(item, copy, stamp.now) },
    stamp.now,
  )
}

/**
 * What a refresh does with a copy. `isCurrent` says that it was read after the server last answered
 * for this case, so that an older copy is a sign of a restore and not of a slow download.
 */
export function takeCopy(
  stored: LocalCase,
  copy: CaseRecord,
  stamp: EventStamp,
  isCurrent = false,
): LocalCase {
  if (isOlder(copy, stored) && !isCurrent) return stored
  const restored = wasRestored(stored, copy)
  const sameVersion = !restored && copy.version === stored.version
  const comparable = (): CaseForm => formAt(copy, copy.version, stored)
  const acknowledged = acknowledgedForm(stored) ?? (sameVersion ? comparable() : null)
  const item = hasChanges(stored) ? { ...stored, base: acknowledged } : stored
  const agreesWith = (form: CaseForm): boolean =>
    acknowledged !== null && saySame(acknowledged, form, stamp.now)

  const unmoved = sameVersion || (restored && copy.status === item.status)
  if (unmoved && agreesWith(caseFormOf(copy))) return withFactsOf(item, copy)
  if (hasLaterReceipt(item, copy) && !agreesWith(comparable())) return queueResend(item, stamp)

  // A send that is under way, or that the server may still take, is left to run its course.
  const mayBeTaken = sameVersion || (restored && !sendThatSays(comparable(), item, stamp.now))
  if (item.status === 'submitting' || (isInOutbox(item.status) && mayBeTaken))
    return { ...item, serverCopy: copy }
  return takeConflict(item, copy, stamp)
}

/** For when a send has ended, or was taken back. */
export const takeWaitingCopy = (
  item: LocalCase,
  copy: CaseRecord | null,
  stamp: EventStamp,
): LocalCase => (copy ? takeCopy({ ...item, serverCopy: null }, copy, stamp) : item)
