import type { AttentionState } from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { use } from 'react'
import { HiddenContext } from '@/components/ui/Overlay'
import { cacheKeys } from '@/constants/cacheKeys'
import { device } from '@/lib/device'
import { fetchAttentionState } from '@/services/api/cases'
import { usePermission } from './usePermission'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

/** Leaves 2 s to fetch a new case, and still show it within 10 s of its arrival. */
const POLL_EVERY_MS = 8500

type Polled = AttentionState & { polledAt: number }

export const attentionStateQuery = (workspace: Workspace) =>
  queryOptions<Polled>({
    queryKey: cacheKeys.attention,
    queryFn: async () => ({ ...(await fetchAttentionState(workspace)), polledAt: device.now() }),
  })

/** How many cases wait for this official. All who ask share one poll, which runs while they show. */
export function useAttentionState(): UseQueryResult<Polled> {
  const reviews = usePermission('review')
  const focused = useIsFocused()
  const locked = use(HiddenContext)
  const access = useServerAccess()
  return useQuery({
    ...attentionStateQuery(useWorkspace()),
    enabled: reviews && focused && !locked && access === 'open',
    refetchInterval: POLL_EVERY_MS,
  })
}
