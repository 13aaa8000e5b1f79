import { momentInWords, type CaseEvent } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { CASE_STATUS } from '@/constants/caseStatus'
import { palette, radius, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'

/** Every status move, newest first. */
export function HistoryPanel({ events }: { events: CaseEvent[] }): ReactElement | null {
  const today = useToday()
  if (!events.length) return null
  return (
    <Panel title="History">
      <View role="list" aria-label="History" style={styles.list}>
        {[...events].reverse().map((event, place) => (
          <View key={event.id} role="listitem" style={styles.event}>
            <View style={[styles.dot, place === 0 && styles.latest]} />
            <View style={styles.words}>
              <View style={styles.line}>
                <Typography kind="detail">{CASE_STATUS[event.toStatus].label}</Typography>
                <Typography kind="detail" muted>
                  {momentInWords(event.at, today)}
                </Typography>
              </View>
              {event.note !== '' && (
                <Typography kind="meta" muted>
                  {event.note}
                </Typography>
              )}
            </View>
          </View>
        ))}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  event: { flexDirection: 'row', gap: space.md },
  dot: {
    width: 8,
    height: 8,
    marginTop: 6,
    borderRadius: radius.round,
    backgroundColor: palette.fieldEdge,
  },
  latest: { backgroundColor: palette.accent },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
})
