import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { palette, typeScale } from '@/constants/theme'

interface Props extends TextProps {
  kind?: keyof typeof typeScale
  color?: string
  /** Short for the secondary colour. */
  muted?: boolean
}

export function Words({ kind = 'body', color, muted, style, ...rest }: Props): ReactElement {
  const ink = color ?? (muted ? palette.secondary : palette.text)
  return <Text {...rest} style={[typeScale[kind], { color: ink }, style]} />
}
