import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, size, space } from '@/constants/theme'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Typography } from './Typography'

export interface RowFace {
  title: string
  detail?: string
  /** Sits opposite the title, such as a tag. */
  end?: ReactNode
  chosen?: boolean
}

/** One thing to pick from a list. */
export function ListRow({
  title,
  detail,
  end,
  chosen,
  onPress,
}: RowFace & { onPress: () => void }): ReactElement {
  return (
    <Tappable
      aria-current={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Typography kind="control" color={chosen ? palette.accent : undefined}>
          {title}
        </Typography>
        {Boolean(detail) && (
          <Typography kind="meta" muted>
            {detail}
          </Typography>
        )}
      </View>
      {chosen && <Icon name="checkmark" color={palette.accent} />}
      {end}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
})
