import { momentInWords } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Typography } from '@/components/ui/Typography'
import { useAttentionState } from '@/hooks/useAttentionState'
import { useToday } from '@/hooks/useDevice'

/** When an official's lists last heard from the server. */
export function LastUpdated(): ReactElement | null {
  const polledAt = useAttentionState().data?.polledAt
  const today = useToday()
  if (polledAt === undefined) return null
  return (
    <Typography kind="meta" muted>
      Updated {momentInWords(polledAt, today).replace('Today ', '')}
    </Typography>
  )
}
