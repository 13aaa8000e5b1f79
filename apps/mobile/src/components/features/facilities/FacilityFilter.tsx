import type { Facility } from '@mcr/domain'
import type { ReactElement } from 'react'
import { facilityList } from './facilityList'
import { SearchFilter } from '@/components/ui/SearchFilter'
import { useReference } from '@/hooks/useReference'

interface Props {
  facilities: Facility[]
  facilityId: string | undefined
  onChange: (facilityId: string | undefined) => void
}

export function FacilityFilter({ facilities, facilityId, onChange }: Props): ReactElement {
  const { facilityById } = useReference()
  return (
    <SearchFilter
      title="Facility"
      {...facilityList(facilities)}
      chosen={facilityId && facilityById(facilityId)?.name}
      onChange={onChange}
    />
  )
}
