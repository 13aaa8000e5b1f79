import { z } from 'zod'
import { USER_STATUSES } from '../accounts/user'

/** Someone in an approver's scope. */
export const staffMemberSchema = z.object({
  id: z.guid(),
  username: z.string(),
  fullName: z.string(),
  jobTitle: z.string(),
  phone: z.string(),
  roleId: z.guid(),
  status: z.enum(USER_STATUSES),
  activeFacilityId: z.guid(),
  /** Links in the approver's scope, home first. A list gives only the first three. */
  facilityIds: z.array(z.guid()),
  /** All links, in scope or not. */
  linkCount: z.number(),
  lastContactAt: z.string().nullable(),
})

export const staffDetailSchema = staffMemberSchema.extend({
  mayUnlink: z.boolean(),
  /** Null when this approver may give a reset code. */
  whyNoResetCode: z.string().nullable(),
})

export const resetCodeSchema = z.object({ code: z.string(), expiresAt: z.string() })

export type StaffMember = z.infer<typeof staffMemberSchema>
export type StaffDetail = z.infer<typeof staffDetailSchema>
export type ResetCode = z.infer<typeof resetCodeSchema>
