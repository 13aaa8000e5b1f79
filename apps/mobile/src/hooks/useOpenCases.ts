import type { LocalCase } from '@mcr/offline'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useWorkspace } from './useWorkspace'

const watchNothing = (): (() => void) => () => {}

/** The cases that are not settled. A screen beneath the editor is spared a redraw at each autosave. */
export function useOpenCases(): LocalCase[] {
  const { state } = useWorkspace()
  const watch = useIsFocused() ? state.subscribe : watchNothing
  return useSyncExternalStore(watch, () => state.getState().open)
}
