import type { Workspace } from '@mcr/offline'
import { QueryClientProvider } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { useUserQueries } from '@/hooks/useUserQueries'
import { WorkspaceContext } from '@/hooks/useWorkspace'
import { AwaitReference } from './AwaitReference'
import { Shell } from './Shell'

/** One user's screens, over that user's data and query cache. */
export function WorkspaceStack({ workspace }: { workspace: Workspace }): ReactElement {
  const queries = useUserQueries(workspace)
  useNotificationPermission(workspace)
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queries}>
        <Shell>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
              route.name === '(tabs)' ? children : <AwaitReference>{children}</AwaitReference>
            }
          >
            <Stack.Screen name="(tabs)" />
          </Stack>
        </Shell>
      </QueryClientProvider>
    </WorkspaceContext>
  )
}
