import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

interface Props extends PropsWithChildren {
  icon: IconName
  title: string
  advice?: string
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyMessage({ icon, title, advice, children }: Props): ReactElement {
  return (
    <View style={styles.message}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} color={palette.accent} />
      </View>
      <Typography kind="section" style={styles.centred}>
        {title}
      </Typography>
      {advice !== undefined && (
        <Typography kind="detail" muted style={styles.centred}>
          {advice}
        </Typography>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: space.md, padding: space.xl },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: palette.accentTint },
  centred: { textAlign: 'center' },
})
