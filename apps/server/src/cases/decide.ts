import type { CaseRecord } from '@mcr/domain'
import { and, inArray } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { caseOverseen } from '../access/rules'
import { recordAudit } from '../audit/trail'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'
import { problems } from '../http/problems'
import { idsOf, readCaseRecord } from './records'
import { saveChanges, type Change, type ChangedBy } from './saveChanges'
import { lockCases, type StoredCase } from './state'

/** Locks the cases, and gives those that the actor oversees. */
export async function lockOverseen(tx: Db, actor: Actor, ids: string[]): Promise<StoredCase[]> {
  const found = await lockCases(tx, ids)
  const overseen = await tx
    .select({ id: cases.id })
    .from(cases)
    .where(and(inArray(cases.id, ids), caseOverseen(actor)))
  return found.filter(stored => overseen.some(({ id }) => id === stored.id))
}

/** Reads a case for someone to look at, and audits that. */
export async function showCase(context: Context, by: ChangedBy, id: string): Promise<CaseRecord> {
  const record = await readCaseRecord(context, id, by.actor)
  if (!record) throw problems.notFound('case')
  await recordAudit(context.db, { ...by.stamp, action: 'case.read', ...idsOf([record]) })
  return record
}

interface Subject {
  id: string
  /** The version that the decision was made on. */
  version?: number
  /** Another case that must not change meanwhile. */
  otherId?: string | null
}

/** Throws to refuse. Gives null when the case is already as wanted, as after a double tap. */
type Decision = (
  current: StoredCase,
  tx: Db,
  other: StoredCase | undefined,
) => Promise<Omit<Change, 'before'> | null>

/** Makes a decision on one case, and gives the case as it then is. A stale one is refused with it. */
export async function decide(
  context: Context,
  by: ChangedBy,
  { id, version, otherId }: Subject,
  decision: Decision,
): Promise<CaseRecord> {
  const outcome = await context.db.transaction(async tx => {
    const found = await lockOverseen(tx, by.actor, otherId ? [id, otherId] : [id])
    const [before, other] = [id, otherId].map(wanted => found.find(one => one.id === wanted))
    if (!before) throw problems.notFound('case')
    if (version !== undefined && version !== before.version) return 'stale'
    const change = await decision(before, tx, other)
    if (!change) return 'unchanged'
    // The change's own audit entry covers this reading of the case.
    await saveChanges(tx, by, [{ ...change, before }])
    return readCaseRecord({ ...context, db: tx }, id, by.actor)
  })
  if (typeof outcome === 'object') return outcome
  const record = await showCase(context, by, id)
  if (outcome === 'stale') throw problems.staleVersion(record)
  return record
}
