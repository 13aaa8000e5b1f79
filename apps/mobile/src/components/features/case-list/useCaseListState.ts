import { caseOrderSchema, type CaseFilter, type CaseOrder } from '@mcr/domain'
import { useState } from 'react'
import { z } from 'zod'
import { useAddressState } from '@/hooks/useAddressState'
import { useCaseFilter } from '@/hooks/useCaseFilter'
import type { CaseListView } from '@/hooks/useCaseList'
import { usePermission } from '@/hooks/usePermission'
import { worksOnPhone } from '@/utils/caseFilter'

const placeSchema = z.object({
  tab: z.enum(['captured', 'notified']),
  /** Stands in for the search text, so that a link from Home also ends a search. */
  finding: z.literal('true'),
})

type Tab = z.infer<typeof placeSchema>['tab']

export interface CaseListState {
  view: CaseListView
  tab: Tab
  setTab: (tab: Tab) => void
  typed: string
  setTyped: (typed: string) => void
  filter: CaseFilter
  setFilter: (filter: CaseFilter) => void
  order: CaseOrder
  setOrder: (order: CaseOrder) => void
}

/** Which cases the screen lists, and in what order. All of it but search text is in the address. */
export function useCaseListState(hasTabs: boolean): CaseListState {
  const oversees = usePermission('oversee')
  const [place, setPlace] = useAddressState(placeSchema)
  const [order, setOrder] = useAddressState(caseOrderSchema)
  const [chips, setFilter] = useCaseFilter()
  const [typed, setTyped] = useState('')
  const [wasFinding, setWasFinding] = useState(place.finding)
  if (wasFinding !== place.finding) {
    setWasFinding(place.finding)
    if (wasFinding) setTyped('')
  }

  // An official comes for the others' cases.
  const tab = place.tab ?? (oversees ? 'notified' : 'captured')
  const filter = { ...chips, q: typed.trim() || undefined }
  function viewOf(): CaseListView {
    if (!worksOnPhone(filter)) return 'facilities'
    if (filter.q ?? filter.patientId ?? filter.householdId) return 'found'
    if (!hasTabs) return oversees ? 'facilities' : 'found'
    return oversees && tab === 'notified' && !filter.mine ? 'facilities' : tab
  }

  return {
    view: viewOf(),
    tab,
    // A filter that was left on would hide drafts that Home has counted.
    setTab(chosen) {
      setPlace({ tab: chosen })
      setFilter({})
    },
    typed,
    setTyped(text) {
      setTyped(text)
      if (!place.finding) setPlace({ ...place, finding: 'true' })
    },
    filter,
    setFilter,
    order,
    setOrder,
  }
}
