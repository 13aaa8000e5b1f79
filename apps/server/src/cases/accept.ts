import { classificationOf, type CaseContent, type CaseReceipt } from '@mcr/domain'
import type { Actor } from '../access/actor'
import type { Stamp } from '../audit/trail'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { shareQueries } from '../db/shareQueries'
import { problems } from '../http/problems'
import type { ReferenceData } from '../reference/referenceData'
import { reportLoss } from '../restore/notice'
import type { CaseChange } from './changeRow'
import { showCase } from './decide'
import { findLikelyDuplicates, flagDuplicates, reviewLikelyDuplicates } from './likelyDuplicates'
import { receiptFor, takeNextVersion, type Outcome } from './nextVersion'
import { lockCases, type CaseState } from './state'
import { newCaseWriter, seedWriter } from './store'
import { isValid, readSubmission, requireLink, requireValid, type Submission } from './submission'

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
  await seedWriter(db)(
    some.map(one => ({ after: firstState(one), event, stamp: one.stamp, referenceData })),
  )
  const duplicates = await findLikelyDuplicates(db, some)
  for (const [n, { id }] of some.entries()) await flagDuplicates(db, id, duplicates[n])
}

/** A case that the server lacks is new, unless its sender knows that it had a reference. */
function firstVersion(sent: Submission, handedIn: boolean): CaseChange {
  const { receipt, formerReference, content, stamp } = sent
  const after = firstState(sent)
  after.acceptedAt = sent.acceptAt
  after.formerReference = formerReference
  if (sent.createdAt) after.createdAt = new Date(sent.createdAt)
  if (handedIn) after.classification = 'unverified'
  if (receipt) {
    after.reference = receipt.reference
    after.submittedAt = new Date(receipt.submittedAt)
  }
  const kind = receipt || formerReference ? 'restored' : 'notified'
  return {
    after,
    event: { kind: handedIn ? 'handedIn' : kind },
    phoneEvents: sent.events,
    // The restore may have lost her link too.
    needsNoLink: receipt?.facilityId === content.facilityId,
    stamp,
    referenceData: sent.actor.referenceData,
  }
}

/** Takes one case by the version table, or throws. From a suspended account it is `handedIn`. */
export function caseTaker(db: Db): (sent: Submission, handedIn?: boolean) => Promise<Outcome> {
  // Cases that arrive together share a statement.
  const create = shareQueries(newCaseWriter(db))

  return async (sent, handedIn = false) => {
    // This goes round again only if a link was added just now.
    for (;;) {
      // Nearly every case is new, so that is tried before anything is read.
      const first = firstVersion(sent, handedIn)
      const written = isValid(sent) && (await create(first))
      if (written) {
        if (sent.receipt) await reportLoss(db, sent.receipt.acceptedAt)
        if (written.mayBeDuplicate) await reviewLikelyDuplicates(db, first.after)
        return { verdict: 'create', state: first.after, receipt: receiptFor(first.after, written) }
      }

      const outcome = await db.transaction(async tx => {
        const [stored] = await lockCases(tx, [sent.id])
        return stored && takeNextVersion(tx, stored, sent, handedIn)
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
