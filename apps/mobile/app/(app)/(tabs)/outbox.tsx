import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { OutboxRow } from '@/components/features/outbox/OutboxRow'
import { ReassignedNotices } from '@/components/features/outbox/ReassignedNotices'
import { SendingLine } from '@/components/features/outbox/SendingLine'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { ActionButton } from '@/components/ui/ActionButton'
import { CardList } from '@/components/ui/CardList'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useDeviceState } from '@/hooks/useDevice'
import { useOpenCases } from '@/hooks/useOpenCases'
import { useOutbox, useSending } from '@/hooks/useOutbox'
import { hasUnsentChanges } from '@/utils/caseFacts'

export default function OutboxScreen(): ReactElement {
  const waiting = useOutbox()
  const unsent = [...waiting, ...useOpenCases().filter(hasUnsentChanges)]
  const online = useDeviceState(state => state.online)
  const { submitAll } = useSending()
  return (
    <Page
      inTabs
      head={
        <PageHead title="Outbox">
          <ConnectionTag />
        </PageHead>
      }
      foot={
        <ActionButton
          label="Submit all"
          disabled={!online || !waiting.length}
          onPress={submitAll}
        />
      }
    >
      <CardList
        items={unsent}
        renderCard={item => <OutboxRow item={item} />}
        above={
          <>
            <SendingLine />
            <SessionNotice />
            <ReassignedNotices />
          </>
        }
        below={
          unsent.length ? undefined : (
            <EmptyMessage
              icon="paper-plane-outline"
              title="Nothing is waiting"
              advice="A case that you submit with no connection waits here, and goes by itself when the connection is back."
            />
          )
        }
      />
    </Page>
  )
}
