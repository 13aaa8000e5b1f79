import { wholeContent, type CaseContent, type CaseEvent } from '@mcr/domain'
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { attentionItems, caseEvents, cases, caseVersions } from '../db/schema'

type CaseRow = typeof cases.$inferSelect

/** What a change can set. Everything else about a case follows from this. */
export interface CaseState extends Pick<
  CaseRow,
  | 'id'
  | 'formerReference'
  | 'status'
  | 'version'
  | 'contentVersion'
  | 'createdBy'
  | 'assigneeId'
  | 'formerAssigneeIds'
  | 'createdAt'
  | 'submittedAt'
  | 'acceptedAt'
  | 'classification'
  | 'decidedBy'
  | 'duplicateOf'
> {
  /** Null for a new case that is to be given one. */
  reference: string | null
  content: CaseContent
}

/** A case as the rules for changing it need it. */
export interface StoredCase extends CaseRow {
  content: CaseContent
  /** The cases that are classified as duplicates of this one. */
  duplicateIds: string[]
  hasNeededAttention: boolean
  returnedAt: Date | null
  lastEvent: Pick<CaseEvent, 'kind' | 'byUserId' | 'note'>
}

export async function readStoredCases(db: Db, ids: string[]): Promise<StoredCase[]> {
  const rows = await db
    .select({
      ...getTableColumns(cases),
      content: caseVersions.content,
      duplicateIds: sql<string[]>`to_json(array(
        select id from ${cases} as duplicate where duplicate.duplicate_of = cases.id))`,
      hasNeededAttention: sql<boolean>`exists (select from ${attentionItems} where case_id = cases.id)`,
      returnedAt: sql`(select max(at) from ${caseEvents}
        where case_id = cases.id and kind = 'returned' and cases.status = 'returned')`.mapWith(
        caseEvents.at,
      ),
      lastEvent: sql<StoredCase['lastEvent']>`(
        select json_build_object('kind', kind, 'byUserId', by_user_id, 'note', note)
        from ${caseEvents} where case_id = cases.id order by position desc limit 1)`,
    })
    .from(cases)
    .innerJoin(
      caseVersions,
      and(eq(caseVersions.caseId, cases.id), eq(caseVersions.version, cases.contentVersion)),
    )
    .where(inArray(cases.id, ids))
  return rows.map(row => ({ ...row, content: wholeContent(row.content) }))
}

/**
 * Reads the cases, which no one else can then change until the transaction ends. A change may reach
 * the cases that are linked to them as duplicates, so those are locked too, always in one order.
 */
export async function lockCases(tx: Db, ids: string[]): Promise<StoredCase[]> {
  await tx.execute(sql`savepoint before_locks`)
  for (;;) {
    const { rows: locked } = await tx.execute<{ id: string }>(sql`
      select id from ${cases} where id = any(array(
        select unnest(array[id, duplicate_of]) from ${cases} where id in ${ids} or duplicate_of in ${ids}))
      order by id for no key update`)
    const stored = await readStoredCases(tx, ids)
    const reached = stored.flatMap(one => [one.id, one.duplicateOf ?? one.id, ...one.duplicateIds])
    if (reached.every(id => locked.some(row => row.id === id))) return stored
    // A case or a link was made while this waited. Locking it now would break the order.
    await tx.execute(sql`rollback to savepoint before_locks`)
  }
}
