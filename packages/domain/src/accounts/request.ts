import { z } from 'zod'
import { TEXT_LIMITS } from '../limits'
import { choiceField, requiredTextField, uuidField } from '../inputs'

/** `facility` moves the home facility; `link` adds one. Only an administrator makes `newUser`. */
export const REQUEST_TYPES = ['newUser', 'facility', 'role', 'link'] as const
export const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const

export const newRequestSchema = z
  .object({
    type: choiceField(['facility', 'role', 'link']),
    targetFacilityId: uuidField().nullish(),
    targetRoleId: uuidField().nullish(),
    /** With `link`, an official asks for a standing link to all of her area. */
    wholeArea: z.boolean('Must be true or false').optional(),
    justification: requiredTextField(TEXT_LIMITS.longText, 'Say why you need this'),
  })
  .refine(({ type, targetRoleId }) => type !== 'role' || targetRoleId, {
    path: ['targetRoleId'],
    error: 'Choose the role',
  })
  .refine(
    ({ type, targetFacilityId, wholeArea }) =>
      type === 'role' || targetFacilityId || (type === 'link' && wholeArea),
    {
      path: ['targetFacilityId'],
      error: 'Choose the facility',
    },
  )

export const rejectionSchema = z.object({
  reason: requiredTextField(TEXT_LIMITS.longText, 'Give a reason'),
})

export const accessRequestSchema = z.object({
  id: z.guid(),
  type: z.enum(REQUEST_TYPES),
  requesterId: z.guid(),
  requester: z.object({
    username: z.string(),
    fullName: z.string(),
    email: z.string(),
    phone: z.string(),
    jobTitle: z.string(),
    practiceNumber: z.string(),
    roleId: z.guid(),
    activeFacilityId: z.guid(),
  }),
  targetRoleId: z.guid().nullable(),
  targetFacilityId: z.guid().nullable(),
  /** A district, a province or the country, for a link to the whole of it. */
  targetArea: z.string().nullable(),
  /** Everywhere that approval would let the requester act. */
  appliesTo: z.object({ facilityIds: z.array(z.guid()), areas: z.array(z.string()) }),
  justification: z.string(),
  status: z.enum(REQUEST_STATUSES),
  createdAt: z.string(),
  decidedBy: z.guid().nullable(),
  reason: z.string().nullable(),
  decidedAt: z.string().nullable(),
})

export type RequestType = (typeof REQUEST_TYPES)[number]
export type NewRequest = z.infer<typeof newRequestSchema>
export type AccessRequest = z.infer<typeof accessRequestSchema>
