import type { KeyboardEvent, MouseEvent, ReactElement } from 'react'
import { View } from 'react-native'
import type { TapSurfaceProps } from './TapSurface'

const MARK = { tap: true }

/** Only the role `button` gets a browser's own keys. */
function clickByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.target !== event.currentTarget || !['Enter', ' '].includes(event.key)) return
  event.preventDefault()
  event.currentTarget.click()
}

/**
 * `Pressable` redraws at each hover, focus, press and release, before the tap itself is handled.
 * Here the browser does all that, by the `data-tap` rules in index.html.
 */
export function TapSurface(props: TapSurfaceProps): ReactElement {
  const { onPress, onPressIn, onPressOut, disabled, ...rest } = props
  const browserProps = {
    dataSet: MARK,
    onKeyDown: rest.role === 'button' ? undefined : clickByKey,
    onClick(event: MouseEvent) {
      event.stopPropagation()
      if (!disabled) onPress?.()
    },
  }
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      onPointerDown={onPressIn}
      onPointerUp={onPressOut}
      onPointerLeave={onPressOut}
      {...rest}
      {...browserProps}
    />
  )
}
