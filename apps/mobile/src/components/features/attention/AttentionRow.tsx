import type { ServerCase } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNames } from '@/components/features/desk/cells'
import { Tag } from '@/components/ui/Tag'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { space, type Tone } from '@/constants/theme'

interface Props {
  item: ServerCase
  why: { label: string; tone: Tone }
  /** Beneath the condition. The parts of each line are joined by dots. */
  lines: string[][]
  onPress: () => void
}

/** A waiting case on Home, or on a phone's card. */
export function AttentionRow({ item, why, lines, onPress }: Props): ReactElement {
  const { condition } = useNames()(item)
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Typography kind="control">{condition}</Typography>
        {lines.map((parts, place) => (
          <Typography key={place} kind="meta" muted>
            {parts.filter(Boolean).join(' · ')}
          </Typography>
        ))}
      </View>
      <Tag {...why} style={styles.tag} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  tag: { maxWidth: '100%' },
})
