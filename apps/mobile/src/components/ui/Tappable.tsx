import type { ReactElement, Ref } from 'react'
import { Pressable, StyleSheet, type View, type ViewProps } from 'react-native'
import { size } from '@/constants/theme'
import { spaceKey } from './radioKeys'
import { tapGuard } from './tapGuard'

export interface TappableProps extends ViewProps {
  onPress?: () => void
  onPressIn?: () => void
  onPressOut?: () => void
  disabled?: boolean
  /** For a control that people tap several times in a row on purpose, such as Zoom in. */
  repeatable?: boolean
  ref?: Ref<View>
}

/**
 * The second half of a double tap would act on whatever the first brought under the finger, so
 * it is dropped. A tap anywhere else acts at once.
 */
export const ignoringSecondTap = tapGuard({ withinMs: 600, withinPoints: size.target / 2 })

/** Anything that takes a tap: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, onPress, repeatable, ...rest }: TappableProps): ReactElement {
  const press = (): void => onPress?.()
  return (
    <Pressable
      role="button"
      {...spaceKey}
      {...rest}
      onPress={repeatable ? press : ignoringSecondTap(press)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
})
