import type { CaseCounts, CaseFilter } from '@mcr/domain'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import { useAttentionState } from '@/hooks/useAttentionState'
import { useWorkspace } from '@/hooks/useWorkspace'
import { fetchCaseCounts } from '@/services/api/decisions'

/** An official's cases by condition, counted again whenever the poll says that they have changed. */
export function useCaseCounts(filter: CaseFilter): UseQueryResult<CaseCounts> {
  const workspace = useWorkspace()
  const poll = useAttentionState()
  return useQuery({
    queryKey: [...cacheKeys.cases, 'counts', filter, poll.data?.tag],
    queryFn: () => fetchCaseCounts(workspace, filter),
    enabled: poll.isEnabled && poll.data !== undefined,
    placeholderData: keepPreviousData,
  })
}
