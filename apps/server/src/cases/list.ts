import {
  MAX_SEARCH_TOTAL,
  orderInFull,
  type CaseCounts,
  type CasePage,
  type CaseSort,
} from '@mcr/domain'
import { and, count, desc, inArray, max, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { caseInView, rowByRow } from '../access/rules'
import type { Context } from '../context'
import type { Db } from '../db/connection'
import { cases, conditions, facilities, RUN_LENGTH, runOf } from '../db/schema'
import { readByStretch, STRETCH } from '../db/stretches'
import { pageOf } from '../http/paging'
import { problems } from '../http/problems'
import { inOrderOfNeed } from './attentionList'
import { casesSeenBy, diagnosedWithin } from './filter'
import type { CaseQuery, Listed } from './query'
import { readServerCases } from './records'
import { foundBy } from './search'

/** What each order sorts by before the serial number, and the cursor's name for it. */
const SORT_KEYS: Partial<Record<CaseSort, { column: SQLWrapper; field: 'day' | 'name' }>> = {
  diagnosis: { column: cases.diagnosisDate, field: 'day' },
  patient: { column: cases.sortName, field: 'name' },
  condition: { column: conditions.name, field: 'name' },
  facility: { column: facilities.name, field: 'name' },
}

/** A search finds all of its matches before it sorts them, and so counts them on the way. */
const isSearch = ({ q, patientId }: CaseQuery): boolean => Boolean(q || patientId)

/** Counting a name's every bearer takes longer than finding the newest, so this stops early. */
const isCountLimited = (query: CaseQuery): boolean =>
  Boolean(query.q) && !query.patientId && !query.attention && orderInFull(query).sort === 'received'

/** Skips each run with no case of those days, where a plain query would pass every newer case. */
function newestOfDays(days: SQL, where: SQL | undefined, { cursor, limit }: CaseQuery): SQL {
  const newest = sql`least((select ${max(cases.serial)} from ${cases}), ${cursor?.serial ?? null})`
  const runs = sql`generate_series(${runOf(newest)}, 0, -1)`
  const inRun = sql`select id, serial from ${cases}
    where exists (select from ${cases} where ${runOf(cases.serial)} = ${STRETCH} and ${days})
      and serial >= ${STRETCH} * ${RUN_LENGTH} and serial < (${STRETCH} + 1) * ${RUN_LENGTH}
      and ${where}
    order by serial desc`
  return readByStretch(runs, inRun, limit + 1)
}

function sortedRows(matching: SQL, query: CaseQuery): SQL {
  const { cursor, limit } = query
  const { sort, order } = orderInFull(query)
  const key = SORT_KEYS[sort]
  const [direction, beyond] = order === 'asc' ? [sql`asc`, sql`>`] : [sql`desc`, sql`<`]
  const pastCursor =
    cursor &&
    (key
      ? sql`(${key.column}, ${cases.serial}) ${beyond} (${cursor[key.field]}, ${cursor.serial})`
      : sql`${cases.serial} ${beyond} ${cursor.serial}`)
  const where = and(matching, pastCursor)
  const days = diagnosedWithin(query)
  if (days && !key && !isSearch(query) && order === 'desc') return newestOfDays(days, where, query)

  // `offset 0` keeps PostgreSQL from walking every case in order to find a few.
  const [counting, matchesFirst] = isSearch(query)
    ? [
        sql`, count(*) over ()::int as total`,
        isCountLimited(query) ? sql`limit ${MAX_SEARCH_TOTAL + 1}` : sql`offset 0`,
      ]
    : []
  const keyName = key && sql.identifier(key.field)
  return sql`
    select * ${counting} from (
      select ${cases.id}, ${cases.serial} ${key && sql`, ${key.column} as ${keyName}`}
      from ${cases}
      left join ${conditions} on ${conditions.id} = ${cases.conditionId}
      left join ${facilities} on ${facilities.id} = ${cases.facilityId}
      where ${where} ${matchesFirst}
    ) as matching
    order by ${key && sql`${keyName} ${direction},`} serial ${direction}
    limit ${limit + 1}`
}

async function inSortedOrder(db: Db, matching: SQL, query: CaseQuery): Promise<Listed[]> {
  const { rows } = await db.execute<{ row: Omit<Listed, 'place'> & Listed['place'] }>(
    sql`select to_json(sorted) as row from (${sortedRows(matching, query)}) as sorted`,
  )
  return rows.map(({ row: { id, total, ...place } }) => ({ id, total, place }))
}

async function readPage(
  context: Context,
  actor: Actor,
  listed: Listed[],
  limit: number,
): Promise<CasePage> {
  const { items: chosen, nextCursor } = pageOf(listed, limit, ({ place }) => place)
  const ids = chosen.map(({ id }) => id)
  // The view is checked again, since a case may have moved to another facility meanwhile.
  const where = and(inArray(cases.id, ids), rowByRow(sql`${caseInView(actor)}`))
  const found = ids.length ? await readServerCases(context, actor, { where, limit }) : []
  const items = found.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
  return { items, nextCursor, total: listed[0]?.total ?? 0 }
}

export async function listCases(
  context: Context,
  actor: Actor,
  query: CaseQuery,
): Promise<CasePage> {
  const { db } = context
  const { attention, sort, cursor, limit } = query
  const byNeed = attention && !sort
  const field = byNeed ? 'waiting' : sort && SORT_KEYS[sort]?.field
  if (field && cursor && !(field in cursor))
    throw problems.invalid({ cursor: 'Must be the nextCursor of a page in the same order' })

  const { q, ...rest } = query
  const seen = await casesSeenBy(db, actor, byNeed ? { ...rest, attention: undefined } : rest)
  const matching = q ? sql`${seen} and ${foundBy(q)}` : seen
  const choosing = byNeed
    ? inOrderOfNeed(db, actor, matching, query)
    : inSortedOrder(db, matching, query)
  if (q && isCountLimited(query) && ((await choosing)[0]?.total ?? 0) > MAX_SEARCH_TOTAL) {
    // So many cases match that reading them in order soon fills a page.
    const listed = await inSortedOrder(db, sql`${seen} and ${rowByRow(foundBy(q))}`, rest)
    const { items, nextCursor } = await readPage(context, actor, listed, limit)
    return { items, nextCursor, ...(!cursor && { total: MAX_SEARCH_TOTAL, moreThanTotal: true }) }
  }
  const [page, total = page.total] = await Promise.all([
    choosing.then(listed => readPage(context, actor, listed, limit)),
    cursor || byNeed || isSearch(query) ? undefined : db.$count(cases, matching),
  ])
  return { ...page, total: cursor ? undefined : total }
}

/** The commonest condition first. */
export const countByCondition = (db: Db, matching: SQL): Promise<CaseCounts['items']> =>
  db
    .select({
      conditionId: cases.conditionId,
      cases: count(),
      deaths: sql<number>`count(*) filter (where ${cases.countedDeath})::int`,
    })
    .from(cases)
    .where(matching)
    .groupBy(cases.conditionId)
    .orderBy(desc(count()), cases.conditionId)
