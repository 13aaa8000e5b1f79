import { dayField, uuidField } from '@mcr/domain'
import { and, eq, gte, lte, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { cases } from '../db/schema'
import { cursorField, limitField } from '../http/paging'
import { changedSinceField, syncPointSchema } from '../sync/syncPoint'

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

export type CaseQuery = z.infer<typeof caseQuerySchema>

export const diagnosedWithin = ({ from, to }: CaseQuery): SQL | undefined =>
  and(
    from ? gte(cases.diagnosisDate, from) : undefined,
    to ? lte(cases.diagnosisDate, to) : undefined,
  )

/** The query's filters, which say nothing of what the actor may see. */
export const matching = (actor: Actor, query: CaseQuery): SQL | undefined =>
  and(
    query.mine === 'true' ? eq(cases.createdBy, actor.id) : undefined,
    query.facilityId ? eq(cases.facilityId, query.facilityId) : undefined,
    query.conditionId ? eq(cases.conditionId, query.conditionId) : undefined,
    diagnosedWithin(query),
  )
