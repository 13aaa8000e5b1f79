import { deadlineInWords } from '@mcr/domain'
import type { LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { Typography } from '@/components/ui/Typography'
import { useCheckContext } from '@/hooks/useReference'
import { useWaitReason } from '@/hooks/useWaitReason'
import { deadlineOfUnsent, firstDue } from '@/utils/caseFacts'

/** Why the case at the head of the queue has not gone, and the nearest deadline in the queue. */
export function NextToGo({ head, queued }: { head: LocalCase; queued: LocalCase[] }): ReactElement {
  const context = useCheckContext()
  const reason = useWaitReason(head)
  const deadline = deadlineOfUnsent(firstDue(queued, context) ?? head, context)
  return (
    <Typography kind="meta" muted>
      {reason}
      {deadline &&
        ` ${queued.length > 1 ? 'The first' : 'It'} is ${deadlineInWords(deadline, context.today)}.`}
    </Typography>
  )
}
