import { useSyncExternalStore } from 'react'
import { Dimensions } from 'react-native'
import { size } from '@/constants/theme'

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange)
  return () => subscription.remove()
}

function isWide(): boolean {
  const { width, height, fontScale } = Dimensions.get('window')
  return width / Math.max(1, fontScale) >= size.wide.width && height >= size.wide.height
}

/** True where there is room for side navigation and a table. A phone on its side is too low. */
export const useIsWide = (): boolean => useSyncExternalStore(watchWindow, isWide)
