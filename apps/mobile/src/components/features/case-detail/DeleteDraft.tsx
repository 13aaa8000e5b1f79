import { useState, type ComponentProps, type ReactElement } from 'react'
import { Action } from '@/components/ui/Action'
import { flash } from '@/components/ui/flash'
import { Question } from '@/components/ui/Question'
import { Trouble } from '@/components/ui/Trouble'
import { useAttempt } from '@/hooks/useAttempt'
import { useGoBack } from '@/hooks/useGoBack'
import { useWorkspace } from '@/hooks/useWorkspace'

interface Props extends Partial<Pick<ComponentProps<typeof Action>, 'look' | 'label'>> {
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
  const { attempt, busy, error } = useAttempt()

  const remove = async (): Promise<void> => {
    await workspace.deleteDraft(id)
    flash('Draft deleted')
    leave()
  }

  return (
    <>
      <Action grow look={look} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Question
          destructive
          title="Delete this draft?"
          message="It has not been notified, and it cannot be brought back."
          confirmLabel="Delete draft"
          busy={busy}
          onConfirm={() => attempt(remove)}
          onCancel={() => setAsking(false)}
        >
          <Trouble message={error} />
        </Question>
      )}
    </>
  )
}
