import { DUPLICATE_WINDOW_DAYS, isLikelyDuplicate, type CaseContent } from '@mcr/domain'
import { and, eq, notInArray, or, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { attentionItems as items, cases, caseVersions } from '../db/schema'

/** A folder number such as "none" can be shared by any number of cases. */
const MOST_FOR_ONE_CASE = 10

/** A condition on `cases`: it is counted, or may be once an official has verified it. */
export const MAY_COUNT = sql`(${cases.counted} or ${cases.classification} = 'unverified' and not ${cases.withdrawn})`

type Notified = { id: string; content: CaseContent }

/** For each stored case, the ids of its likely duplicates at any facility. */
export async function findLikelyDuplicates(db: Db, some: readonly Notified[]): Promise<string[][]> {
  // `offset 0` makes PostgreSQL start from the patient, and not from a month of the condition.
  const { rows } = await db.execute<Notified & { of: string }>(sql`
    select own.id as of, other.id, (select content from ${caseVersions}
      where case_id = other.id and version = other.content_version)
    from ${cases} as own, lateral (
      select * from (
        select id, content_version, condition_id, diagnosis_date from ${cases}
        where identity_keys && own.identity_keys or patient_id = own.patient_id offset 0) as same
      where id <> own.id and condition_id = own.condition_id
        and abs(diagnosis_date - own.diagnosis_date) <= ${DUPLICATE_WINDOW_DAYS}
      limit ${MOST_FOR_ONE_CASE}) as other
    where own.id in ${some.map(({ id }) => id)}`)
  return some.map(({ id, content }) =>
    rows.filter(row => row.of === id && isLikelyDuplicate(content, row.content)).map(row => row.id),
  )
}

/**
 * Brings the later case of each likely pair to officials' attention, once. Call it after the commit,
 * so that of two cases that arrive at the same moment at least one finds the other.
 */
export async function flagLikelyDuplicates(db: Db, some: readonly Notified[]): Promise<string[][]> {
  const found = await findLikelyDuplicates(db, some)
  const pairs = some.flatMap(({ id }, n) => found[n]?.map(other => ({ pair: [id, other] })) ?? [])
  if (pairs.length)
    await db.execute(sql`
      insert into ${items} (case_id, other_case_id, facility_id, reason, since)
      select later.id, earlier.id, later.facility_id, 'likelyDuplicate',
        greatest(later.accepted_at, earlier.accepted_at)
      from json_to_recordset(${JSON.stringify(pairs)}::text::json) as pairs(pair uuid[]),
        lateral (select * from ${cases} where id = any(pair) order by serial + 0 limit 1) as earlier,
        lateral (select * from ${cases} where id = any(pair) and id <> earlier.id limit 1) as later
      order by 1, 2 on conflict do nothing`)
  return found
}

/** The same for a case with new content, which may also have ended earlier pairs. */
export async function reviewLikelyDuplicates(db: Db, changed: Notified): Promise<void> {
  const [others = []] = await flagLikelyDuplicates(db, [changed])
  const pairedWithAnother = (
    own: typeof items.caseId | typeof items.otherCaseId,
    other: typeof own,
  ) => and(eq(own, changed.id), notInArray(other, others))
  await db
    .delete(items)
    .where(
      and(
        eq(items.reason, 'likelyDuplicate'),
        or(
          pairedWithAnother(items.caseId, items.otherCaseId),
          pairedWithAnother(items.otherCaseId, items.caseId),
        ),
      ),
    )
}
