import { isDeletable, isEditable } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { useSending } from '@/hooks/useOutbox'
import { useCanReturn } from '@/hooks/useReturnCase'
import type { ShownCase } from '@/hooks/useShownCase'
import { useStartCase } from '@/hooks/useStartCase'
import { DeleteDraft } from './DeleteDraft'
import { ReturnCase } from './ReturnCase'

/** The foot of Case Detail: finish this case if it needs the user, or else return it or begin the next. */
export function CaseActions({ shown }: { shown: ShownCase }): ReactElement {
  const router = useRouter()
  const { startLike } = useStartCase()
  const { retry } = useSending()
  const { id, status, version, form, local, notifier } = shown
  const returnable = useCanReturn(status)
  if (!local || local.conflict || !isEditable(status))
    return (
      <>
        {returnable && <ReturnCase caseId={id} version={version} />}
        {!(returnable && notifier) && (
          <ActionButton
            look="quiet"
            icon="add"
            label="Another case like this"
            onPress={() => startLike(form)}
          />
        )}
      </>
    )
  return (
    <ActionRow>
      {isDeletable(status) && <DeleteDraft id={id} />}
      {status === 'failed' && (
        <ActionButton grow look="quiet" label="Retry" onPress={() => retry(id)} />
      )}
      <ActionButton grow label="Edit" onPress={() => router.navigate(`/record/${id}`)} />
    </ActionRow>
  )
}
