import type { PropsWithChildren, ReactElement } from 'react'
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

export interface OutOfSightProps extends PropsWithChildren {
  hidden: boolean
  /** For a navigator. iOS destroys the views under `display: 'none'`, which can close its screens. */
  keepsViews?: boolean
  style?: StyleProp<ViewStyle>
}

/** A view whose children stay mounted while it takes no room, no taps and no screen reader. */
export function OutOfSight({ hidden, keepsViews, style, children }: OutOfSightProps): ReactElement {
  // In a browser, Tab would still reach what is only transparent.
  const hiding = keepsViews && Platform.OS !== 'web' ? styles.transparent : styles.gone
  return (
    <View collapsable={false} aria-hidden={hidden} style={[style, hidden && hiding]}>
      {children}
    </View>
  )
}

/**
 * Android runs a focus command before the same frame's changes, while the field is still hidden.
 * Safari opens its keyboard only for a focus given during the tap.
 */
export const onceInSight = (focus: () => void): void =>
  Platform.OS === 'web' ? focus() : void requestAnimationFrame(focus)

const styles = StyleSheet.create({
  gone: { display: 'none' },
  transparent: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
})
