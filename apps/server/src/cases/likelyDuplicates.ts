import { DUPLICATE_WINDOW_DAYS, isLikelyDuplicate, type CaseContent } from '@mcr/domain'
import { and, inArray, isNotNull, or, sql } from 'drizzle-orm'
import type { Db } from '../db/connection'
import { attentionItems as items, cases, caseVersions } from '../db/schema'
import { readStoredCases } from './state'

/** A folder number such as "none" can be shared by any number of cases. The earliest are taken. */
const MOST_FOR_ONE_CASE = 10

/** A condition on `cases`: it is counted, or may be once an official has verified it. */
export const MAY_COUNT = sql`(${cases.counted} or ${cases.classification} = 'unverified' and not ${cases.withdrawn})`

type Notified = { id: string; content: CaseContent }

/** For each of some stored cases, the ids of its likely duplicates at any facility. */
export async function findLikelyDuplicates(db: Db, some: Notified[]): Promise<string[][]> {
  // `offset 0` makes PostgreSQL start from the patient, and not from a month of the condition.
  const { rows } = await db.execute<Notified & { of: string }>(sql`
    select own.id as of, other.id,
      (select content from ${caseVersions} where case_id = other.id and version = other.content_version)
    from ${cases} as own, lateral (
      select * from (
        select id, serial, content_version, condition_id, diagnosis_date from ${cases}
        where identity_keys && own.identity_keys or patient_id = own.patient_id offset 0) as same
      where id <> own.id and condition_id = own.condition_id
        and abs(diagnosis_date - own.diagnosis_date) <= ${DUPLICATE_WINDOW_DAYS}
      order by serial limit ${MOST_FOR_ONE_CASE}) as other
    where own.id in ${some.map(({ id }) => id)}`)
  return some.map(({ id, content }) =>
    rows.filter(row => row.of === id && isLikelyDuplicate(content, row.content)).map(row => row.id),
  )
}

/** Brings the later case of each likely pair to officials' attention, once. */
export async function flagDuplicates(db: Db, id: string, otherIds: string[] = []): Promise<void> {
  if (!otherIds.length) return
  const ids = [id, ...otherIds]
  await db.execute(sql`
    insert into ${items} (case_id, other_case_id, facility_id, reason, since)
    select later.id, earlier.id, later.facility_id, 'likelyDuplicate',
      greatest(later.accepted_at, earlier.accepted_at)
    from ${cases} as later join ${cases} as earlier on earlier.serial < later.serial
    where later.id in ${ids} and earlier.id in ${ids} and ${id} in (later.id, earlier.id)
    order by 1, 2 on conflict do nothing`)
}

/** Finds and flags the likely duplicates of a case whose new content may also have ended some. */
export async function reviewLikelyDuplicates(db: Db, changed: Notified): Promise<void> {
  const isPairWith = (ids: string[]) =>
    and(
      isNotNull(items.otherCaseId),
      or(inArray(items.caseId, ids), inArray(items.otherCaseId, ids)),
    )
  // Read before the search, so that a pair which another case makes meanwhile is left alone.
  const pairs = await db
    .select()
    .from(items)
    .where(isPairWith([changed.id]))
  const [others = []] = await findLikelyDuplicates(db, [changed])
  await flagDuplicates(db, changed.id, others)

  const unfound = pairs
    .flatMap(({ caseId, otherCaseId }) => (caseId === changed.id ? (otherCaseId ?? []) : caseId))
    .filter(id => !others.includes(id))
  if (!unfound.length) return
  // The search has a limit, so a pair that it left out may still hold.
  const ended = (await readStoredCases(db, unfound))
    .filter(({ content }) => !isLikelyDuplicate(changed.content, content))
    .map(({ id }) => id)
  if (ended.length) await db.delete(items).where(and(isPairWith([changed.id]), isPairWith(ended)))
}
