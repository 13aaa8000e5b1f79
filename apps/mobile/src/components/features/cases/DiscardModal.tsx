import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'

interface Props {
  discard: () => Promise<unknown>
  onCancel: () => void
}

/** Asks before unsent changes to a case are thrown away. */
export function DiscardModal({ discard, onCancel }: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: discard })
  return (
    <ConfirmModal
      destructive
      title="Discard your changes?"
      message="The case stays as it was before them."
      cancelLabel="Keep them"
      confirmLabel="Discard"
      busy={isPending}
      onConfirm={() => mutate()}
      onCancel={onCancel}
    >
      <ErrorNotice message={error?.message} />
    </ConfirmModal>
  )
}
