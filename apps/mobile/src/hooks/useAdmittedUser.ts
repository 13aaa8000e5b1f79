import { useDeferredValue, useState } from 'react'
import { useDeviceState } from './useDevice'

/** The id of the user whose screens may exist: one who has passed a gate, and has not left. */
export function useAdmittedUser(): string | undefined {
  const userId = useDeviceState(state => state.workspace?.state.getState().user.id)
  const gateOpen = useDeviceState(state => state.gate === null)
  const [admitted, setAdmitted] = useState<string>()
  const current = gateOpen || userId === admitted ? userId : undefined
  if (current !== admitted) setAdmitted(current)
  // When one user follows another directly, one render has no user, and that drops the first
  // one's screens and history.
  return useDeferredValue(current) === current ? current : undefined
}
