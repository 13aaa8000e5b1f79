import type { Workspace } from '@mcr/offline'
import { QueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

// A call made offline must fail and say so, not wait and then surprise the user.
const AT_ONCE = { networkMode: 'always', retry: false } as const

/** A query cache that lasts as long as one user's screens, and empties when their access changes. */
export function useUserQueries(workspace: Workspace): QueryClient {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { ...AT_ONCE, refetchOnReconnect: true }, mutations: AT_ONCE },
      }),
  )

  useEffect(() => {
    const unsubscribe = workspace.state.subscribe((state, before) => {
      if (state.accessEpoch !== before.accessEpoch) void client.resetQueries()
    })
    return () => {
      unsubscribe()
      client.clear()
    }
  }, [workspace, client])

  return client
}
