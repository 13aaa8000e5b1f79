import { z } from 'zod'
import { serverCaseSchema } from '../api'
import { pageSchema } from '../inputs'

export const MAX_SEARCH_TOTAL = 5000

export const casePageSchema = pageSchema(serverCaseSchema).extend({
  total: z.number().optional().describe('On the first page: how many cases match'),
  moreThanTotal: z
    .boolean()
    .optional()
    .describe(`A search stopped counting at ${MAX_SEARCH_TOTAL}`),
})

/** Enough for an app to tell whether an official's lists have changed. It names no case. */
export const attentionStateSchema = z.object({
  count: z.number(),
  deaths: z.number(),
  latest: z.string().nullable().describe('When a case last entered the list, or entered it again'),
  tag: z.string().describe('Changes with the list, and when any new case comes into view'),
})

export const caseCountsSchema = z.object({
  items: z.array(z.object({ conditionId: z.guid(), cases: z.number(), deaths: z.number() })),
})

export type CasePage = z.infer<typeof casePageSchema>
export type AttentionState = z.infer<typeof attentionStateSchema>
export type CaseCounts = z.infer<typeof caseCountsSchema>
