import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { Notice } from '@/components/ui/Notice'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { useAccessRequest } from '@/hooks/useApprovals'
import { useGoBack } from '@/hooks/useGoBack'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { Decision } from './Decision'
import { RequestCards } from './RequestCards'

export function RequestScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const goBack = useGoBack()
  const userId = useWorkspaceState(state => state.user.id)
  const { data: request, error, refetch } = useAccessRequest(id)
  const pending = request?.status === 'pending'
  const own = request?.requesterId === userId
  return (
    <Page
      head={
        <PageHead title="Request" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
      foot={pending && !own && <Decision request={request} />}
    >
      <PageScroll>
        {(!request || pending) && (
          <ServerWait
            purpose="decide this request"
            waiting={!request}
            error={error}
            retry={() => void refetch()}
          />
        )}
        {pending && own && (
          <Notice
            tone="info"
            icon="information-circle-outline"
            title="This is your own request"
            message="Another approver must decide it."
          />
        )}
        {request && <RequestCards request={request} />}
      </PageScroll>
    </Page>
  )
}
