import type { ReactElement } from 'react'
import { GlyphAction } from '@/components/ui/GlyphAction'
import type { Freshening } from '@/hooks/useFreshening'

/** A browser has no pull to refresh, and a screen reader makes it hard. */
export function RefreshAction({ refreshing, onRefresh }: Freshening): ReactElement {
  return <GlyphAction label="Refresh" glyph="refresh" disabled={refreshing} onPress={onRefresh} />
}
