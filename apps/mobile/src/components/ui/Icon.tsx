import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactElement } from 'react'
import type { ColorValue } from 'react-native'
import { palette } from '@/constants/theme'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: IconName
  size?: number
  color?: ColorValue
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, color = palette.secondary }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />
}
