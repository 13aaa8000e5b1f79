import { REQUEST_TYPES } from '@mcr/domain'
import type { ReactElement } from 'react'
import { FacilityFilter } from '@/components/features/facilities/FacilityFilter'
import { FilterChips } from '@/components/ui/FilterChip'
import { OptionPicker } from '@/components/ui/OptionPicker'
import { REQUEST_TYPE_LABELS } from '@/constants/requestWords'
import { useReference } from '@/hooks/useReference'
import type { RequestFilter } from '@/services/api/requests'

export type ApprovalFilter = Pick<RequestFilter, 'type' | 'facilityId'>

const TYPE_OPTIONS = [
  { value: undefined, label: 'All types' },
  ...REQUEST_TYPES.map(value => ({ value, label: REQUEST_TYPE_LABELS[value] })),
]

interface Props {
  filter: ApprovalFilter
  onChange: (filter: ApprovalFilter) => void
}

export function RequestFilters({ filter, onChange }: Props): ReactElement {
  const { facilities } = useReference()
  return (
    <>
      <OptionPicker
        label="Type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
      <FilterChips>
        <FacilityFilter
          facilities={facilities}
          facilityId={filter.facilityId}
          onChange={facilityId => onChange({ ...filter, facilityId })}
        />
      </FilterChips>
    </>
  )
}
