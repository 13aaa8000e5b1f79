import { classificationOf } from '@mcr/domain'
import { inArray, sql } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import type { Stamp } from '../audit/trail'
import type { Db } from '../db/connection'
import { cases } from '../db/schema'
import type { CaseChange } from './changeRow'
import { decisionLapses, unlinksDuplicates } from './rules'
import { readStoredCases, type StoredCase } from './state'
import { changeWriter } from './store'

/** Who makes a change, from where and when. A request is one. */
export interface ChangedBy {
  actor: Actor
  stamp: Stamp
}

export type Change = Pick<CaseChange, 'after' | 'event' | 'phoneEvents'> & { before: StoredCase }

const lapseOf = (before: StoredCase): Change => ({
  before,
  after: {
    ...before,
    classification: classificationOf(before.content),
    decidedBy: null,
    duplicateOf: null,
  },
  // Naming whoever caused it would tell this case's reporter of a case that she cannot see.
  event: {
    kind: 'lapsed',
    classification: before.classification,
    byUserId: before.decidedBy ?? undefined,
  },
})

/** The one way to change cases that exist, which `lockCases` must have given. */
export async function saveChanges(tx: Db, by: ChangedBy, changes: Change[]): Promise<void> {
  const { stamp, actor } = by
  const writer = changeWriter(tx)
  const write = (some: Change[]) =>
    writer(some.map(change => ({ ...change, stamp, referenceData: actor.referenceData })))
  const written = await write(changes)

  const lapsed = changes.flatMap(({ before, after }, n) => [
    ...(decisionLapses(before, after) ? [before.id] : []),
    ...(written[n]?.counted && !unlinksDuplicates(before.content, after.content)
      ? []
      : before.duplicateIds),
  ])
  const lapses = lapsed.length ? (await readStoredCases(tx, lapsed)).map(lapseOf) : []
  if (lapses.length) await write(lapses)

  const keptIds = [...changes, ...lapses].flatMap(({ before, after }) =>
    [before, after].flatMap(({ duplicateOf }) => duplicateOf ?? []),
  )
  // A death on a duplicate counts at the case that was kept.
  const duplicateDied = sql`exists (select from ${cases} as duplicate
    where duplicate.duplicate_of = cases.id and duplicate.outcome = 'died' and not duplicate.withdrawn)`
  if (keptIds.length)
    await tx.update(cases).set({ duplicateDied }).where(inArray(cases.id, keptIds))
}
