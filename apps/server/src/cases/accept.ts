import {
  classificationOf,
  returnStands,
  verdictOn,
  type CaseContent,
  type CaseReceipt,
  type Verdict,
} from '@mcr/domain'
import type { Actor } from '../access/actor'
import type { Stamp } from '../audit/trail'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { readInstallation } from '../db/installation'
import { shareQueries } from '../db/shareQueries'
import { problems } from '../http/problems'
import type { ReferenceData } from '../reference/referenceData'
import { reportLoss } from '../restore/notice'
import { signReceipt } from '../restore/receipts'
import { isReference } from '../restore/references'
import { showCase } from './decide'
import { duplicateFinder, flagDuplicates, reviewLikelyDuplicates } from './likelyDuplicates'
import { proposeChange } from './proposals'
import { kindOfUpdate, withContent } from './rules'
import { saveChanges } from './saveChanges'
import { lockCases, type CaseState, type StoredCase } from './state'
import { newCaseWriter, type CaseChange, type Written } from './store'
import {
  isValid,
  onTopOf,
  readSubmission,
  requireLink,
  requireValid,
  type Submission,
} from './submission'

interface NewCase {
  id: string
  content: CaseContent
  stamp: Stamp
}

const firstState = ({ id, content, stamp: { at, userId } }: NewCase): CaseState => ({
  id,
  content,
  reference: null,
  formerReference: null,
  status: 'submitted',
  version: 1,
  contentVersion: 1,
  createdBy: userId ?? '',
  assigneeId: userId ?? '',
  formerAssigneeIds: [],
  createdAt: at,
  submittedAt: at,
  acceptedAt: at,
  classification: classificationOf(content),
  decidedBy: null,
  duplicateOf: null,
})

/** For seeds: stores valid cases of different patients at once, as `POST /cases` would. */
export async function storeNewCases(
  db: Db,
  referenceData: ReferenceData,
  some: NewCase[],
): Promise<void> {
  const event = { kind: 'notified' } as const
  await newCaseWriter(db)(
    some.map(one => ({ after: firstState(one), event, stamp: one.stamp, referenceData })),
  )
  const duplicates = await duplicateFinder(db)(some)
  for (const [n, { id }] of some.entries()) await flagDuplicates(db, id, duplicates[n])
}

/** Content that comes back after a restore keeps its time. An edit of that content is new. */
function timeOf({ receipt, resend, stamp }: Submission): Date {
  if (!receipt) return stamp.at
  return new Date(
    resend ? receipt.acceptedAt : Math.max(stamp.at.getTime(), receipt.acceptedAt + 1),
  )
}

/** A case that the server lacks is new, unless its sender knows that it had a reference. */
function firstVersion(sent: Submission, handedIn: boolean): CaseChange {
  const { receipt, reference, content, stamp } = sent
  const first = firstState(sent)
  const formerReference = !receipt && sent.era !== null && isReference(reference) ? reference : null
  const kind = receipt || formerReference ? 'restored' : 'notified'
  return {
    after: {
      ...first,
      ...(sent.createdAt && { createdAt: new Date(sent.createdAt) }),
      ...(receipt && { reference: receipt.reference, submittedAt: new Date(receipt.submittedAt) }),
      ...(handedIn && { classification: 'unverified' }),
      formerReference,
      acceptedAt: timeOf(sent),
    },
    event: { kind: handedIn ? 'handedIn' : kind },
    phoneEvents: sent.events,
    // The restore may have lost her link too.
    needsNoLink: receipt?.facilityId === content.facilityId,
    stamp,
    referenceData: sent.actor.referenceData,
  }
}

function receiptFor(state: CaseState, written: Omit<Written, 'counted'>): CaseReceipt {
  const { id, version, status, assigneeId, content, submittedAt, acceptedAt } = state
  const { reference, era, signingSecret } = written
  const receipt = signReceipt(
    signingSecret,
    { caseId: id, userId: assigneeId },
    {
      reference,
      facilityId: content.facilityId,
      submittedAt: +submittedAt,
      acceptedAt: +acceptedAt,
    },
  )
  return { reference, version, status, era, acceptedAt: acceptedAt.toISOString(), receipt }
}

/** What became of a case that was sent. */
type Outcome =
  | {
      verdict: Extract<Verdict, 'create' | 'update' | 'repeat'>
      state: CaseState
      receipt: CaseReceipt
    }
  | { verdict: 'propose'; isKept: boolean }
  | { verdict: 'conflict' }

