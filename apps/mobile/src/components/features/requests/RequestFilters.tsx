import { REQUEST_TYPES } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { FacilityFilter } from '@/components/features/facilities/FacilityFilter'
import { ChoiceChip, FilterChips } from '@/components/ui/FilterChip'
import { ListRow } from '@/components/ui/ListRow'
import { Sheet } from '@/components/ui/Sheet'
import { REQUEST_TYPE_LABELS } from '@/constants/requestWords'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import type { RequestFilter } from '@/services/api/requests'
import { facilitiesInArea } from '@/utils/facilityChoices'

export type ApprovalFilter = Pick<RequestFilter, 'type' | 'facilityId'>

interface Props {
  filter: ApprovalFilter
  onChange: (filter: ApprovalFilter) => void
}

export function RequestFilters({ filter, onChange }: Props): ReactElement {
  const { facilities } = useReference()
  const user = useWorkspaceState(state => state.user)
  const [choosingType, setChoosingType] = useState(false)
  const chooseType = (type: ApprovalFilter['type']): void => {
    setChoosingType(false)
    onChange({ ...filter, type })
  }
  return (
    <FilterChips>
      <ChoiceChip
        name="Type"
        chosen={filter.type && REQUEST_TYPE_LABELS[filter.type]}
        onPress={() => setChoosingType(true)}
        onClear={() => chooseType(undefined)}
      />
      <FacilityFilter
        facilities={facilitiesInArea(user, facilities)}
        facilityId={filter.facilityId}
        onChange={facilityId => onChange({ ...filter, facilityId })}
      />
      {choosingType && (
        <Sheet title="Type" onClose={() => setChoosingType(false)}>
          <ScrollView>
            {REQUEST_TYPES.map(type => (
              <ListRow
                key={type}
                title={REQUEST_TYPE_LABELS[type]}
                chosen={type === filter.type}
                onPress={() => chooseType(type)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </FilterChips>
  )
}
