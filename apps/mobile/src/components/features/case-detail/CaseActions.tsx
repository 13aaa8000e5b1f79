import { isDeletable, isEditable } from '@mcr/domain'
import { canEdit, type LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { useSending } from '@/hooks/useOutbox'
import type { ShownCase } from '@/hooks/useShownCase'
import { useStartCase } from '@/hooks/useStartCase'
import { DeleteDraft } from './DeleteDraft'
import { OfficialActions } from './OfficialParts'

interface Props {
  shown: ShownCase
  /** In place of going back. */
  onDeleted?: () => void
}

/** The foot of Case Detail. */
export function CaseActions({ shown, onDeleted }: Props): ReactElement {
  return (
    <>
      {shown.reference && <OfficialActions id={shown.id} />}
      {shown.local && <OwnActions item={shown.local} onDeleted={onDeleted} />}
    </>
  )
}

/** Finish this case if it needs the user, or else begin the next. */
function OwnActions({
  item,
  onDeleted,
}: { item: LocalCase } & Pick<Props, 'onDeleted'>): ReactElement {
  const router = useRouter()
  const { startSameCondition, startSameHousehold } = useStartCase()
  const { retry } = useSending()
  const { id, status, form } = item
  const halfUpdated = item.edited && !isEditable(status)
  if (!(isEditable(status) || halfUpdated) || !canEdit(item))
    return (
      <ActionRow>
        <ActionButton
          grow
          look="quiet"
          label="Same household"
          onPress={() => startSameHousehold(id, form)}
        />
        <ActionButton
          grow
          look="quiet"
          label="Same condition"
          onPress={() => startSameCondition(form)}
        />
      </ActionRow>
    )
  return (
    <ActionRow>
      {isDeletable(status) && <DeleteDraft id={id} onDeleted={onDeleted} />}
      {status === 'failed' && (
        <ActionButton grow look="quiet" label="Retry" onPress={() => retry(id)} />
      )}
      <ActionButton
        grow
        label={halfUpdated ? 'Finish update' : 'Edit'}
        onPress={() => router.navigate(`/record/${id}`)}
      />
    </ActionRow>
  )
}
