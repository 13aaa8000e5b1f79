import { dayField, uuidField, type CaseChanges, type HeldCase, type Page } from '@mcr/domain'
import { and, asc, desc, eq, gte, lt, lte, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { caseInView } from '../access/rules'
import type { Context } from '../context'
import { cases } from '../db/schema'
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

const matching = (
  actor: Actor,
  { facilityId, conditionId, from, to, mine }: CaseQuery,
): SQL | undefined =>
  and(
    caseInView(actor),
    mine === 'true' ? eq(cases.createdBy, actor.id) : undefined,
    facilityId ? eq(cases.facilityId, facilityId) : undefined,
    conditionId ? eq(cases.conditionId, conditionId) : undefined,
    from ? gte(cases.diagnosisDate, from) : undefined,
    to ? lte(cases.diagnosisDate, to) : undefined,
  )

/** Newest received first. */
export async function listCases(
  context: Context,
  actor: Actor,
  query: CaseQuery,
): Promise<Page<HeldCase>> {
  const { cursor, limit } = query
  const rows = await readHeldCases(context, {
    where: and(matching(actor, query), cursor && lt(cases.serial, cursor.serial)),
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
