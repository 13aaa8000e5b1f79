import { canEdit, type LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { useSending } from '@/hooks/useOutbox'

export function OutboxRow({ item }: { item: LocalCase }): ReactElement {
  const router = useRouter()
  const { retry, canRetry } = useSending()
  const failed = item.status === 'failed'
  return (
    <CaseRow item={item}>
      {(failed || item.status === 'queued') && (
        <ActionRow>
          {failed && canEdit(item) && (
            <ActionButton
              grow
              look="quiet"
              label="Edit"
              onPress={() => router.navigate(`/record/${item.id}`)}
            />
          )}
          <ActionButton
            grow
            look="quiet"
            label="Retry"
            disabled={!canRetry(item)}
            onPress={() => retry(item.id)}
          />
        </ActionRow>
      )}
    </CaseRow>
  )
}
