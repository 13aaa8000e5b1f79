import type { LocalCase } from '@mcr/offline'
import { useEffect, useState } from 'react'
import { useWorkspace } from './useWorkspace'

/** One of the user's own cases, kept current. Undefined while it is read; null when there is none. */
export function useLocalCase(id: string): LocalCase | null | undefined {
  const workspace = useWorkspace()
  const [found, setFound] = useState<{ id: string; item: LocalCase | null }>()

  useEffect(() => {
    let latest = 0
    const read = async (): Promise<void> => {
      const turn = ++latest
      const item = (await workspace.findCase(id)) ?? null
      if (turn === latest)
        setFound(before => (before?.id === id && before.item === item ? before : { id, item }))
    }
    void read()
    const unsubscribe = workspace.state.subscribe(read)
    return () => {
      latest++
      unsubscribe()
    }
  }, [workspace, id])

  return found?.id === id ? found.item : undefined
}
