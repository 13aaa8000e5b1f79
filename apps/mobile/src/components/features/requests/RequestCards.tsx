import { countOf, momentInWords, type AccessRequest } from '@mcr/domain'
import type { ReactElement } from 'react'
import { FacilityLines } from '@/components/features/profile/FacilityLines'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { REQUEST_STATUS, REQUEST_TYPE_LABELS, whatRoleSees } from '@/constants/requestWords'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'

export function RequestCards({ request }: { request: AccessRequest }): ReactElement {
  const { facilityById, roleById } = useReference()
  const today = useToday()
  const { requester, appliesTo, targetRoleId, decidedAt } = request
  const facilities = appliesTo.facilityIds.flatMap(id => facilityById(id) ?? [])
  const unnamed = appliesTo.facilityIds.length - facilities.length
  const role = targetRoleId ? roleById(targetRoleId) : undefined
  return (
    <>
      <Panel>
        <TitleLine title={REQUEST_TYPE_LABELS[request.type]} tag={REQUEST_STATUS[request.status]} />
        <Fact label="Role" value={role?.name} />
        <Fact label="Would see" value={role && whatRoleSees(role)} />
        <Fact label="Asked" value={momentInWords(request.createdAt, today)} />
        <Fact label="Decided" value={decidedAt && momentInWords(decidedAt, today)} />
        <Fact label="Reason" value={request.reason} />
      </Panel>
      {appliesTo.facilityIds.length + appliesTo.areas.length > 0 && (
        <Panel title="Applies at">
          {appliesTo.areas.map(area => (
            <Typography key={area} kind="control">
              Every facility in {area}, now and later
            </Typography>
          ))}
          <FacilityLines title="Applies at" facilities={facilities} />
          {unnamed > 0 && (
            <Typography muted>
              {countOf(unnamed, 'place')} not yet in this phone’s list of facilities
            </Typography>
          )}
        </Panel>
      )}
      <Panel title="Requester">
        <Fact label="Name" value={requester.fullName} />
        <Fact label="Username" value={requester.username} />
        <Fact label="Job title" value={requester.jobTitle} />
        <Fact label="Practice number" value={requester.practiceNumber} />
        <Fact label="Role" value={roleById(requester.roleId)?.name} />
        <Fact label="Home facility" value={facilityById(requester.activeFacilityId)?.name} />
        <Fact label="Phone" value={requester.phone} />
        <Fact label="E-mail" value={requester.email} />
      </Panel>
      <Panel title="Justification">
        <Typography>{request.justification}</Typography>
      </Panel>
    </>
  )
}
