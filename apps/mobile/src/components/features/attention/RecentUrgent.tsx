import { addToDay, countOf, valueInWords, type CaseFilter } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, size, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { casesHref } from '@/utils/caseFilter'
import { useCaseCounts } from './useCaseCounts'

/** Acknowledged or not, so that a provincial official still sees what her districts have cleared. */
export function RecentUrgent(): ReactElement | null {
  const router = useRouter()
  const lookUps = useReference()
  const today = useToday()
  const filter: CaseFilter = {
    category: 'category1',
    counted: true,
    from: addToDay(today, -6),
    to: today,
  }
  const { data, error, refetch } = useCaseCounts(filter)
  if (!data && !error) return null
  return (
    <Panel title="Category 1, last 7 days">
      {error && (
        <ServerWait purpose="count these cases" error={error} retry={() => void refetch()} />
      )}
      {data?.items.length === 0 ? (
        <Typography kind="detail" muted>
          No cases diagnosed in these days have been notified.
        </Typography>
      ) : (
        <View style={styles.rows}>
          {data?.items.map(({ conditionId, cases, deaths }) => (
            <Tappable
              key={conditionId}
              onPress={() =>
                router.push(casesHref({ ...filter, category: undefined, conditionId }))
              }
              style={styles.row}
            >
              <Typography kind="detail" style={styles.name}>
                {valueInWords('conditionId', conditionId, lookUps)}
              </Typography>
              {deaths > 0 && (
                <Typography kind="label" color={palette.error}>
                  {countOf(deaths, 'death')}
                </Typography>
              )}
              <Typography kind="emphasis">{countOf(cases, 'case')}</Typography>
            </Tappable>
          ))}
        </View>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  rows: { marginBottom: -space.sm },
  row: {
    minHeight: size.denseTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  name: { flexGrow: 1, flexShrink: 1 },
})