async function takeForStored(
  tx: Db,
  stored: StoredCase,
  submission: Submission,
  handedIn: boolean,
): Promise<Outcome> {
  const sent = onTopOf(stored.content, submission)
  const { actor, content, receipt } = sent
  const installation = await readInstallation(tx)
  const table = [
    { ...sent, authorId: actor.id, acceptedAt: receipt?.acceptedAt },
    {
      ...stored,
      authorId: stored.assigneeId,
      formerAuthorIds: stored.formerAssigneeIds,
      acceptedAt: stored.acceptedAt.getTime(),
      returnedAt: stored.returnedAt?.getTime(),
    },
    installation.era,
  ] as const
  const acknowledging = (state: CaseState) => ({
    state,
    receipt: receiptFor(state, { ...installation, reference: stored.reference }),
  })

  const verdict = verdictOn(...table)
  if (verdict === 'foreign') throw problems.forbidden('This case id belongs to someone else.')
  if (verdict === 'repeat') return { verdict, ...acknowledging(stored) }
  if (verdict === 'propose' || handedIn)
    return { verdict: 'propose', isKept: await proposeChange(tx, stored, submission) }

  const lost = receipt && receipt.acceptedAt > stored.acceptedAt.getTime() ? receipt : null
  if (lost?.facilityId !== content.facilityId)
    for (const facilityId of new Set([content.facilityId, stored.facilityId]))
      await requireLink(tx, actor, facilityId)
  requireValid(sent)
  if (verdict === 'conflict') return { verdict }

  const after = withContent(stored, content, timeOf(sent))
  if (returnStands(...table)) after.status = 'returned'
  const kind = sent.resend ? 'restored' : kindOfUpdate(stored, after)
  const note = (kind === 'withdrawn' && content.withdrawalReason) || ''
  await saveChanges(tx, sent, [
    { before: stored, after, event: { kind, note }, phoneEvents: sent.events },
  ])
  if (lost) await reportLoss(tx, lost.acceptedAt)
  return { verdict: 'update', ...acknowledging(after) }
}

/** Takes one case by the version table, or throws. From a suspended account it is `handedIn`. */
export function caseTaker(db: Db): (sent: Submission, handedIn?: boolean) => Promise<Outcome> {
  // Cases that arrive together share these statements.
  const create = shareQueries(newCaseWriter(db))
  const findDuplicates = shareQueries(duplicateFinder(db))

  return async (sent, handedIn = false) => {
    // This goes round again only if a link was added just now.
    for (;;) {
      // Nearly every case is new, so that is tried before anything is read.
      const first = firstVersion(sent, handedIn)
      const written = isValid(sent) && (await create(first))
      if (written) {
        if (sent.receipt) await reportLoss(db, sent.receipt.acceptedAt)
        await flagDuplicates(db, sent.id, await findDuplicates(first.after))
        return { verdict: 'create', state: first.after, receipt: receiptFor(first.after, written) }
      }

      const outcome = await db.transaction(async tx => {
        const [stored] = await lockCases(tx, [sent.id])
        return stored && takeForStored(tx, stored, sent, handedIn)
      })
      // A repeat too, since the first send may have been cut off before it got this far.
      if (outcome && 'state' in outcome) await reviewLikelyDuplicates(db, outcome.state)
      if (outcome) return outcome

      await requireLink(db, sent.actor, sent.content.facilityId)
      requireValid(sent)
    }
  }
}

export interface Accepted {
  status: 200 | 201
  body: CaseReceipt
}

/** What `POST /cases` answers, alone or in a batch. */
export function caseAcceptor(
  context: Context,
): (body: unknown, actor: Actor, stamp: Stamp) => Promise<Accepted> {
  const take = caseTaker(context.db)
  return async (body, actor, stamp) => {
    const sent = await readSubmission(context.db, body, { actor, stamp })
    const outcome = await take(sent)
    if (outcome.verdict === 'conflict')
      throw problems.caseExists(await showCase(context, sent, sent.id))
    if (outcome.verdict === 'propose')
      throw outcome.isKept ? problems.changeProposed() : problems.caseReassigned()
    return { status: outcome.verdict === 'create' ? 201 : 200, body: outcome.receipt }
  }
}
