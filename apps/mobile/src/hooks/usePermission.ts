import type { Permission } from '@mcr/domain'
import { useWorkspaceState } from './useWorkspace'

/** For what a screen offers. The server decides what is allowed. */
export const usePermission = (permission: Permission): boolean =>
  useWorkspaceState(state => state.user.permissions.includes(permission))
