import { rejectionSchema, type AccessRequest } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ReasonQuestion } from '@/components/react-hook-form/ReasonQuestion'
import { Action } from '@/components/ui/Action'
import { ActionRow } from '@/components/ui/ActionRow'
import { flash } from '@/components/ui/flash'
import { Trouble } from '@/components/ui/Trouble'
import { useDecide } from '@/hooks/useApprovals'
import { useAttempt } from '@/hooks/useAttempt'
import { useServerAccess } from '@/hooks/useServerAccess'
import type { Verdict } from '@/services/api/requests'
import { ifChangedMeanwhile } from '@/utils/changedMeanwhile'

export function Decision({ request }: { request: AccessRequest }): ReactElement {
  const decide = useDecide(request.id)
  const unreachable = useServerAccess() !== 'open'
  const { attempt, busy, error } = useAttempt()
  const [rejecting, setRejecting] = useState(false)
  const give = (verdict: Verdict): Promise<void> =>
    decide(verdict).then(
      ({ status }) => flash(`Request ${status}`),
      ifChangedMeanwhile('This request has already been decided'),
    )
  return (
    <>
      <Trouble message={error} />
      <ActionRow>
        <Action
          grow
          look="quiet"
          label="Reject"
          disabled={unreachable || busy}
          onPress={() => setRejecting(true)}
        />
        <Action
          grow
          label="Approve"
          busy={busy}
          disabled={unreachable}
          onPress={() => attempt(() => give({ verb: 'approve' }))}
        />
      </ActionRow>
      <ReasonQuestion
        open={rejecting}
        title="Reject this request?"
        message={`${request.requester.fullName} will see your reason.`}
        confirmLabel="Reject request"
        schema={rejectionSchema}
        send={reason => give({ verb: 'reject', reason })}
        onClose={() => setRejecting(false)}
      />
    </>
  )
}
