import type { AccessRequest, RequestType, Role } from '@mcr/domain'
import type { ReferenceLookUps } from '@/hooks/useReference'
import type { Tone } from './theme'

export const REQUEST_TYPE_LABELS: Record<RequestType, string> = {
  newUser: 'New user',
  facility: 'Home facility',
  role: 'Role change',
  link: 'Facility link',
}

export const REQUEST_STATUS: Record<AccessRequest['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
}

/** The role or the place that is asked for; a new user asks for both. */
export const targetOf = (request: AccessRequest, reference: ReferenceLookUps): string =>
  [
    request.targetRoleId && reference.roleById(request.targetRoleId)?.name,
    request.targetFacilityId && reference.facilityById(request.targetFacilityId)?.name,
    request.targetArea && `All of ${request.targetArea}`,
  ]
    .filter(Boolean)
    .join(', ') || REQUEST_TYPE_LABELS[request.type]

export function whatRoleSees({ scope, canOversee, canApprove }: Role): string {
  const area = scope === 'district' || scope === 'province' ? ` in the ${scope}` : ''
  const cases = canOversee ? `All cases at linked facilities${area}` : 'Own cases'
  return canApprove ? `${cases}, and requests and staff` : cases
}
