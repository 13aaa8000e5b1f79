import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { Fact } from '@/components/ui/Fact'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { Panel } from '@/components/ui/Panel'
import { TitleLine } from '@/components/ui/TitleLine'
import { useToday } from '@/hooks/useDevice'
import { useGoBack } from '@/hooks/useGoBack'
import { useReference } from '@/hooks/useReference'
import { useStaffMember } from '@/hooks/useStaff'
import { ResetCodePanel } from './ResetCodePanel'
import { StaffLinks } from './StaffLinks'
import { lastContactOf, STATUS_TAGS } from './StaffRow'

export function StaffMemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const goBack = useGoBack()
  const { facilityById, roleById } = useReference()
  const today = useToday()
  const { data: member, error, refetch } = useStaffMember(id)
  return (
    <Page
      head={
        <PageHead title="Staff member" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
    >
      <PageScroll>
        <ServerWait
          purpose="manage this account"
          waiting={!member}
          error={error}
          retry={() => void refetch()}
        />
        {member && (
          <>
            <Panel>
              <TitleLine title={member.fullName} tag={STATUS_TAGS[member.status]} />
              <Fact label="Username" value={member.username} />
              <Fact label="Role" value={roleById(member.roleId)?.name} />
              <Fact label="Job title" value={member.jobTitle} />
              <Fact label="Home facility" value={facilityById(member.activeFacilityId)?.name} />
              <Fact label="Phone" value={member.phone} />
              <Fact label="Last contact" value={lastContactOf(member, today)} />
            </Panel>
            <ResetCodePanel key={member.id} member={member} />
            <StaffLinks member={member} onLastRemoved={goBack} />
          </>
        )}
      </PageScroll>
    </Page>
  )
}
