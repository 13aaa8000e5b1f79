import { momentInWords } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Typography } from '@/components/ui/Typography'
import { useToday } from '@/hooks/useDevice'
import { useOutbox } from '@/hooks/useOutbox'
import { useWorkspaceState } from '@/hooks/useWorkspace'

interface Props {
  /** For a place that shows the counts already. */
  uncounted?: boolean
}

/** How the queue stands: "Sending 2 of 5", or "3 waiting · last sent today 09:12". */
export function SendingLine({ uncounted }: Props): ReactElement | null {
  const today = useToday()
  const waiting = useOutbox().length
  const progress = useWorkspaceState(state => state.progress)
  const lastSentAt = useWorkspaceState(state => state.lastSentAt)

  const standing = progress
    ? `Sending ${Math.min(progress.done + 1, progress.total)} of ${progress.total}`
    : !uncounted && waiting > 0 && `${waiting} waiting`
  const lastSent =
    lastSentAt !== null &&
    `${standing ? 'last' : 'Last'} sent ${momentInWords(lastSentAt, today).replace(/^\D/, first => first.toLowerCase())}`
  if (!standing && !lastSent) return null
  return (
    <Typography kind="meta" muted role="status" aria-live="polite">
      {[standing, lastSent].filter(Boolean).join(' · ')}
    </Typography>
  )
}
