import type { CaseRecord, ClassifyRequest } from '@mcr/domain'
import { and, eq } from 'drizzle-orm'
import { caseOverseen } from '../access/rules'
import type { Context } from '../context'
import { cases } from '../db/schema'
import { problems } from '../http/problems'
import { decide } from './decide'
import type { ChangedBy } from './saveChanges'
import type { StoredCase } from './state'

/** A kept case must count, which also rules out chains and circles of duplicates. */
function objectionTo(kept: StoredCase | undefined, duplicate: StoredCase): string | null {
  if (!kept) return 'Choose one of the cases in your view'
  if (kept.id === duplicate.id) return 'A case cannot be a duplicate of itself'
  if (kept.duplicateOf)
    return `${kept.reference} is itself a duplicate. Choose the case that was kept`
  return kept.counted ? null : `${kept.reference} is not counted, so it cannot be the one to keep`
}

export function classifyCase(
  context: Context,
  by: ChangedBy,
  id: string,
  { version, classification, reason, ...request }: ClassifyRequest,
): Promise<CaseRecord> {
  const duplicateOf = classification === 'duplicate' ? request.duplicateOf : null
  const decidedBy = by.actor.id

  return decide(context, by, { id, version, otherId: duplicateOf }, async (current, tx, kept) => {
    if (duplicateOf) {
      const objection = objectionTo(kept, current)
      if (objection) throw problems.invalid({ duplicateOf: objection })
      // Duplicates of it that she cannot see lapse instead, and so go back to their own officials.
      if (await tx.$count(cases, and(eq(cases.duplicateOf, id), caseOverseen(by.actor))))
        throw problems.invalid({
          duplicateOf: 'Another case is marked as a duplicate of this one. Change that first',
        })
    }
    const isRepeat =
      current.classification === classification &&
      current.duplicateOf === duplicateOf &&
      current.decidedBy === decidedBy &&
      current.lastEvent.note === reason
    if (isRepeat) return null
    return {
      after: { ...current, classification, duplicateOf, decidedBy },
      event: { kind: 'classified', classification, note: reason, keptId: kept?.id },
    }
  })
}
