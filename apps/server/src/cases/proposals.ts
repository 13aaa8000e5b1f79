import {
  editsOf,
  sameContent,
  wholeContent,
  withEdits,
  type CaseContent,
  type CaseRecord,
  type ProposalDecision,
} from '@mcr/domain'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { facilityInView } from '../access/rules'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { attentionItems, caseEvents, caseVersions, proposedChanges } from '../db/schema'
import { problems } from '../http/problems'
import { decide } from './decide'
import { reviewLikelyDuplicates } from './likelyDuplicates'
import { withContent } from './rules'
import { saveChanges, type ChangedBy } from './saveChanges'
import type { StoredCase } from './state'
import { checkContent, onTopOf, requireValid, type Submission } from './submission'

/** An update from a former reporter or a suspended account waits beside the case for an official. */

const MOST_FROM_ONE_USER = 10

/** The content that the sender began from. A receipt names it even after a restore. */
async function baseOf(tx: Db, stored: StoredCase, sent: Submission): Promise<CaseContent> {
  const { receipt } = sent
  const versions = await tx
    .select({ ...getTableColumns(caseVersions), madeBy: caseEvents.byUserId })
    .from(caseVersions)
    .innerJoin(
      caseEvents,
      and(eq(caseEvents.caseId, stored.id), eq(caseEvents.version, caseVersions.version)),
    )
    .where(eq(caseVersions.caseId, stored.id))
    .orderBy(caseVersions.version)
  const seen = versions.findLastIndex(({ version, receivedAt }) =>
    receipt ? receivedAt.getTime() <= receipt.acceptedAt : version <= sent.version,
  )
  // She may be undoing her own earlier edit, which arrived though she never heard so.
  const place = sent.maybeArrived && versions[seen + 1]?.madeBy === sent.actor.id ? seen + 1 : seen
  return wholeContent((versions[Math.max(place, 0)] ?? stored).content)
}

/** False when the submission holds nothing that the case lacks. A repeat is kept once. */
export async function proposeChange(
  tx: Db,
  stored: StoredCase,
  sent: Submission,
): Promise<boolean> {
  if (sent.resend && (sent.receipt?.acceptedAt ?? 0) <= stored.acceptedAt.getTime()) return false
  const base = await baseOf(tx, stored, sent)
  const { content, errors, actor, stamp } = onTopOf(base, sent)

  const earlier = await tx
    .select()
    .from(proposedChanges)
    .where(and(eq(proposedChanges.caseId, stored.id), eq(proposedChanges.byUserId, actor.id)))
  if (earlier.some(proposal => sameContent(proposal.content, content))) return true
  if (earlier.length >= MOST_FROM_ONE_USER)
    throw problems.forbidden('Someone else has this case now. Tell an official of this change.')
  // After the limit, since this answer tells her whether the case already says what she sent.
  if (!editsOf({ base, mine: content, theirs: stored.content }).length) return false
  requireValid({ errors })

  await tx.insert(proposedChanges).values({
    caseId: stored.id,
    byUserId: actor.id,
    base,
    baseVersion: sent.version,
    content,
    receivedAt: stamp.at,
  })
  await saveChanges(tx, sent, [
    { before: stored, after: stored, event: { kind: 'changeProposed' } },
  ])
  return true
}

interface Subject extends ProposalDecision {
  id: string
  proposalId: string
}

async function close(
  tx: Db,
  { id, proposalId }: Subject,
  status: 'accepted' | 'declined',
): Promise<typeof proposedChanges.$inferSelect> {
  const all = await tx.select().from(proposedChanges).where(eq(proposedChanges.caseId, id))
  const proposal = all.find(one => one.id === proposalId)
  if (!proposal) throw problems.notFound('proposed change')
  if (proposal.status !== 'open')
    throw problems.conflict(`This change has been ${proposal.status} already.`)

  await tx.update(proposedChanges).set({ status }).where(eq(proposedChanges.id, proposalId))
  if (all.every(one => one === proposal || one.status !== 'open'))
    await tx
      .update(attentionItems)
      .set({ upTo: 0 })
      .where(and(eq(attentionItems.caseId, id), eq(attentionItems.reason, 'proposedChange')))
  return proposal
}

export const declineChange = (
  context: Context,
  by: ChangedBy,
  subject: Subject,
): Promise<CaseRecord> =>
  decide(context, by, subject, async (current, tx) => {
    await close(tx, subject, 'declined')
    return { after: current, event: { kind: 'changeDeclined', note: subject.reason } }
  })

/** Applies only what its sender changed, so what others have changed since then stays. */
export async function acceptChange(
  context: Context,
  by: ChangedBy,
  subject: Subject,
): Promise<CaseRecord> {
  const record = await decide(context, by, subject, async (current, tx) => {
    const { base, baseVersion, content: mine } = await close(tx, subject, 'accepted')
    const theirs = current.content
    const content = withEdits(theirs, wholeContent(mine), editsOf({ base, mine, theirs }))
    requireValid(checkContent(content, by))
    const { rows } = await tx.execute(
      sql`select 1 where ${facilityInView(by.actor, sql`${content.facilityId}::uuid`)}`,
    )
    if (!rows.length)
      throw problems.forbidden('This change moves the case to a facility outside your view.')

    // A return is answered only by a change that was made after it.
    const status = baseVersion === current.version ? 'submitted' : current.status
    return {
      after: { ...withContent(current, content, by.stamp.at), status },
      event: { kind: 'changeAccepted', note: subject.reason },
    }
  })
  await reviewLikelyDuplicates(context.db, { id: record.id, content: record })
  return record
}
