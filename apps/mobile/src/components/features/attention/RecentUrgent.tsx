import { addToDay, countOf, valueInWords, type CaseFilter } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { Chip, FilterChips } from '@/components/ui/FilterChip'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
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
        <FilterChips>
          {data?.items.map(({ conditionId, cases, deaths }) => (
            <Chip
              key={conditionId}
              active={false}
              label={`${valueInWords('conditionId', conditionId, lookUps)} ${cases}${deaths ? ` · ${countOf(deaths, 'death')}` : ''}`}
              onPress={() =>
                router.push(casesHref({ ...filter, category: undefined, conditionId }))
              }
            />
          ))}
        </FilterChips>
      )}
    </Panel>
  )
}
