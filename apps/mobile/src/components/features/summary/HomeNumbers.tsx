import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { ActionButton } from '@/components/ui/ActionButton'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useSignals, useSummary } from '@/hooks/useNumbers'
import { casesInWords } from '@/utils/figures'
import { fourWeeksTo, hrefOf, queryAround } from './addresses'
import { EpidemicCurve } from './EpidemicCurve'
import { shortHistoryInWords } from './numberWords'
import { SignalNotices, SignalsFailed } from './SignalNotices'
import { LinkLine, SummaryPanel } from './SummaryPanel'
import { useOpenList } from './useOpenList'

const CURVE_HEIGHT = 128

/** Unusual rises and the last four weeks, for officials and infection control. */
export function HomeNumbers(): ReactElement {
  const router = useRouter()
  const today = useToday()
  const signals = useSignals({ on: today })
  const { counted, error, retry } = useSummary(fourWeeksTo(today))
  const openList = useOpenList(counted?.query ?? {})
  const shortHistory = shortHistoryInWords(signals.counted?.answer.shortHistory ?? [])
  return (
    <>
      {signals.error && !error && <SignalsFailed {...signals} error={signals.error} />}
      {signals.counted && (
        <SignalNotices
          signals={signals.counted.answer}
          when="the last 7 days"
          onPress={signal => router.push(hrefOf('/summary', queryAround(signal)))}
        />
      )}
      <SummaryPanel
        title="Last 4 weeks"
        controls={
          <ActionButton
            look="link"
            label="Summary"
            onPress={() => router.push('/summary')}
            style={styles.link}
          />
        }
      >
        <ServerWait purpose="see the latest numbers" error={error} retry={retry} />
        {counted && <EpidemicCurve summary={counted.answer} height={CURVE_HEIGHT} />}
        {shortHistory !== undefined && (
          <Typography kind="meta" muted>
            {shortHistory}
          </Typography>
        )}
        <View style={styles.foot}>
          {counted && (
            <LinkLine
              text={`${casesInWords(counted.answer.total)}, by day of diagnosis`}
              onPress={counted.answer.total ? () => openList() : undefined}
            />
          )}
          <LinkLine text="Weekly report" onPress={() => router.push('/weekly-report')} />
        </View>
      </SummaryPanel>
    </>
  )
}

const styles = StyleSheet.create({
  link: { marginVertical: -space.sm },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginVertical: -space.sm,
  },
})
