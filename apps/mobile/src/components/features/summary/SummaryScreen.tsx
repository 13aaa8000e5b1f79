import { shortDay } from '@mcr/domain'
import { summaryQuerySchema, undatedFilterSchema, type SummaryQuery } from '@mcr/domain/summary'
import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CaseFilters } from '@/components/features/case-list/CaseFilters'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useAddressState } from '@/hooks/useAddressState'
import { useToday } from '@/hooks/useDevice'
import { useSignals, useSummary } from '@/hooks/useNumbers'
import { casesHref } from '@/utils/caseFilter'
import { fourWeeksTo, hrefOf, queryAround } from './addresses'
import { AgeTable } from './AgeTable'
import { ConditionTable, PlaceTable } from './BreakdownTables'
import { CurvePanel } from './CurvePanel'
import { DownloadModal } from './DownloadModal'
import { Headlines } from './Headlines'
import { NumbersPage } from './NumbersPage'
import { shortHistoryInWords } from './numberWords'
import { SignalNotices, SignalsFailed } from './SignalNotices'
import type { PartProps } from './SummaryPanel'

// Search text names patients, and the summary itself decides what is counted.
const addressSchema = summaryQuerySchema.omit({ q: true, attention: true, counted: true })

function SummaryParts(props: PartProps): ReactElement {
  const { query, summary } = props
  return (
    <>
      <Headlines {...props} />
      {summary.total ? (
        <>
          <View style={styles.row}>
            <View style={styles.curve}>
              <CurvePanel {...props} />
            </View>
            <View style={styles.ages}>
              <AgeTable {...props} />
            </View>
          </View>
          {!query.conditionId && <ConditionTable {...props} />}
          <PlaceTable {...props} />
        </>
      ) : (
        <EmptyMessage
          icon="bar-chart-outline"
          title="No cases to count"
          advice="Choose a longer period, or fewer filters."
        />
      )}
    </>
  )
}

export function SummaryScreen(): ReactElement {
  const router = useRouter()
  const today = useToday()
  const [asked, setQuery] = useAddressState(addressSchema)
  const [downloading, setDownloading] = useState(false)
  const query = asked.from || asked.to ? asked : { ...asked, ...fourWeeksTo(today) }
  const undated = undatedFilterSchema.parse(query)
  const lastDay = query.to && query.to < today ? query.to : today
  const numbers = useSummary(query)
  const signals = useSignals({ ...undated, on: lastDay })
  const { counted } = numbers
  const rises = signals.outdated ? undefined : signals.counted?.answer
  const change = (part: SummaryQuery): void => setQuery({ ...asked, ...part })

  return (
    <NumbersPage
      inTabs
      title="Summary"
      numbers={numbers}
      filters={<CaseFilters datesRequired filter={query} onChange={setQuery} />}
      actions={[
        {
          label: 'Weekly report',
          icon: 'print-outline',
          onPress: () => router.push(hrefOf('/weekly-report', undated)),
        },
        {
          label: 'Download',
          icon: 'download-outline',
          disabled: !counted?.answer.total || numbers.outdated,
          onPress: () => setDownloading(true),
        },
      ]}
    >
      {signals.error && !numbers.error && <SignalsFailed {...signals} error={signals.error} />}
      {rises && (
        <SignalNotices
          signals={rises}
          when={lastDay === today ? 'the last 7 days' : `the 7 days to ${shortDay(lastDay)}`}
          onPress={signal =>
            // The first tap narrows the summary to the rise, and the next opens its cases.
            query.conditionId
              ? router.push(casesHref({ ...undated, ...signal.filter, counted: true }))
              : change(queryAround(signal))
          }
        />
      )}
      {counted && <SummaryParts query={counted.query} summary={counted.answer} onChange={change} />}
      {Boolean(rises?.shortHistory.length) && (
        <Typography kind="meta" muted>
          {shortHistoryInWords(rises?.shortHistory ?? [])}
        </Typography>
      )}
      {downloading && counted && (
        <DownloadModal
          filter={counted.query}
          total={counted.answer.total}
          onClose={() => setDownloading(false)}
        />
      )}
    </NumbersPage>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  curve: { flexGrow: 3, flexShrink: 1, flexBasis: 480 },
  ages: { flexGrow: 1, flexShrink: 1, flexBasis: 345 },
})
