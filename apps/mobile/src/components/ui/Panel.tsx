import { use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { cardShadow, palette, radius, space } from '@/constants/theme'
import { PaneContext } from './Page'
import { Typography } from './Typography'

interface Props extends ViewProps {
  title?: string
  /** Sits opposite the title, such as an Edit link. */
  aside?: ReactNode
}

export function Panel({ title, aside, style, children, ...rest }: Props): ReactElement {
  return (
    <View {...rest} style={[styles.panel, style, use(PaneContext) && styles.flat]}>
      {title !== undefined && (
        <View style={styles.head}>
          <Typography kind="section" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Typography>
          {aside && <View style={styles.aside}>{aside}</View>}
        </View>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: {
    ...cardShadow,
    backgroundColor: palette.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.sm,
  },
  flat: { padding: 0, boxShadow: 'none' },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  // A 48-point target without a 48-point heading.
  aside: { marginVertical: -space.md },
})
