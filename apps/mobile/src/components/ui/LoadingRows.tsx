import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { Panel } from './Panel'

/** The outline of cards that are still loading. */
export function LoadingRows({ count = 3 }: { count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.stack}>
      {Array.from({ length: count }, (_, row) => (
        <Panel key={row}>
          <View style={[styles.line, styles.short]} />
          <View style={styles.line} />
        </Panel>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  line: { height: 16, width: '80%', borderRadius: radius.round, backgroundColor: palette.line },
  short: { width: '45%' },
})
