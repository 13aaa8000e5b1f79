import type { PropsWithChildren, ReactNode } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ActionButton } from '@/components/ui/ActionButton'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useGoBack } from '@/hooks/useGoBack'
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'

/** Holds a screen back until the conditions and facilities have arrived whole. */
export function AwaitReference({ children }: PropsWithChildren): ReactNode {
  const arrived = useWorkspaceState(state => state.reference !== null)
  return arrived ? children : <NotHereYet />
}

function NotHereYet(): ReactNode {
  const workspace = useWorkspace()
  const refreshing = useWorkspaceState(state => state.refreshing)
  const needsSignIn = useWorkspaceState(state => state.needsSignIn)
  const goBack = useGoBack()
  return (
    <Page
      head={
        <PageHead title="Getting ready" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
    >
      <PageScroll>
        <EmptyMessage
          icon="cloud-download-outline"
          title="The conditions and facilities are not here yet"
          advice="They download once. After that you can capture cases with no connection."
        >
          {needsSignIn ? (
            <ActionButton label="Sign in" onPress={() => device.askToSignIn()} />
          ) : (
            <ActionButton label="Retry" busy={refreshing} onPress={() => workspace.refresh()} />
          )}
        </EmptyMessage>
      </PageScroll>
    </Page>
  )
}
