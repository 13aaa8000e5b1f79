import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { palette, radius, space } from '@/constants/theme'

interface Props {
  percent: number
  onRetry: () => void
}

export function DownloadProgress({ percent, onRetry }: Props): ReactElement {
  return (
    <Panel>
      <View style={styles.row}>
        <View
          role="progressbar"
          aria-label="Downloading the form"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <Typography kind="detail">{`Downloading… ${percent}%`}</Typography>
          <View style={styles.track}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        </View>
        <ActionButton look="link" label="Try again" onPress={onRetry} />
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  progress: { flexGrow: 1, flexBasis: 140, gap: space.sm },
  track: { borderRadius: radius.round, backgroundColor: palette.accentTint, overflow: 'hidden' },
  done: { height: 6, backgroundColor: palette.accent },
})
