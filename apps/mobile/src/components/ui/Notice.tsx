import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, radius, space, tones, type Tone } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'
import { Typography } from './Typography'

export interface NoticeAction {
  label: string
  onPress: () => void
}

interface Props {
  tone: Tone
  icon: IconName
  title?: string
  message?: string
  /** One or two outlined buttons at the end, such as Call. */
  action?: NoticeAction | NoticeAction[]
  /** Makes the whole notice a button that leads somewhere. */
  onPress?: () => void
}

export function Notice({ tone, icon, title, message, action, onPress }: Props): ReactElement {
  const { ink, fill } = tones[tone]
  const frame = [styles.notice, { backgroundColor: fill }]
  const body = (
    <View style={[styles.body, Array.isArray(action) && action.length > 1 && styles.wholeRow]}>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        {title !== undefined && (
          <Typography kind="meta" color={ink} style={styles.title}>
            {/* The space keeps the two sentences apart when they are read out as one. */}
            {`${title} `}
          </Typography>
        )}
        {message !== undefined && (
          <Typography kind="meta" color={ink}>
            {message}
          </Typography>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" color={ink} />}
    </View>
  )
  if (onPress)
    return (
      <Tappable onPress={onPress} style={frame}>
        {body}
      </Tappable>
    )
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={frame}>
      {body}
      {[action ?? []].flat().map(({ label, onPress: act }) => (
        <Tappable key={label} onPress={act} style={[styles.action, { borderColor: ink }]}>
          <Typography kind="emphasis" color={ink}>
            {label}
          </Typography>
        </Tappable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  wholeRow: { flexBasis: '100%' },
  words: { flex: 1 },
  title: { fontFamily: fonts.semibold },
  action: {
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
})
