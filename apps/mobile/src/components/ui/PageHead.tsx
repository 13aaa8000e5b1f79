import { use, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, size, space } from '@/constants/theme'
import { Icon } from './Icon'
import { PaneContext, SideNavigationContext } from './Page'
import { Tappable } from './Tappable'
import { Typography } from './Typography'

interface Props extends PropsWithChildren {
  title: string
  /** Without it the title is a tab's large one. */
  onBack?: () => void
}

/** A title, with its children (such as the connection badge) at the far end. */
export function PageHead({ title, onBack, children }: Props): ReactElement {
  const hasBack = use(SideNavigationContext) !== 'leadsHere' && onBack !== undefined
  const inPane = use(PaneContext)
  return (
    <View style={[styles.head, inPane && styles.inPane]}>
      {hasBack && (
        <Tappable aria-label="Back" onPress={onBack} style={styles.back}>
          <Icon name="arrow-back" color={palette.text} />
        </Tappable>
      )}
      <View style={styles.rest}>
        <Typography
          kind={hasBack || inPane ? 'heading' : 'title'}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          style={[styles.title, inPane && styles.fill]}
        >
          {title}
        </Typography>
        <View style={styles.end}>{children}</View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  head: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  inPane: {
    minHeight: size.target,
    paddingTop: space.xs,
    paddingBottom: 0,
    paddingRight: space.xs,
  },
  fill: { flex: 1 },
  back: {
    width: size.target,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  rest: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
  end: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
})
