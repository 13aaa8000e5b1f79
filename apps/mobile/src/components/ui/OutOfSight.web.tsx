import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import type * as phone from './OutOfSight'

const NO_BOX = { display: 'contents' }

/** Hidden children leave the document, so that a label or a message is in the page only once. */
export function OutOfSight({ hidden, style, children }: phone.OutOfSightProps): ReactElement {
  const slot = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    const [parent, child] = [slot.current, slot.current?.firstElementChild]
    if (!hidden || !child) return
    child.remove()
    return () => parent?.append(child)
  }, [hidden])
  return (
    <div ref={slot} style={NO_BOX}>
      <View style={style}>{children}</View>
    </div>
  )
}

/** Safari opens its keyboard only for a focus given during the tap. */
export const onceInSight: typeof phone.onceInSight = focus => focus()
