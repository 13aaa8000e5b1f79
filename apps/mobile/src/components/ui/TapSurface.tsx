import type { ReactElement, Ref } from 'react'
import { Pressable, StyleSheet, type View, type ViewProps } from 'react-native'

export interface TapSurfaceProps extends ViewProps {
  onPress?: () => void
  onPressIn?: () => void
  onPressOut?: () => void
  disabled?: boolean
  ref?: Ref<View>
}

export function TapSurface({ style, ...rest }: TapSurfaceProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } })
