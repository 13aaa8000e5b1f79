import { caseFilterSchema, caseOrderSchema, dayField, uuidField } from '@mcr/domain'
import { and, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Actor } from '../access/actor'
import { ownCase } from '../access/rules'
import { cursorField, limitField } from '../http/paging'
import { changedSinceField, syncPointSchema } from '../sync/syncPoint'
import { casesMatching } from './filter'

/** Where the last page ended, in whichever order it was read. */
const placeSchema = z.object({
  serial: z.int().min(0),
  day: dayField().optional(),
  name: z
    .string()
    .regex(/^[^\0]*$/)
    .optional(),
  /** In Needs attention: the conditions met so far, of which the last may have more rows. */
  waiting: z
    .object({ conditionIds: z.array(uuidField()).min(1), alive: z.boolean(), since: z.int() })
    .optional(),
  /** In the changes feed: the last row's transaction, and the point taken for the first page. */
  feed: z.object({ changedIn: z.string().regex(/^\d{1,18}$/), until: syncPointSchema }).optional(),
})

export const caseQuerySchema = caseFilterSchema.extend({
  ...caseOrderSchema.shape,
  changedSince: changedSinceField.optional().describe('Gives whole records, and a syncPoint'),
  limit: limitField(),
  cursor: cursorField(placeSchema),
})

export type CaseQuery = z.infer<typeof caseQuerySchema>

/** A case chosen for a page, before it is read. */
export type Listed = {
  id: string
  place: z.infer<typeof placeSchema>
  /** How many cases match, where choosing the page counted them anyway. */
  total?: number
}

/** The query's filters, which say nothing of what the actor may see. */
export const matching = (actor: Actor, query: CaseQuery): SQL | undefined =>
  and(query.mine ? ownCase(actor) : undefined, casesMatching(query))
