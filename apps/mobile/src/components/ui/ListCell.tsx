import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

/**
 * A FlashList's `CellRendererComponent`. A row's size is reported late, and the list throws if it
 * has grown shorter meanwhile, so the report goes to the row's present handler or to none.
 */
export function ListCell({ onLayout, ...rest }: ViewProps): ReactElement {
  const present = useRef(onLayout)
  useLayoutEffect(() => {
    present.current = onLayout
    return () => (present.current = undefined)
  }, [onLayout])
  return <View {...rest} onLayout={event => present.current?.(event)} />
}
