import { dayField, uuidField, type CaseChanges, type HeldCase, type Page } from '@mcr/domain'
import { and, asc, desc, eq, gte, lt, lte, max, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { fewFacilitiesInView } from '../access/fewFacilities'
import { caseInView } from '../access/rules'
import type { Context } from '../context'
import { cases, RUN_LENGTH, runOf } from '../db/schema'
import { readByStretch, STRETCH } from '../db/stretches'
import { cursorField, limitField, pageOf } from '../http/paging'
import { changedBetween, changedSinceField, syncPointNow, syncPointSchema } from '../sync/syncPoint'
import { readCaseRecords, readHeldCases } from './records'

const placeSchema = z.object({
  serial: z.int().min(0),
  /** In the changes feed: the last row's transaction, and the point taken for the first page. */
  feed: z.object({ changedIn: z.string().regex(/^\d{1,18}$/), until: syncPointSchema }).optional(),
})

export const caseQuerySchema = z.object({
  facilityId: uuidField().optional(),
  conditionId: uuidField().optional(),
  from: dayField().optional().describe('The first diagnosis day'),
  to: dayField().optional().describe('The last diagnosis day'),
  mine: z.enum(['true', 'false'], 'Must be true or false').optional(),
  changedSince: changedSinceField.optional().describe('Gives whole records, and a syncPoint'),
  limit: limitField(),
  cursor: cursorField(placeSchema),
})

type CaseQuery = z.infer<typeof caseQuerySchema>

const diagnosedWithin = ({ from, to }: CaseQuery): SQL | undefined =>
  and(
    from ? gte(cases.diagnosisDate, from) : undefined,
    to ? lte(cases.diagnosisDate, to) : undefined,
  )

const matching = (actor: Actor, query: CaseQuery): SQL | undefined =>
  and(
    query.mine === 'true' ? eq(cases.createdBy, actor.id) : undefined,
    query.facilityId ? eq(cases.facilityId, query.facilityId) : undefined,
    query.conditionId ? eq(cases.conditionId, query.conditionId) : undefined,
    diagnosedWithin(query),
  )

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
): Promise<Page<HeldCase>> {
  const { cursor, limit } = query
  const days = diagnosedWithin(query)
  const few = actor.permissions.includes('review')
    ? await fewFacilitiesInView(context.db, actor)
    : null
  const where = and(
    caseInView(actor, few),
    matching(actor, query),
    cursor && lt(cases.serial, cursor.serial),
  )
  const rows = await readHeldCases(context, {
    where: days ? newestOfDays(days, where, query) : where,
    orderBy: [desc(cases.serial)],
    limit: limit + 1,
  })
  return pageOf(rows, limit, ({ serial }) => ({ serial }))
}

/** Every page gives the first one's sync point, so what changes meanwhile comes the next time. */
export async function listChanges(
  context: Context,
  actor: Actor,
  query: CaseQuery,
  since: string,
): Promise<CaseChanges> {
  const { cursor, limit } = query
  const until = cursor?.feed?.until ?? (await syncPointNow(context.db, actor))
  const rows = await readCaseRecords(context, {
    where: and(
      caseInView(actor),
      matching(actor, query),
      changedBetween(cases.changedIn, since, until),
      cursor?.feed &&
        sql`(${cases.changedIn}, ${cases.serial}) > (${cursor.feed.changedIn}::xid8, ${cursor.serial})`,
    ),
    orderBy: [asc(cases.changedIn), asc(cases.serial)],
    limit: limit + 1,
  })
  const page = pageOf(rows, limit, ({ serial, changedIn }) => ({
    serial,
    feed: { changedIn, until },
  }))
  return { ...page, syncPoint: until }
}
