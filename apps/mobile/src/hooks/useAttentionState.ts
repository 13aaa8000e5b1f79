import type { AttentionState } from '@mcr/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { use } from 'react'
import { HiddenContext } from '@/components/ui/Overlay'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchAttentionState } from '@/services/api/cases'
import { usePermission } from './usePermission'
import { useServerAccess } from './useServerAccess'
import { useWorkspace } from './useWorkspace'

/** Leaves 2 s to fetch a new case, and still show it within 10 s of its arrival. */
const POLL_EVERY_MS = 8000

/** False beneath another screen, and behind the lock. */
export function useOnScreen(): boolean {
  const locked = use(HiddenContext)
  return useIsFocused() && !locked
}

/** How many cases wait for this official. All who ask share one poll, which runs while they show. */
export function useAttentionState(): UseQueryResult<AttentionState> {
  const workspace = useWorkspace()
  const reviews = usePermission('review')
  const onScreen = useOnScreen()
  const access = useServerAccess()
  return useQuery({
    queryKey: cacheKeys.attention,
    queryFn: () => fetchAttentionState(workspace),
    enabled: reviews && onScreen && access === 'open',
    refetchInterval: POLL_EVERY_MS,
  })
}
