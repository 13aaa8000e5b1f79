import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import type { CaseListView } from '@/hooks/useCaseList'
import { useStartCase } from '@/hooks/useStartCase'

const ADVICE: Record<CaseListView, string> = {
  captured: 'Drafts, unsent and returned cases show here. Accepted ones are under Notified.',
  notified: 'Your cases show here once the server has accepted them.',
  facilities: 'Cases notified at your facilities show here.',
}

interface Props {
  view: CaseListView
  /** Given while a filter is on. */
  clearFilters?: () => void
}

export function NoCases({ view, clearFilters }: Props): ReactElement {
  const { startBlank } = useStartCase()
  if (clearFilters)
    return (
      <EmptyMessage icon="funnel-outline" title="No cases match these filters">
        <ActionButton look="raised" label="Clear filters" onPress={clearFilters} />
      </EmptyMessage>
    )
  return (
    <EmptyMessage icon="documents-outline" title="No cases yet" advice={ADVICE[view]}>
      <ActionButton icon="add" label="New case" onPress={startBlank} />
    </EmptyMessage>
  )
}
