import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { palette, size, space } from '@/constants/theme'
import { Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Typography } from './Typography'

export interface TickBoxProps extends TappableProps {
  /** What is ticked, for a screen reader. */
  label: string
  labelShown?: boolean
  ticked: boolean
}

export function TickBox({ label, labelShown, ticked, style, ...rest }: TickBoxProps): ReactElement {
  return (
    <Tappable
      repeatable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      {...rest}
      style={[styles.box, style]}
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={20}
        color={ticked ? palette.accent : undefined}
      />
      {labelShown && <Typography kind="label">{label}</Typography>}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  box: {
    minWidth: size.denseTarget,
    minHeight: size.denseTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
})
