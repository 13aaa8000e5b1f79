import { z } from 'zod'
import { choiceField } from '../inputs'
import type { CaseFilter } from '../lists'
import { AGE_GROUPS } from '../numbers'
import { BAR_SPANS, barSchema, CURVE_DATES } from './curve'
import { countedFilterSchema } from './filters'
import { PLACE_LEVELS, subjectSchema } from './places'

export const OUT_OF_CONTACT_DAYS = 7
/** A withdrawn case is left out as withdrawn, whatever its classification. */
export const LEFT_OUT_REASONS = ['withdrawn', 'notACase', 'duplicate', 'unverified'] as const

export const summaryViewSchema = z
  .object({
    per: choiceField(BAR_SPANS).describe('By default, days for up to 3 months'),
    dateOf: choiceField(CURVE_DATES).describe("The curve's date; diagnosis by default"),
    by: choiceField(PLACE_LEVELS).describe('By default, the largest places that divide the cases'),
  })
  .partial()

export const summaryQuerySchema = countedFilterSchema.extend(summaryViewSchema.shape)

export const countsSchema = z.object({
  total: z.number(),
  deaths: z.number(),
  onTime: z.number().describe('How many were first received by the deadline'),
  recent: z.number().describe("How many were diagnosed in the period's last 7 days"),
})

export const countedRowSchema = subjectSchema.extend({
  ...countsSchema.shape,
  within: subjectSchema.optional().describe("A facility's sub-district"),
})

export const facilityCountsSchema = z.object({
  total: z.number().describe('Open facilities in view, and closed ones with cases'),
  notifying: z.number(),
  outOfContact: z.number(),
})

export const facilityActivitySchema = subjectSchema.extend({
  total: z.number(),
  outOfContact: z.boolean(),
})

export const summarySchema = countsSchema.extend({
  ...summaryViewSchema.required().shape,
  recentFrom: z.string(),
  medianDaysToNotify: z.number().nullable(),
  leftOut: z.number(),
  leftOutAs: z.array(z.object({ reason: z.enum(LEFT_OUT_REASONS), total: z.number() })),
  facilities: facilityCountsSchema,
  curve: z.array(barSchema),
  offCurve: z.number().describe('Cases whose date is missing, or before the first bar'),
  undated: z.number().describe('Those of them whose date is missing'),
  byCondition: z.array(countedRowSchema),
  byPlace: z.array(countedRowSchema),
  byAge: z.array(
    z.object({
      ageGroup: z.enum(AGE_GROUPS),
      female: z.number(),
      male: z.number(),
      unknown: z.number(),
      deaths: z.number(),
    }),
  ),
})

export type SummaryQuery = z.infer<typeof summaryQuerySchema>
export type Counts = z.infer<typeof countsSchema>
export type CountedRow = z.infer<typeof countedRowSchema>
export type FacilityCounts = z.infer<typeof facilityCountsSchema>
export type FacilityActivity = z.infer<typeof facilityActivitySchema>
export type Summary = z.infer<typeof summarySchema>

export const filterOfLeftOut = (reason: (typeof LEFT_OUT_REASONS)[number]): CaseFilter =>
  reason === 'withdrawn'
    ? { counted: false, withdrawn: true }
    : { counted: false, withdrawn: false, classification: reason }
