import type { CaseRecord } from '@mcr/domain'
import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { dial } from '@/utils/dial'

export function NotifierPanel({ fullName, phone }: CaseRecord['notifier']): ReactElement {
  return (
    <Panel
      title="Notified by"
      aside={
        phone !== '' && (
          <ActionButton
            look="link"
            label="Call"
            aria-label={`Call ${fullName}`}
            onPress={() => dial(phone)}
          />
        )
      }
    >
      <Fact label="Name" value={fullName} />
      <Fact label="Phone" value={phone || 'Not given'} />
    </Panel>
  )
}
