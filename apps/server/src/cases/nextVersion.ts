import { returnStands, verdictOn, type CaseReceipt } from '@mcr/domain'
import type { Db } from '../db/connection'
import { readInstallation } from '../db/installation'
import { problems } from '../http/problems'
import { reportLoss } from '../restore/notice'
import { signReceipt } from '../restore/receipts'
import { proposeChange } from './proposals'
import { kindOfUpdate, withContent } from './rules'
import { saveChanges } from './saveChanges'
import type { CaseState, StoredCase } from './state'
import type { Written } from './store'
import { onTopOf, requireLink, requireValid, type Submission } from './submission'

export function receiptFor(
  state: CaseState,
  written: Pick<Written, 'reference' | 'era' | 'signingSecret'>,
): CaseReceipt {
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
export type Outcome =
  | {
      verdict: 'create' | 'update' | 'repeat'
      state: CaseState
      receipt: CaseReceipt
    }
  | { verdict: 'propose'; isKept: boolean }
  | { verdict: 'conflict' }

/** Applies the version table to a case that exists, and that `lockCases` gave. */
export async function takeNextVersion(
  tx: Db,
  stored: StoredCase,
  submission: Submission,
  handedIn: boolean,
): Promise<Outcome> {
  const sent = onTopOf(stored.content, submission)
  const { actor, content, receipt } = sent
  const installation = await readInstallation(tx)
  const { era } = installation
  const sentVersion = { authorId: actor.id, acceptedAt: receipt?.acceptedAt, ...sent }
  const storedVersion = {
    ...stored,
    authorId: stored.assigneeId,
    formerAuthorIds: stored.formerAssigneeIds,
    acceptedAt: stored.acceptedAt.getTime(),
    returnedAt: stored.returnedAt?.getTime(),
  }
  const acknowledging = (state: CaseState) => ({
    state,
    receipt: receiptFor(state, { ...installation, reference: stored.reference }),
  })

  const verdict = verdictOn(sentVersion, storedVersion, era)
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

  const after = withContent(stored, content, sent.acceptAt)
  if (returnStands(sentVersion, storedVersion, era)) after.status = 'returned'
  const kind = sent.resend ? 'restored' : kindOfUpdate(stored, after)
  const note = (kind === 'withdrawn' && content.withdrawalReason) || ''
  await saveChanges(tx, sent, [
    { before: stored, after, event: { kind, note }, phoneEvents: sent.events },
  ])
  if (lost) await reportLoss(tx, lost.acceptedAt)
  return { verdict: 'update', ...acknowledging(after) }
}
