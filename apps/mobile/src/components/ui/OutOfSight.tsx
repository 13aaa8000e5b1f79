import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

export interface OutOfSightProps extends PropsWithChildren {
  hidden: boolean
  style?: StyleProp<ViewStyle>
}

/** A view whose children stay mounted while it takes no room. */
export function OutOfSight({ hidden, style, children }: OutOfSightProps): ReactElement {
  return (
    <View collapsable={false} aria-hidden={hidden} style={[style, hidden && styles.hidden]}>
      {children}
    </View>
  )
}

/** Android runs a focus command before the same frame's changes, while the field is still hidden. */
export const onceInSight = (focus: () => void): void => void requestAnimationFrame(focus)

const styles = StyleSheet.create({ hidden: { display: 'none' } })
