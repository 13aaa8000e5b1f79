import { useDeviceState } from './useDevice'
import { useWorkspaceState } from './useWorkspace'

export type ServerAccess = 'open' | 'offline' | 'signInFirst'

/** Reads wait for `open`, so that merely looking at a screen never throws the user to Sign-in. */
export function useServerAccess(): ServerAccess {
  const online = useDeviceState(state => state.online)
  const needsSignIn = useWorkspaceState(state => state.needsSignIn)
  if (!online) return 'offline'
  return needsSignIn ? 'signInFirst' : 'open'
}
