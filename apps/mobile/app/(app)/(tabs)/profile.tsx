import type { ReactElement } from 'react'
import { RefreshControl } from 'react-native'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { OwnDetails } from '@/components/features/profile/OwnDetails'
import { OwnFacilities } from '@/components/features/profile/OwnFacilities'
import { OwnPassword } from '@/components/features/profile/OwnPassword'
import { OwnRequests } from '@/components/features/profile/OwnRequests'
import { OwnRole } from '@/components/features/profile/OwnRole'
import { SignOutActions } from '@/components/features/session/SignOutActions'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { useRequestPages } from '@/hooks/useApprovals'
import { useDetailsForm } from '@/hooks/useDetailsForm'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { useWorkspaceState } from '@/hooks/useWorkspace'

export default function ProfileScreen(): ReactElement {
  const { fullName, username } = useWorkspaceState(state => state.user)
  const { pages, more, error, retry, loadMore } = useRequestPages({ view: 'mine' })
  const screenRefresh = useScreenRefresh(cacheKeys.requests)
  const details = useDetailsForm()
  const requests = pages.flatMap(page => page.items)
  return (
    <Page
      inTabs
      head={
        <PageHead title="Profile">
          <RefreshAction {...screenRefresh} />
          <ConnectionTag />
        </PageHead>
      }
    >
      <PageScroll refreshControl={<RefreshControl {...screenRefresh} />}>
        <Panel title={fullName}>
          <Typography kind="detail" muted>
            Signed in as {username}
          </Typography>
        </Panel>
        <SignOutActions unsavedDetails={details.unsaved} />
        <ServerWait
          purpose="change your details, or make and see requests"
          error={error}
          retry={retry}
        />
        <OwnPassword />
        <OwnDetails {...details} />
        <OwnRole />
        <OwnFacilities />
        {requests.length > 0 && (
          <OwnRequests requests={requests} showOlder={more ? loadMore : undefined} />
        )}
      </PageScroll>
    </Page>
  )
}
