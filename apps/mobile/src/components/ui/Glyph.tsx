import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactElement } from 'react'
import type { ColorValue } from 'react-native'
import { palette } from '@/constants/theme'

export type GlyphName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: GlyphName
  size?: number
  color?: ColorValue
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Glyph({ name, size = 22, color = palette.secondary }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
