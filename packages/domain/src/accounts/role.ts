import { z } from 'zod'

/** Narrowest first. */
export const SCOPES = ['facility', 'district', 'province', 'national'] as const

export const roleSchema = z.object({
  id: z.guid(),
  name: z.string(),
  canApprove: z.boolean(),
  scope: z.enum(SCOPES),
})

export type Scope = (typeof SCOPES)[number]
export type Role = z.infer<typeof roleSchema>
