import type { ServerCase } from '@mcr/domain'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { cacheKeys } from '@/constants/cacheKeys'
import { fetchCases, type CaseListParams } from '@/services/api/cases'
import { attentionStateQuery, useAttentionState } from './useAttentionState'
import { usePermission } from './usePermission'
import { useServerPages, type ServerPages } from './useServerPages'
import { useWorkspace } from './useWorkspace'

export interface ServerCases extends Omit<ServerPages<unknown>, 'pages'> {
  items: ServerCase[]
  /** Undefined until the first page is here. */
  total: number | undefined
  moreThanTotal?: boolean
}

const JUST_POLLED_MS = 1000

/** The server's list. An official's is fetched again whenever the poll says that it has changed. */
export function useServerCases(params: CaseListParams, wanted = true): ServerCases {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  const reviews = usePermission('review')
  const poll = useAttentionState()

  // Read before the list, so that a change between the two is never taken as already shown.
  const currentTag = (): Promise<string | undefined> =>
    cache.fetchQuery({ ...attentionStateQuery(workspace), staleTime: JUST_POLLED_MS }).then(
      state => state.tag,
      () => undefined,
    )
  const queryKey = cacheKeys.caseList(params)
  const { pages, ...paging } = useServerPages(
    queryKey,
    async cursor => {
      const tag = reviews && !cursor ? await currentTag() : undefined
      return { ...(await fetchCases(workspace, { ...params, cursor })), tag }
    },
    wanted,
  )

  const catchUp = useEffectEvent(() => {
    if (poll.isEnabled && pages[0] && pages[0].tag !== poll.data?.tag)
      void cache.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false })
  })
  useEffect(() => catchUp(), [poll.dataUpdatedAt])

  // A case that changes between two pages can be on both.
  const byId = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]))
  const { total, moreThanTotal } = pages[0] ?? {}
  return { ...paging, items: [...byId.values()], total, moreThanTotal }
}
