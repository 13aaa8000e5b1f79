import { useMutation } from '@tanstack/react-query'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useGoBack } from '@/hooks/useGoBack'
import { useWorkspace } from '@/hooks/useWorkspace'

interface Props extends Partial<Pick<ComponentProps<typeof ActionButton>, 'look' | 'label'>> {
  id: string
  /** In place of going back. */
  onDeleted?: () => void
}

export function DeleteDraft({
  id,
  look = 'quiet',
  label = 'Delete',
  onDeleted,
}: Props): ReactElement {
  const workspace = useWorkspace()
  const goBack = useGoBack()
  const leave = onDeleted ?? goBack
  const [asking, setAsking] = useState(false)
  const remove = useMutation({
    mutationFn: () => workspace.deleteDraft(id),
    onSuccess: () => {
      showSnackbar('Draft deleted')
      leave()
    },
  })

  return (
    <>
      <ActionButton grow look={look} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmModal
          destructive
          title="Delete this draft?"
          message="It has not been notified, and it cannot be brought back."
          confirmLabel="Delete draft"
          busy={remove.isPending}
          onConfirm={() => remove.mutate()}
          onCancel={() => setAsking(false)}
        >
          <ErrorNotice message={remove.error?.message} />
        </ConfirmModal>
      )}
    </>
  )
}
