import { z } from 'zod'
import { phoneField } from '../identity/phoneNumber'
import { TEXT_LIMITS } from '../limits'
import { requiredTextField, textField } from '../inputs'
import { facilitySchema } from '../reference/referenceData'
import { roleSchema, type Role } from './role'

export const USER_STATUSES = ['pending', 'active', 'suspended'] as const

/** `review` sees and returns the cases of others; `approve` decides requests. */
export type Permission = 'report' | 'review' | 'approve'

export const permissionsOf = (role: Pick<Role, 'scope' | 'canApprove'>): Permission[] => [
  'report',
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
  roleId: z.guid(),
  /** The role in force for this token. */
  role: roleSchema,
  /** An approved role that takes effect at the next sign-in. */
  nextRoleId: z.guid().nullable(),
  permissions: z.array(z.string()),
  status: z.enum(USER_STATUSES),
  activeFacilityId: z.guid(),
  /** The facilities of approved links. */
  facilities: z.array(facilitySchema),
})

export const normalUsername = (typed: string): string => typed.trim().toLowerCase()

export const credentialsSchema = z.object({
  username: requiredTextField(TEXT_LIMITS.username, 'Enter your username'),
  password: z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(TEXT_LIMITS.password, `Use at most ${TEXT_LIMITS.password} characters`),
})

export const signInAnswerSchema = z.object({
  accessToken: z.string(),
  expiresIn: z.number(),
  user: userSchema,
})

export const profileSchema = z.object({
  phone: phoneField(),
  email: textField(TEXT_LIMITS.email).refine(
    value => !value || (z.regexes.unicodeEmail.test(value) && /\.[^.@]+$/.test(value)),
    'Check the e-mail address',
  ),
  jobTitle: textField(TEXT_LIMITS.shortText),
})

export type User = z.infer<typeof userSchema>
export type Credentials = z.infer<typeof credentialsSchema>
export type SignInAnswer = z.infer<typeof signInAnswerSchema>
export type Profile = z.infer<typeof profileSchema>

export interface TokenClaims {
  sub: string
  iat: number
  exp: number
  permissions: Permission[]
}
