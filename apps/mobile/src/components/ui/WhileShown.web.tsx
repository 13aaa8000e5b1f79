import { useIsFocused } from 'expo-router'
import { use, type PropsWithChildren, type ReactNode } from 'react'
import { HiddenContext } from './Overlay'

/**
 * Drops its children while their screen is hidden. A browser gives a hidden screen no size, and
 * FlashList would learn that rows are 0 high, then lose its place or come back blank.
 */
export function WhileShown({ children }: PropsWithChildren): ReactNode {
  const locked = use(HiddenContext)
  return useIsFocused() && !locked ? children : null
}
