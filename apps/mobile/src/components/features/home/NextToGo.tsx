import { deadlineInWords } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { Words } from '@/components/ui/Words'
import { useCheckContext } from '@/hooks/useReference'
import { useWaitReason } from '@/hooks/useWaitReason'
import { deadlineOfUnsent } from '@/utils/caseFacts'

/** Why the case at the head of the queue has not gone, and how long it has. */
export function NextToGo({ item }: { item: LocalCase }): ReactElement {
  const context = useCheckContext()
  const reason = useWaitReason(item)
  const deadline = deadlineOfUnsent(item, context)
  return (
    <Words kind="meta" muted>
      {reason}
      {deadline && ` The first is ${deadlineInWords(deadline, context.today)}.`}
    </Words>
  )
}
