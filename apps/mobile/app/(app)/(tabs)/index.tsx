import type { ReactElement } from 'react'
import { UnfinishedCases } from '@/components/features/home/UnfinishedCases'
import { CaseCounts } from '@/components/features/home/CaseCounts'
import { Greeting } from '@/components/features/home/Greeting'
import { Shortcuts } from '@/components/features/home/Shortcuts'
import { UrgentNotice } from '@/components/features/home/UrgentNotice'
import { DemoNotice } from '@/components/features/session/DemoNotice'
import { DeviceWarnings } from '@/components/features/session/DeviceWarnings'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { ActionButton } from '@/components/ui/ActionButton'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { useStartCase } from '@/hooks/useStartCase'

export default function HomeScreen(): ReactElement {
  const { startBlank } = useStartCase()
  return (
    <Page inTabs head={<Greeting />}>
      <PageScroll>
        <UrgentNotice />
        <SessionNotice />
        <DeviceWarnings />
        <CaseCounts />
        <ActionButton label="New case" icon="add" onPress={startBlank} />
        <Shortcuts />
        <DemoNotice />
        <UnfinishedCases />
      </PageScroll>
    </Page>
  )
}
