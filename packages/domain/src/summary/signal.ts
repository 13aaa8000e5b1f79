import { z } from 'zod'
import { dayField, pageSchema } from '../inputs'
import { undatedFilterSchema } from './filters'
import { subjectSchema } from './places'

/** With fewer, no week can be called unusual. */
export const LEAST_WEEKS_OF_HISTORY = 8

export const signalQuerySchema = undatedFilterSchema.extend({
  on: dayField().optional().describe('The last of the 7 days; today by default'),
})

export const signalSchema = z.object({
  conditionId: z.guid(),
  condition: z.string(),
  place: z.string().describe('The name of a facility, sub-district or district'),
  filter: subjectSchema.shape.filter.extend({ from: z.string(), to: z.string() }),
  cases: z.number(),
  usual: z.number().nullable().describe('The most cases of a usual 7 days. Null for a cluster'),
  usualFrom: z.number().nullable().describe('The fewest'),
})

export const signalsSchema = pageSchema(signalSchema).extend({
  shortHistory: z.array(z.string()).describe('The districts in which only clusters can be found'),
})

export type SignalQuery = z.infer<typeof signalQuerySchema>
export type Signal = z.infer<typeof signalSchema>
export type Signals = z.infer<typeof signalsSchema>
