import { use, useDeferredValue, type PropsWithChildren, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { HiddenContext } from './Overlay'
import { OutOfSight } from './OutOfSight'

interface Props extends PropsWithChildren {
  shown: boolean
  style?: StyleProp<ViewStyle>
}

/** Builds its children in spare time and keeps them, so that showing them costs a slow phone little. */
export function KeepMounted({ shown, style, children }: Props): ReactNode {
  const covered = use(HiddenContext)
  if (!useDeferredValue(true, shown) && !shown) return null
  return (
    <OutOfSight hidden={!shown} style={style}>
      <HiddenContext value={covered || !shown}>{children}</HiddenContext>
    </OutOfSight>
  )
}
