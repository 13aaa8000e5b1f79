import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { palette, typeScale } from '@/constants/theme'

interface Props extends TextProps {
  kind?: keyof typeof typeScale
  color?: string
  /** Short for the secondary colour. */
  muted?: boolean
}

export function Typography({ kind = 'body', color, muted, style, ...rest }: Props): ReactElement {
  return (
    <Text
      {...rest}
      style={[
        kinds[kind],
        muted ? inks.muted : inks.plain,
        color !== undefined && { color },
        style,
      ]}
    />
  )
}

// A browser draws a registered style from a ready class, and any other property by property.
const kinds = StyleSheet.create(typeScale)
const inks = StyleSheet.create({
  plain: { color: palette.text },
  muted: { color: palette.secondary },
})
