import type { CaseFilter } from '@mcr/domain'
import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import type { CaseListView } from '@/hooks/useCaseList'
import { usePermission } from '@/hooks/usePermission'
import { useStartCase } from '@/hooks/useStartCase'
import { isFiltering } from '@/utils/caseFilter'

const ADVICE: Partial<Record<CaseListView, string>> = {
  captured: 'Drafts, unsent and returned cases show here. Accepted ones are under Notified.',
  notified: 'Your cases show here once the server has accepted them.',
  facilities: 'Cases notified at your facilities show here.',
}

export interface NoCasesProps {
  view: CaseListView
  filter: CaseFilter
  setFilter?: (filter: CaseFilter) => void
}

export function NoCases({ view, filter, setFilter }: NoCasesProps): ReactElement {
  const { startBlank } = useStartCase()
  const whose = usePermission('oversee') ? 'cases at your facilities' : 'your own cases'
  const { q, patientId, ...chips } = filter
  const clear = isFiltering(chips) && (
    <ActionButton look="link" label="Clear filters" onPress={() => setFilter?.({ patientId })} />
  )
  if (view === 'found')
    return (
      <EmptyMessage
        icon="search-outline"
        title="No case found"
        advice={`You can see only ${whose}.${q ? ' Type the start of a name or number, or the last digits of a reference: at least three characters.' : ''}`}
      >
        {clear}
      </EmptyMessage>
    )
  if (clear)
    return (
      <EmptyMessage icon="funnel-outline" title="No cases match these filters">
        {clear}
      </EmptyMessage>
    )
  return (
    <EmptyMessage icon="documents-outline" title="No cases yet" advice={ADVICE[view]}>
      <ActionButton icon="add" label="New case" onPress={startBlank} />
    </EmptyMessage>
  )
}
