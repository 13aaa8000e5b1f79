import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, space, tones, type Tone } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

interface Props extends ViewProps {
  label: string
  tone: Tone
  icon?: IconName
}

export function Tag({ label, tone, icon, style, ...rest }: Props): ReactElement {
  const { ink, fill } = tones[tone]
  return (
    <View {...rest} style={[styles.tag, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Typography kind="tag" color={ink}>
        {label}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
})
