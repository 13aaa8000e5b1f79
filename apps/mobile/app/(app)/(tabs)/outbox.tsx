import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { OutboxRow } from '@/components/features/outbox/OutboxRow'
import { SendingLine } from '@/components/features/outbox/SendingLine'
import { SessionNotice } from '@/components/features/session/SessionNotice'
import { ActionButton } from '@/components/ui/ActionButton'
import { CardList } from '@/components/ui/CardList'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useDeviceState } from '@/hooks/useDevice'
import { useOutbox, useSending } from '@/hooks/useOutbox'

export default function OutboxScreen(): ReactElement {
  const waiting = useOutbox()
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
        items={waiting}
        renderCard={item => <OutboxRow item={item} />}
        above={
          <>
            <SendingLine />
            <SessionNotice />
          </>
        }
        below={
          waiting.length ? undefined : (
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
