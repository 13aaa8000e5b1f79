import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Typography } from './Typography'

const LOOKS = {
  main: { ink: palette.onAccent, fill: palette.accent },
  /** On a card or a footer. */
  quiet: { ink: palette.text, fill: palette.page },
  /** On the page's grey. */
  raised: { ink: palette.text, fill: palette.card },
  danger: { ink: palette.onAccent, fill: palette.error },
  link: { ink: palette.accent, fill: 'transparent' },
} as const

interface Props extends TappableProps {
  label: string
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  /** Shares a row equally with its neighbours. */
  grow?: boolean
}

export function ActionButton(props: Props): ReactElement {
  const { label, look = 'main', icon, busy, grow, disabled, style, ...rest } = props
  const { ink, fill } = LOOKS[look]
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.action,
        look === 'link' && styles.link,
        grow && styles.grow,
        { backgroundColor: fill },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Typography kind="section" color={ink} style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  action: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  link: { minHeight: 48, paddingHorizontal: space.xs },
  grow: { flexGrow: 1, flexBasis: 120, paddingHorizontal: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
})
