import { z } from 'zod'

/** Narrowest first. */
export const SCOPES = ['facility', 'district', 'province', 'national'] as const

export const roleSchema = z.object({
  id: z.guid(),
  name: z.string(),
  canApprove: z.boolean(),
  /** Reads colleagues' cases: officials, and infection control. */
  canOversee: z.boolean().default(false),
  scope: z.enum(SCOPES),
})

export type Scope = (typeof SCOPES)[number]
export type Role = z.infer<typeof roleSchema>
