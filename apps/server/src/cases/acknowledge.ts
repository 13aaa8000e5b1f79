import type { Acknowledged, AcknowledgeRequest, AttentionReason } from '@mcr/domain'
import { and, inArray, notInArray } from 'drizzle-orm'
import { breadthOf } from '../access/actor'
import { caseOverseen } from '../access/rules'
import { recordAudit } from '../audit/trail'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { attentionItems as items, cases } from '../db/schema'
import { problems } from '../http/problems'
import { isOpenFor } from './attention'
import { lockOverseen, showCase } from './decide'
import { idsOf, readServerCases } from './records'
import { saveChanges, type Change, type ChangedBy } from './saveChanges'
import type { StoredCase } from './state'

/** Seeing these is not enough: they wait for a decision, or for a new reporter. */
const NEED_ACTION: AttentionReason[] = ['proposedChange', 'stranded']

const idOf = ({ id }: { id: string }): string => id

async function markSeen(tx: Db, by: ChangedBy, seen: StoredCase[], note: string): Promise<void> {
  const { actor } = by
  const cleared = await tx
    .update(items)
    .set({ upTo: breadthOf(actor.role) - 1 })
    .where(
      and(
        inArray(items.caseId, seen.map(idOf)),
        notInArray(items.reason, NEED_ACTION),
        isOpenFor(actor),
      ),
    )
    .returning({ id: items.caseId })
  const isRepeat = ({ id, lastEvent }: StoredCase): boolean =>
    !cleared.map(idOf).includes(id) &&
    lastEvent.kind === 'acknowledged' &&
    lastEvent.byUserId === actor.id &&
    lastEvent.note === note
  const changes = seen
    .filter(stored => !isRepeat(stored))
    .map((before): Change => ({ before, after: before, event: { kind: 'acknowledged', note } }))
  if (changes.length) await saveChanges(tx, by, changes)
}

/** One case that has changed or moved away does not hold up the others. */
export async function acknowledgeCases(
  context: Context,
  by: ChangedBy,
  { cases: named, note }: AcknowledgeRequest,
): Promise<Acknowledged> {
  const isAsSeen = (stored: StoredCase): boolean =>
    named.some(({ id, version }) => id === stored.id && version === stored.version)
  const found = await context.db.transaction(async tx => {
    const locked = await lockOverseen(tx, by.actor, named.map(idOf))
    await markSeen(tx, by, locked.filter(isAsSeen), note)
    return locked
  })

  const acknowledged = found.filter(isAsSeen).map(idOf)
  const staleIds = found.map(idOf).filter(id => !acknowledged.includes(id))
  if (!found.length) throw problems.notFound('case')
  if (!staleIds[0]) return { acknowledged, stale: [] }
  if (!acknowledged.length) throw problems.staleVersion(await showCase(context, by, staleIds[0]))

  const where = and(inArray(cases.id, staleIds), caseOverseen(by.actor))
  const stale = await readServerCases(context, by.actor, { where, limit: staleIds.length })
  await recordAudit(context.db, { ...by.stamp, action: 'case.list', ...idsOf(stale) })
  return { acknowledged, stale }
}
