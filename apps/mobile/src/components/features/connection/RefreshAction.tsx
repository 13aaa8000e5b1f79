import type { ReactElement } from 'react'
import { RoundAction } from '@/components/ui/RoundAction'
import type { Freshening } from '@/hooks/useFreshening'

/** A browser has no pull to refresh, and a screen reader makes it hard. */
export function RefreshAction({ refreshing, onRefresh }: Freshening): ReactElement {
  return <RoundAction label="Refresh" glyph="refresh" busy={refreshing} onPress={onRefresh} />
}
