import { isUnsent, type LocalCase } from '@mcr/offline'
import type { ReactElement } from 'react'
import { Typography } from '@/components/ui/Typography'
import { useWhyNotSent } from '@/hooks/useWhyNotSent'
import { returnReason } from '@/utils/caseFacts'

/** The last lines of an own case's row: why it was returned, and why it is not sent. */
export function CaseRemark({ item }: { item: LocalCase }): ReactElement {
  const reason = item.status === 'returned' && returnReason(item.events)
  return (
    <>
      {reason && (
        <Typography kind="detail" numberOfLines={6}>
          “{reason}”
        </Typography>
      )}
      {item.status !== 'draft' && isUnsent(item) && <WhyNotSent item={item} />}
    </>
  )
}

/** Apart, so that only unsent rows run a countdown. */
function WhyNotSent({ item }: { item: LocalCase }): ReactElement {
  return (
    <Typography kind="detail" numberOfLines={6}>
      {useWhyNotSent(item)?.message}
    </Typography>
  )
}
