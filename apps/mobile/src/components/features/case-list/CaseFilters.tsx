import { conditionTerms, listSearcher, type Condition } from '@mcr/domain'
import type { PropsWithChildren, ReactElement } from 'react'
import { FacilityFilter } from '@/components/features/facilities/FacilityFilter'
import { FilterChips } from '@/components/ui/FilterChip'
import { SearchFilter } from '@/components/ui/SearchFilter'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import type { CaseFilter } from '@/utils/caseFilter'
import { DateRangeFilter } from './DateRangeFilter'

interface Props extends PropsWithChildren {
  filter: CaseFilter
  onChange: (filter: CaseFilter) => void
}

export function CaseFilters({ filter, onChange, children }: Props): ReactElement {
  const { conditions, conditionById } = useReference()
  const facilities = useWorkspaceState(state => state.user.facilities)
  return (
    <FilterChips>
      <SearchFilter<Condition>
        title="Condition"
        search={listSearcher(conditions, conditionTerms)}
        keyOf={condition => condition.id}
        faceOf={condition => ({ title: condition.name })}
        chosen={filter.conditionId && conditionById(filter.conditionId)?.name}
        onChange={conditionId => onChange({ ...filter, conditionId })}
      />
      <FacilityFilter
        facilities={facilities}
        facilityId={filter.facilityId}
        onChange={facilityId => onChange({ ...filter, facilityId })}
      />
      <DateRangeFilter range={filter} onChange={range => onChange({ ...filter, ...range })} />
      {children}
    </FilterChips>
  )
}
