import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { size } from '@/constants/theme'
import { TapSurface, type TapSurfaceProps } from './TapSurface'

export type TappableProps = TapSurfaceProps

/** Anything that takes a tap: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <TapSurface
      role="button"
      {...rest}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
})
