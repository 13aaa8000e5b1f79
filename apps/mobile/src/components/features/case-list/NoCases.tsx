import type { ReactElement } from 'react'
import { Action } from '@/components/ui/Action'
import { Vacancy } from '@/components/ui/Vacancy'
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
      <Vacancy glyph="funnel-outline" title="No cases match these filters">
        <Action look="raised" label="Clear filters" onPress={clearFilters} />
      </Vacancy>
    )
  return (
    <Vacancy glyph="documents-outline" title="No cases yet" advice={ADVICE[view]}>
      <Action glyph="add" label="New case" onPress={startBlank} />
    </Vacancy>
  )
}
