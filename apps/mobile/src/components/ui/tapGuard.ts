import type { GestureResponderEvent } from 'react-native'

/** How close in time and place a tap must be to the last one to count as its repeat. */
export interface DoubleTap {
  withinMs: number
  withinPoints: number
}

export type TapGuard = (press: () => void) => (event?: GestureResponderEvent) => void

export function tapGuard({ withinMs, withinPoints }: DoubleTap): TapGuard {
  let last = { pageX: 0, pageY: 0, timestamp: -Infinity }
  return press => event => {
    // A screen reader's or a keyboard's press has no position.
    if (!event?.nativeEvent.pageX) return press()
    // The touch's own time, since a slow phone may handle the second tap much later.
    const { pageX, pageY, timestamp } = event.nativeEvent
    const distance = Math.hypot(pageX - last.pageX, pageY - last.pageY)
    if (timestamp - last.timestamp < withinMs && distance < withinPoints) return
    last = { pageX, pageY, timestamp }
    press()
  }
}
