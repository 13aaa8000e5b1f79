import { z } from 'zod'
import { addToDay, weekStartOf, type Day } from '../dates'
import { dayField } from '../inputs'
import { undatedFilterSchema } from './filters'
import { subjectSchema } from './places'
import { signalsSchema } from './signal'
import { countsSchema, facilityCountsSchema } from './summary'

export const EARLIER_WEEKS_IN_REPORT = 4

/** Its Monday. */
export const lastFullWeek = (today: Day): Day => addToDay(weekStartOf(today), -7)

export const weeklyReportQuerySchema = undatedFilterSchema.extend({
  week: dayField().optional().describe('Any day of the week; the last full week by default'),
})

const weekRowSchema = subjectSchema.extend({
  ...countsSchema.omit({ recent: true }).shape,
  earlier: z.array(z.number()).describe('The cases of each of the 4 weeks before, oldest first'),
})

export const weeklyReportSchema = z.object({
  from: z.string(),
  to: z.string(),
  all: weekRowSchema,
  byCondition: z.array(weekRowSchema),
  signals: signalsSchema,
  facilities: facilityCountsSchema,
  outOfContact: z.array(z.string()).describe('The names of the facilities that are, today'),
})

export type WeeklyReportQuery = z.infer<typeof weeklyReportQuerySchema>
export type WeekRow = z.infer<typeof weekRowSchema>
export type WeeklyReport = z.infer<typeof weeklyReportSchema>
