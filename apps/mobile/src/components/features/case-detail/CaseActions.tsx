import { isDeletable, isEditable } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { Action } from '@/components/ui/Action'
import { ActionRow } from '@/components/ui/ActionRow'
import { useSending } from '@/hooks/useOutbox'
import type { ShownCase } from '@/hooks/useShownCase'
import { useStartCase } from '@/hooks/useStartCase'
import { DeleteDraft } from './DeleteDraft'

/** The foot of Case Detail: finish this case if it needs the user, or else begin the next. */
export function CaseActions({ shown }: { shown: ShownCase }): ReactElement {
  const router = useRouter()
  const { startLike } = useStartCase()
  const { retry } = useSending()
  const { id, status, form, local } = shown
  if (!local || local.conflict || !isEditable(status))
    return (
      <Action
        look="quiet"
        glyph="add"
        label="Another case like this"
        onPress={() => startLike(form)}
      />
    )
  return (
    <ActionRow>
      {isDeletable(status) && <DeleteDraft id={id} />}
      {status === 'failed' && <Action grow look="quiet" label="Retry" onPress={() => retry(id)} />}
      <Action grow label="Edit" onPress={() => router.navigate(`/record/${id}`)} />
    </ActionRow>
  )
}
