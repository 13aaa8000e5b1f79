import type { Workspace, WorkspaceState } from '@mcr/offline'
import { createContext, use } from 'react'
import { useStore } from 'zustand'

export const WorkspaceContext = createContext<Workspace | null>(null)

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext)
  if (!workspace) throw new Error('useWorkspace works only on screens under app/(app)')
  return workspace
}

/** `select` must give a stored value or a primitive, never a new array or object. */
export function useWorkspaceState<Part>(select: (state: WorkspaceState) => Part): Part {
  return useStore(useWorkspace().state, select)
}
