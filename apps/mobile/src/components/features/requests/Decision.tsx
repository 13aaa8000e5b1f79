import { rejectionSchema, type AccessRequest } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ReasonModal } from '@/components/react-hook-form/ReasonModal'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useDecide } from '@/hooks/useApprovals'
import { useAttempt } from '@/hooks/useAttempt'
import { useServerAccess } from '@/hooks/useServerAccess'
import type { RequestDecision } from '@/services/api/requests'
import { ifChangedMeanwhile } from '@/utils/changedMeanwhile'

export function Decision({ request }: { request: AccessRequest }): ReactElement {
  const decide = useDecide(request.id)
  const unreachable = useServerAccess() !== 'open'
  const { attempt, busy, error } = useAttempt()
  const [rejecting, setRejecting] = useState(false)
  const give = (verdict: RequestDecision): Promise<void> =>
    decide(verdict).then(
      ({ status }) => showSnackbar(`Request ${status}`),
      ifChangedMeanwhile('This request has already been decided'),
    )
  return (
    <>
      <ErrorNotice message={error} />
      <ActionRow>
        <ActionButton
          grow
          look="quiet"
          label="Reject"
          disabled={unreachable || busy}
          onPress={() => setRejecting(true)}
        />
        <ActionButton
          grow
          label="Approve"
          busy={busy}
          disabled={unreachable}
          onPress={() => attempt(() => give({ verb: 'approve' }))}
        />
      </ActionRow>
      <ReasonModal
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
