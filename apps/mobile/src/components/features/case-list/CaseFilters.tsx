import { conditionTerms, listSearcher, type CaseFilter, type Condition } from '@mcr/domain'
import type { PropsWithChildren, ReactElement } from 'react'
import { Chip, FilterChips } from '@/components/ui/FilterChip'
import { SearchFilter } from '@/components/ui/SearchFilter'
import { useReference } from '@/hooks/useReference'
import { DateRangeFilter } from './DateRangeFilter'
import { otherFiltersOf } from './filterWords'
import { PlaceFilter } from './PlaceFilter'

export interface CaseFiltersProps extends PropsWithChildren {
  filter: CaseFilter
  onChange: (filter: CaseFilter) => void
  /** For a screen that always has a period. */
  datesRequired?: boolean
}

/** Every filter in force shows as a chip, so that nothing narrows a list or a count unseen. */
export function CaseFilters({
  filter,
  onChange,
  datesRequired,
  children,
}: CaseFiltersProps): ReactElement {
  const { conditions, conditionById } = useReference()
  const change = (part: CaseFilter): void => onChange({ ...filter, ...part })
  return (
    <FilterChips>
      <DateRangeFilter range={filter} onChange={change} required={datesRequired} />
      <SearchFilter<Condition>
        title="Condition"
        search={listSearcher(conditions, conditionTerms)}
        keyOf={condition => condition.id}
        faceOf={condition => ({ title: condition.name })}
        chosen={filter.conditionId && (conditionById(filter.conditionId)?.name ?? 'One condition')}
        onChange={conditionId => change({ conditionId })}
      />
      <PlaceFilter place={filter} onChange={change} />
      {otherFiltersOf(filter).map(({ key, label }) => (
        <Chip
          key={key}
          active
          label={label}
          aria-label={`Clear filter: ${label}`}
          icon="close"
          onPress={() => change({ [key]: undefined })}
        />
      ))}
      {children}
    </FilterChips>
  )
}
