import type { LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { useDeviceState } from '@/hooks/useDevice'
import { useSending } from '@/hooks/useOutbox'
import { useWaitReason } from '@/hooks/useWaitReason'

export function OutboxRow({ item }: { item: LocalCase }): ReactElement {
  const router = useRouter()
  const online = useDeviceState(state => state.online)
  const reason = useWaitReason(item)
  const { retry } = useSending()
  const failed = item.status === 'failed'
  return (
    <CaseRow item={item} remark={reason}>
      {item.status !== 'submitting' && (
        <ActionRow>
          {failed && (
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
            disabled={!failed && !online}
            onPress={() => retry(item.id)}
          />
        </ActionRow>
      )}
    </CaseRow>
  )
}
