import type { CaseRecord } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { Notice } from '@/components/ui/Notice'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { NoteModal } from './NoteModal'
import { ReassignSheet } from './ReassignSheet'
import { useDecision } from './useDecision'

export interface DecisionPanelProps {
  record: CaseRecord
  /** False for infection control, which reads a case and may take it over. */
  decides: boolean
}

export function AssigneePanel({ record, decides }: DecisionPanelProps): ReactElement {
  const decide = useDecision()
  const userId = useWorkspaceState(state => state.user.id)
  const offline = useServerAccess() !== 'open'
  const [seen, setSeen] = useState<CaseRecord>()
  const { fullName, phone, reachable } = record.assignee
  const own = record.assigneeId === userId
  return (
    <Panel
      title="Who has this case"
      aside={
        (decides || !own) && (
          <ActionButton
            look="link"
            label={decides ? 'Reassign' : 'Take over'}
            disabled={offline}
            onPress={() => setSeen(record)}
          />
        )
      }
    >
      <Typography kind="detail">
        {own ? 'You' : [fullName, phone].filter(Boolean).join(' · ')}
      </Typography>
      {!reachable && (
        <Notice
          tone="warning"
          icon="person-remove-outline"
          message={`${fullName} can no longer receive this case.`}
        />
      )}
      {seen && decides && (
        <ReassignSheet
          seen={seen}
          message="Whoever has a case can update it, and receives it if it is returned."
          onClose={() => setSeen(undefined)}
        />
      )}
      {seen && !decides && (
        <NoteModal
          open
          title="Take over this case?"
          message={`You can then update it, and ${fullName} no longer can. The record still says who first notified it.`}
          confirmLabel="Take over"
          send={() =>
            decide({
              seen,
              decision: { action: 'reassign', userId },
              words: ['The case is now yours', 'Not taken over'],
            })
          }
          onClose={() => setSeen(undefined)}
        />
      )}
    </Panel>
  )
}
