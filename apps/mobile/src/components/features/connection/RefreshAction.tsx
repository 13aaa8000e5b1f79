import type { ReactElement } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import type { ScreenRefresh } from '@/hooks/useScreenRefresh'

/** A browser has no pull to refresh, and a screen reader makes it hard. */
export function RefreshAction({ refreshing, onRefresh }: ScreenRefresh): ReactElement {
  return <IconButton label="Refresh" icon="refresh" disabled={refreshing} onPress={onRefresh} />
}
