import type { ServerCase, Page } from '@mcr/domain'
import { and, desc, lt, max, sql, type SQL } from 'drizzle-orm'
import type { Actor } from '../access/actor'
import { fewFacilitiesInView } from '../access/fewFacilities'
import { caseInView } from '../access/rules'
import type { Context } from '../context'
import { cases, RUN_LENGTH, runOf } from '../db/schema'
import { readByStretch, STRETCH } from '../db/stretches'
import { pageOf } from '../http/paging'
import { diagnosedWithin, matching, type CaseQuery } from './query'
import { readServerCases } from './records'

/** Skips each run with no case of those days, where a plain query would pass every newer case. */
function newestOfDays(days: SQL, where: SQL | undefined, { cursor, limit }: CaseQuery): SQL {
  const newest = sql`least((select ${max(cases.serial)} from ${cases}), ${cursor?.serial ?? null})`
  const runs = sql`generate_series(${runOf(newest)}, 0, -1)`
  const inRun = sql`select id from ${cases}
    where exists (select from ${cases} where ${runOf(cases.serial)} = ${STRETCH} and ${days})
      and serial >= ${STRETCH} * ${RUN_LENGTH} and serial < (${STRETCH} + 1) * ${RUN_LENGTH}
      and ${where}
    order by serial desc`
  return sql`${cases.id} = any(array(${readByStretch(runs, inRun, limit + 1)}))`
}

/** Newest received first. */
export async function listCases(
  context: Context,
  actor: Actor,
  query: CaseQuery,
): Promise<Page<ServerCase>> {
  const { cursor, limit } = query
  const days = diagnosedWithin(query)
  const few = actor.permissions.includes('oversee')
    ? await fewFacilitiesInView(context.db, actor)
    : null
  const where = and(
    caseInView(actor, few),
    matching(actor, query),
    cursor && lt(cases.serial, cursor.serial),
  )
  const rows = await readServerCases(context, {
    where: days ? newestOfDays(days, where, query) : where,
    orderBy: [desc(cases.serial)],
    limit: limit + 1,
  })
  return pageOf(rows, limit, ({ serial }) => ({ serial }))
}
