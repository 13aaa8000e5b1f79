import { countOf, rejectionSchema, type AccessRequest } from '@mcr/domain'
import { ApiError } from '@mcr/offline'
import { useState, type ReactElement } from 'react'
import { ReasonModal } from '@/components/react-hook-form/ReasonModal'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useCloseRequest } from '@/hooks/useApprovals'
import { useReference, type ReferenceLookUps } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'

function whatApprovalGrants(request: AccessRequest, reference: ReferenceLookUps): string {
  const { type, requester, targetRoleId, appliesTo } = request
  const [first, ...more] = appliesTo.facilityIds
  const places = [
    first && (reference.facilityById(first)?.name ?? 'a facility'),
    more.length > 0 && countOf(more.length, 'other link'),
    ...appliesTo.areas.map(area => `every facility in ${area}`),
  ]
    .filter(Boolean)
    .join(' and ')
  const role = targetRoleId && reference.roleById(targetRoleId)?.name
  if (role) return `${requester.fullName} will have the role ${role} at ${places}.`
  return `${requester.fullName} ${type === 'facility' ? 'will move' : 'will be linked'} to ${places}.`
}

export function Decision({ request }: { request: AccessRequest }): ReactElement {
  const reference = useReference()
  const decide = useCloseRequest(request.id)
  const disabled = useServerAccess() !== 'open' || decide.isPending
  const [asking, setAsking] = useState<'approve' | 'reject'>()
  const close = (): void => setAsking(undefined)
  function ask(verb: 'approve' | 'reject'): void {
    decide.reset()
    setAsking(verb)
  }
  const tell = {
    onSuccess: ({ status }: AccessRequest) => showSnackbar(`Request ${status}`),
    // If someone else acted first, the dialog goes as soon as the request is read again.
    onError: (error: Error) =>
      error instanceof ApiError && error.status === 409 && showSnackbar(error.message),
  }
  return (
    <>
      <ActionRow>
        <ActionButton
          grow
          look="quiet"
          label="Reject"
          disabled={disabled}
          onPress={() => ask('reject')}
        />
        <ActionButton grow label="Approve" disabled={disabled} onPress={() => ask('approve')} />
      </ActionRow>
      {asking === 'approve' && (
        <ConfirmModal
          title="Approve this request?"
          message={whatApprovalGrants(request, reference)}
          confirmLabel="Approve request"
          busy={decide.isPending}
          onConfirm={() => decide.mutate({ verb: 'approve' }, tell)}
          onCancel={close}
        >
          <ErrorNotice message={decide.error?.message} />
        </ConfirmModal>
      )}
      <ReasonModal
        open={asking === 'reject'}
        title="Reject this request?"
        message={`${request.requester.fullName} will see your reason.`}
        confirmLabel="Reject request"
        schema={rejectionSchema}
        send={reason => decide.mutateAsync({ verb: 'reject', reason }, tell)}
        onClose={close}
      />
    </>
  )
}
