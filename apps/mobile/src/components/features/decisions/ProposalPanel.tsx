import { changeLine, changesInWords, momentInWords, type CaseRecord } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'
import { NoteModal } from './NoteModal'
import { useDecision } from './useDecision'

const ANSWERS = {
  accept: { verb: 'Accept', done: 'accepted', message: "It becomes the case's next version." },
  decline: { verb: 'Decline', done: 'declined', message: 'The case stays as it is.' },
} as const

interface Props {
  record: CaseRecord
  proposal: CaseRecord['proposals'][number]
}

/** An update from someone who no longer has the case. */
export function ProposalPanel({ record, proposal }: Props): ReactElement {
  const decide = useDecision()
  const [lookUps, today] = [useReference(), useToday()]
  const offline = useServerAccess() !== 'open'
  const [asked, setAsked] = useState<{ answer: keyof typeof ANSWERS; seen: CaseRecord }>()
  const { answer = 'accept', seen = record } = asked ?? {}
  const { verb, done, message } = ANSWERS[answer]
  return (
    <Panel title="Proposed change">
      <Typography kind="meta" muted>
        From {proposal.byName}, who can no longer change this case ·{' '}
        {momentInWords(proposal.at, today)}
      </Typography>
      {changesInWords(proposal.changes, lookUps).map(change => (
        <Typography key={change.path} kind="detail">
          {changeLine(change)}
        </Typography>
      ))}
      <ActionRow>
        <ActionButton
          grow
          look="quiet"
          label="Decline"
          disabled={offline}
          onPress={() => setAsked({ answer: 'decline', seen: record })}
        />
        <ActionButton
          grow
          label="Accept"
          disabled={offline}
          onPress={() => setAsked({ answer: 'accept', seen: record })}
        />
      </ActionRow>
      <NoteModal
        open={asked !== undefined}
        title={`${verb} this change?`}
        message={message}
        confirmLabel={`${verb} change`}
        field="reason"
        send={reason =>
          decide({
            seen,
            decision: { action: `proposals/${proposal.id}/${answer}`, reason },
            words: [`Change ${done}`, `Not ${done}`],
          })
        }
        onClose={() => setAsked(undefined)}
      />
    </Panel>
  )
}
