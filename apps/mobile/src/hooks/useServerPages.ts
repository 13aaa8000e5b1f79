import type { Page } from '@mcr/domain'
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query'
import { useServerAccess } from './useServerAccess'

export interface ServerPages<Answer> {
  pages: Answer[]
  /** True until the last page is here, and so also before the first. */
  more: boolean
  error: Error | null
  /** Does nothing while a call is under way, after one failed, or when none can be made. */
  loadMore: () => void
  retry: () => void
}

/** A list that the server gives page by page. */
export function useServerPages<Answer extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Answer>,
  wanted = true,
): ServerPages<Answer> {
  const enabled = useServerAccess() === 'open' && wanted
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled,
  })
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    query
  return {
    pages: data?.pages ?? [],
    more: !data || hasNextPage,
    // A list that tries again by itself keeps its warning meanwhile, so that its rows stay put.
    error: isFetching && !query.isRefetching ? null : error,
    loadMore: () => void (enabled && hasNextPage && !isFetching && !error && fetchNextPage()),
    retry: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  }
}
