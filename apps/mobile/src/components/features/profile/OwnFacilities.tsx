import type { ReactElement } from 'react'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { AskForAccess } from './AskForAccess'
import { FacilityLines } from './FacilityLines'

const TITLE = 'Linked facilities'

export function OwnFacilities(): ReactElement {
  const { facilities, activeFacilityId, area } = useWorkspaceState(state => state.user)
  return (
    <Panel title={TITLE}>
      {area && (
        <>
          <Fact label={area.name} value={`${area.linked} of ${area.total} facilities`} />
          <Fact
            label="New facilities there"
            value={area.standing ? 'Linked at once' : 'Not linked'}
          />
        </>
      )}
      <FacilityLines title={TITLE} facilities={facilities} homeId={activeFacilityId} />
      {facilities.length === 0 && (
        <Typography muted>None. Request a link to notify cases.</Typography>
      )}
      {area && (!area.standing || area.linked < area.total) && <AskForAccess wanted="area" />}
      <AskForAccess wanted="link" />
      <AskForAccess wanted="facility" />
    </Panel>
  )
}
