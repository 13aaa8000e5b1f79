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

/** The role or the facility that is asked for; a new user asks for both. */
export const targetOf = (request: AccessRequest, reference: ReferenceLookUps): string =>
  [
    request.targetRoleId && reference.roleById(request.targetRoleId)?.name,
    request.targetFacilityId && reference.facilityById(request.targetFacilityId)?.name,
  ]
    .filter(Boolean)
    .join(', ') || REQUEST_TYPE_LABELS[request.type]

export const roleReach = ({ scope, canApprove }: Role): string =>
  (scope === 'facility' ? 'Own cases' : `Linked facilities' cases (${scope})`) +
  (canApprove ? ', and requests' : '')
