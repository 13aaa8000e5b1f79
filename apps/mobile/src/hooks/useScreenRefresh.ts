import { useQueryClient, type QueryKey } from '@tanstack/react-query'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { useWorkspace } from './useWorkspace'

export interface ScreenRefresh {
  /** True only for a refresh that the user asked for. */
  refreshing: boolean
  onRefresh: () => void
}

/** Refreshes the store and the queries under `queryKey` when a screen comes into view, and on request. */
export function useScreenRefresh(queryKey: QueryKey): ScreenRefresh {
  const workspace = useWorkspace()
  const cache = useQueryClient()
  const [refreshing, setRefreshing] = useState(false)
  const refresh = useCallback(
    () =>
      Promise.all([
        workspace.refresh(),
        cache.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      ]),
    [workspace, cache, queryKey],
  )
  useFocusEffect(useCallback(() => void refresh(), [refresh]))
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true)
      void refresh().then(() => setRefreshing(false))
    },
  }
}
