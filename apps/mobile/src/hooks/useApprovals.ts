import type { AccessRequest, Page } from '@mcr/domain'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { cacheKeys } from '@/constants/cacheKeys'
import {
  closeRequest,
  fetchRequest,
  fetchRequests,
  type RequestFilter,
  type RequestOutcome,
} from '@/services/api/requests'
import { usePermission } from './usePermission'
import { useServerAccess } from './useServerAccess'
import { useServerPages, type ServerPages } from './useServerPages'
import { useWorkspace } from './useWorkspace'

type RequestPages = ServerPages<Awaited<ReturnType<typeof fetchRequests>>>

export const TO_DECIDE = { view: 'toDecide', status: 'pending' } as const

export function useRequestPages(filter: RequestFilter, wanted = true): RequestPages {
  const workspace = useWorkspace()
  return useServerPages(
    cacheKeys.requestList(filter),
    cursor => fetchRequests(workspace, { ...filter, cursor }),
    wanted,
  )
}

/** Undefined for someone who cannot approve, and until the server has answered. */
export function usePendingCount(): number | undefined {
  const approver = usePermission('approve')
  return useRequestPages(TO_DECIDE, approver).pages[0]?.total
}

export function useAccessRequest(id: string): UseQueryResult<AccessRequest> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useQuery({
    queryKey: cacheKeys.request(id),
    queryFn: () => fetchRequest(workspace, id),
    enabled: useServerAccess() === 'open',
    // What the list showed stays readable while it is fetched, and offline.
    placeholderData: () =>
      cache
        .getQueryData<InfiniteData<Page<AccessRequest>>>(cacheKeys.requestList(TO_DECIDE))
        ?.pages.flatMap(page => page.items)
        .find(request => request.id === id),
  })
}

export function useCloseRequest(
  id: string,
): UseMutationResult<AccessRequest, Error, RequestOutcome> {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  return useMutation({
    mutationFn: outcome => closeRequest(workspace, id, outcome),
    onSuccess: closed => cache.setQueryData(cacheKeys.request(id), closed),
    // After a refusal too, since someone else may have acted first.
    onSettled: () => void cache.invalidateQueries({ queryKey: cacheKeys.requests }),
  })
}
