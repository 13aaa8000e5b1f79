import { z } from 'zod'
import { phoneField } from '../identity/phoneNumber'
import { TEXT_LIMITS } from '../limits'
import { emailField, textField } from '../inputs'
import { facilitySchema } from '../reference/referenceData'
import { roleSchema, type Role } from './role'

export const USER_STATUSES = ['pending', 'active', 'suspended'] as const

/**
 * `oversee` reads and counts the cases of others. `review` also returns, acknowledges, classifies
 * and reassigns them. `approve` decides requests and looks after staff.
 */
export type Permission = 'report' | 'oversee' | 'review' | 'approve'

export const permissionsOf = (role: Role): Permission[] => [
  'report',
  ...(role.canOversee ? (['oversee'] as const) : []),
  ...(role.scope === 'facility' ? [] : (['review'] as const)),
  ...(role.canApprove ? (['approve'] as const) : []),
]

export const userSchema = z.object({
  id: z.guid(),
  username: z.string(),
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  jobTitle: z.string(),
  practiceNumber: z.string().default(''),
  roleId: z.guid(),
  /** The role in force for this token. */
  role: roleSchema,
  /** An approved role that takes effect at the next sign-in. */
  nextRoleId: z.guid().nullable(),
  /** A role that was asked for, and waits for an approver. */
  requestedRoleId: z.guid().nullable().default(null),
  permissions: z.array(z.string()),
  status: z.enum(USER_STATUSES),
  activeFacilityId: z.guid(),
  /** The facilities of approved links. */
  facilities: z.array(facilitySchema),
  /** How many of her area's facilities an official is linked to. Null for everyone else. */
  area: z
    .object({
      name: z.string(),
      linked: z.number(),
      total: z.number(),
      /** True when facilities that open in the area are linked by themselves. */
      standing: z.boolean(),
    })
    .nullable()
    .default(null),
  /** True until the user replaces the password that an administrator gave. */
  passwordIssued: z.boolean().default(false),
  /** Who gave reset codes for this account in the last 30 days, newest first. */
  resetCodes: z
    .array(z.object({ issuedBy: z.string(), issuedAt: z.string(), used: z.boolean() }))
    .default([]),
})

export const signInAnswerSchema = z.object({
  accessToken: z.string(),
  expiresIn: z.number(),
  user: userSchema,
})

export const profileSchema = z.object({
  phone: phoneField(),
  email: emailField(),
  jobTitle: textField(TEXT_LIMITS.shortText),
  practiceNumber: textField(TEXT_LIMITS.identifier),
})

export type User = z.infer<typeof userSchema>
export type SignInAnswer = z.infer<typeof signInAnswerSchema>
export type Profile = z.infer<typeof profileSchema>

export interface TokenClaims {
  sub: string
  iat: number
  exp: number
  permissions: Permission[]
}
