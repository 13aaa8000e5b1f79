import {
  classificationOf,
  MATERNAL_DEATH,
  type AttentionReason,
  type CaseContent,
  type EventKind,
} from '@mcr/domain'
import { entryOf, type ReferenceData } from '../reference/referenceData'
import type { CaseChange } from './changeRow'
import type { CaseState } from './state'

/** What follows from a change to a case. Nothing here reads or writes the database. */

/** Adding an address or a phone number does not change who the patient is. */
const WHO = ['id', 'surname', 'firstName', 'idNumber', 'dateOfBirth', 'sex'] as const

const isWithdrawn = ({ withdrawalReason }: CaseContent): boolean => Boolean(withdrawalReason)

type Reasons = Partial<Record<AttentionReason, boolean>>

const thoseThatHold = (reasons: Reasons): AttentionReason[] =>
  (Object.keys(reasons) as AttentionReason[]).filter(reason => reasons[reason])

/** The differences that an official who has seen the case must hear of. */
const notableChanges = (before: CaseContent, after: CaseContent) =>
  ({
    conditionChanged: before.conditionId !== after.conditionId,
    outcomeChanged: before.outcome !== after.outcome,
    resultChanged: before.labResult !== after.labResult,
    patientChanged: WHO.some(key => before.patient[key] !== after.patient[key]),
    facilityChanged: before.facilityId !== after.facilityId,
    withdrawn: !isWithdrawn(before) && isWithdrawn(after),
    reinstated: isWithdrawn(before) && !isWithdrawn(after),
  }) satisfies Reasons

/** The reasons for attention that a change raises, and those that are no longer true after it. */
export function attentionAfter(
  { before, after, event }: CaseChange,
  { conditions }: ReferenceData,
): { raised: AttentionReason[]; ended: AttentionReason[] } {
  const { content, classification, status } = after
  const isCategory1 = ({ conditionId }: CaseContent): boolean =>
    entryOf(conditions, conditionId).category === 'category1'
  const isDeath = ({ conditionId, outcome }: CaseContent): boolean =>
    outcome === 'died' ||
    (outcome === 'unknown' && entryOf(conditions, conditionId).code === MATERNAL_DEATH)
  const became = (test: (of: CaseContent) => boolean): boolean =>
    test(content) && !(before && test(before.content))
  // A case from before the upgrade to 0.3.0 may be urgent without ever having been in a list.
  const isWatched =
    before && (before.hasNeededAttention || isCategory1(before.content) || isDeath(before.content))

  return {
    raised: thoseThatHold({
      category1: became(isCategory1),
      death: became(isDeath),
      unverified: event.kind === 'handedIn',
      resubmitted: before?.status === 'returned' && status === 'submitted' && !isWithdrawn(content),
      proposedChange: event.kind === 'changeProposed',
      decisionLapsed: event.kind === 'lapsed',
      // It shows in a list only if, and while, the reporter cannot receive the case.
      stranded: event.kind === 'returned',
      ...(isWatched && notableChanges(before.content, content)),
    }),
    ended: thoseThatHold({
      category1: !isCategory1(content),
      death: !isDeath(content),
      unverified: classification !== 'unverified',
      resubmitted: status === 'returned',
      stranded: status !== 'returned',
      withdrawn: !isWithdrawn(content),
      reinstated: isWithdrawn(content),
      decisionLapsed: after.decidedBy !== null,
    }),
  }
}

/** The case with this content as its next version. An official's decision survives it. */
export function withContent(before: CaseState, content: CaseContent, at: Date): CaseState {
  const followsContent = !before.decidedBy && before.classification !== 'unverified'
  return {
    ...before,
    content,
    status: 'submitted',
    version: before.version + 1,
    contentVersion: before.version + 1,
    // Receipts are ordered by this time, so it must rise even if the clock does not.
    acceptedAt: new Date(Math.max(at.getTime(), before.acceptedAt.getTime() + 1)),
    classification: followsContent ? classificationOf(content) : before.classification,
  }
}

/** What the history calls a reporter's next version. */
export function kindOfUpdate(before: CaseState, after: CaseState): EventKind {
  const { withdrawn, reinstated } = notableChanges(before.content, after.content)
  if (withdrawn) return 'withdrawn'
  if (reinstated) return 'reinstated'
  return before.status === after.status ? 'updated' : 'resubmitted'
}

/** Two cases were judged to be one for this patient and this condition. */
export function unlinksDuplicates(before: CaseContent, after: CaseContent): boolean {
  const { patientChanged, conditionChanged } = notableChanges(before, after)
  return patientChanged || conditionChanged
}

/** True when new content takes away the ground for leaving the case out of the counts. */
export function decisionLapses({ content: before }: CaseState, after: CaseState): boolean {
  const { content, classification } = after
  if (classification === 'duplicate') return unlinksDuplicates(before, content)
  const { conditionChanged, resultChanged } = notableChanges(before, content)
  const turnedPositive = resultChanged && content.labResult === 'positive'
  return classification === 'notACase' && (conditionChanged || turnedPositive)
}
