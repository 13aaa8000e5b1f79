import type { PropsWithChildren, ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { HiddenContext } from './Overlay'

/** Screens that stay as they are while hidden from eyes, taps and screen readers. */
export function OutOfSight({
  hidden,
  children,
}: PropsWithChildren<{ hidden: boolean }>): ReactElement {
  return (
    <View collapsable={false} aria-hidden={hidden} style={hidden ? styles.hidden : styles.shown}>
      <HiddenContext value={hidden}>{children}</HiddenContext>
    </View>
  )
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: Platform.select({
    // The Tab key would still reach what is only transparent.
    web: { display: 'none' },
    // iOS destroys the views under `display: 'none'`, which can close an open editor.
    default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  }),
})
