import { z } from 'zod'
import { roleSchema } from '../accounts/role'

export const CATEGORIES = ['category1', 'category2', 'category3', 'category4'] as const
export const FACILITY_TYPES = ['clinic', 'hospital', 'laboratory', 'other'] as const

export const conditionSchema = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  requiresSpecimen: z.boolean(),
  active: z.boolean(),
  /** Unofficial and not unique, so it is offered and never filled in unasked. */
  icd10: z.string().nullable(),
  synonyms: z.array(z.string()),
  /** The usual ones, offered while a case is recorded. */
  symptoms: z.array(z.string()).default([]),
})

export const facilitySchema = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  district: z.string(),
  province: z.string(),
  type: z.enum(FACILITY_TYPES),
  /** Who to phone about an urgent case: the sub-district's focal person. */
  notifyPhone: z.string().nullable(),
  subDistrict: z.string().nullable().default(null),
  registrationNumber: z.string().nullable().default(null),
  /** The facility's own contact number. */
  phone: z.string().nullable().default(null),
  /** A closed one keeps its cases and accepts queued ones, but is offered for nothing new. */
  active: z.boolean().default(true),
})

export const referenceSchema = z.object({
  conditions: z.array(conditionSchema),
  facilities: z.array(facilitySchema),
  roles: z.array(roleSchema),
  /** For facilities with no number of their own. */
  notifyPhone: z.string().nullable(),
})

export const notificationFormSchema = z.object({
  id: z.guid(),
  title: z.string(),
  category: z.string(),
  fileKey: z.string(),
  version: z.string(),
})

export type Category = (typeof CATEGORIES)[number]
export type Condition = z.infer<typeof conditionSchema>
export type Facility = z.infer<typeof facilitySchema>
export type Reference = z.infer<typeof referenceSchema>
export type NotificationForm = z.infer<typeof notificationFormSchema>
