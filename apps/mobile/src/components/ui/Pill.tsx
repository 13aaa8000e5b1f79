import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { Tappable, type TappableProps } from './Tappable'
import { Typography } from './Typography'

interface Props extends TappableProps {
  label: string
  chosen: boolean
  /** For a pill on the page's grey, not on a card. */
  raised?: boolean
}

export function Pill({ label, chosen, raised, ...rest }: Props): ReactElement {
  return (
    <Tappable {...rest} style={[styles.pill, raised && styles.raised, chosen && styles.chosen]}>
      <Typography kind="control" color={chosen ? palette.onAccent : undefined} style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  )
}

export function PillRow(props: ViewProps): ReactElement {
  return <View {...props} style={styles.row} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    // Pills grow to fill their row; this lets the diagnosis methods share one on a small phone.
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.page,
  },
  raised: { backgroundColor: palette.card },
  chosen: { backgroundColor: palette.accent },
  label: { textAlign: 'center' },
})
