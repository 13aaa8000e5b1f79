import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react'
import { usePlace } from '@/hooks/useEditor'

/** Drawn just after the top of its step, so that the step shows sooner on a slow phone. */
export function BelowTheFold({ children }: PropsWithChildren): ReactNode {
  // The field that the user is led to must be there on arrival.
  const wanted = usePlace(place => place.focus !== null)
  return useDeferredValue(true, wanted) && children
}
