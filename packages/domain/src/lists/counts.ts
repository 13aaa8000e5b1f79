import { z } from 'zod'

/** Enough for an app to tell whether an official's lists have changed. It names no case. */
export const attentionStateSchema = z.object({
  count: z.number(),
  deaths: z.number(),
  latest: z.string().nullable().describe('When a case last entered the list, or entered it again'),
  tag: z.string().describe('Changes whenever the list, or a case in it, does'),
  casesTag: z.string().describe('Changes when a new case of any kind comes into view'),
})

export const caseCountsSchema = z.object({
  items: z.array(z.object({ conditionId: z.guid(), cases: z.number(), deaths: z.number() })),
})

export type AttentionState = z.infer<typeof attentionStateSchema>
export type CaseCounts = z.infer<typeof caseCountsSchema>
