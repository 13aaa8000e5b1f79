import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CaseCounts } from '@/components/features/home/CaseCounts'
import { Greeting } from '@/components/features/home/Greeting'
import { Shortcuts } from '@/components/features/home/Shortcuts'
import { UnfinishedCases } from '@/components/features/home/UnfinishedCases'
import { UrgentNotice } from '@/components/features/home/UrgentNotice'
import { onDemandPart, type CodeWait } from '@/components/features/navigation/onDemand'
import { AccountNotices } from '@/components/features/profile/AccountNotices'
import { DemoNotice } from '@/components/features/session/DemoNotice'
import { DeviceWarnings } from '@/components/features/session/DeviceWarnings'
import { HomeScreenOffer } from '@/components/features/session/HomeScreenOffer'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { ActionButton } from '@/components/ui/ActionButton'
import { Notice } from '@/components/ui/Notice'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { usePermission } from '@/hooks/usePermission'
import { useStartCase } from '@/hooks/useStartCase'

// A Home without this card would read as if nothing were waiting.
const HomeAttention = onDemandPart(
  async () => (await import('@/components/features/desk')).HomeAttention,
  ({ failed, retry }: CodeWait) =>
    failed && (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="The cases that need attention could not be loaded."
        action={{ label: 'Try again', onPress: retry }}
      />
    ),
)
const RecentUrgent = onDemandPart(
  async () => (await import('@/components/features/desk')).RecentUrgent,
)
const HomeNumbers = onDemandPart(
  async () => (await import('@/components/features/summary')).HomeNumbers,
)

export default function HomeScreen(): ReactElement {
  const { startBlank } = useStartCase()
  const wide = useIsWide()
  const reviews = usePermission('review')
  const oversees = usePermission('oversee')
  const twoColumns = wide && reviews
  const stack = [styles.stack, twoColumns && styles.column]
  return (
    <Page inTabs fullWidth={twoColumns} head={<Greeting />}>
      <PageScroll>
        <UrgentNotice />
        <SessionNotice />
        <DeviceWarnings />
        <AccountNotices />
        <View style={[styles.stack, twoColumns && styles.columns]}>
          {reviews && (
            <View style={stack}>
              <HomeAttention />
              {twoColumns && <RecentUrgent />}
            </View>
          )}
          <View style={stack}>
            {reviews && <HomeNumbers />}
            <CaseCounts />
            {/* On a wide screen the side navigation has it. */}
            {!wide && <ActionButton label="New case" icon="add" onPress={startBlank} />}
            <Shortcuts />
            <UnfinishedCases />
            {reviews ? !twoColumns && <RecentUrgent /> : oversees && <HomeNumbers />}
            <HomeScreenOffer />
            <DemoNotice />
          </View>
        </View>
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
})
