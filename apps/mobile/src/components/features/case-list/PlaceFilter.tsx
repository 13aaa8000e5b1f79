import {
  facilityTerms,
  listSearcher,
  NOT_GIVEN,
  onceEach,
  type CaseFilter,
  type Facility,
} from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ChoiceChip } from '@/components/ui/FilterChip'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'

type PlaceKeys = Pick<CaseFilter, 'province' | 'district' | 'subDistrict' | 'facilityId'>

interface Place {
  title: string
  detail: string
  terms: string[]
  keys: PlaceKeys
}

const ANYWHERE: PlaceKeys = {
  province: undefined,
  district: undefined,
  subDistrict: undefined,
  facilityId: undefined,
}

/** The areas of one size. One that holds all of the facilities would filter nothing out. */
function areasOf(
  facilities: Facility[],
  areaOf: (facility: Facility) => Omit<Place, 'terms'>,
): Place[] {
  const areas = new Map(facilities.map(areaOf).map(area => [area.title + area.detail, area]))
  return [...areas.values()]
    .filter(({ title }) => title && areas.size > 1)
    .sort((first, second) => first.title.localeCompare(second.title))
    .map(area => ({ ...area, terms: [area.title] }))
}

// An official may have thousands, so this is done when the sheet first opens, and then kept.
const searcherOf = onceEach((facilities: Facility[]) => {
  const places = [
    ...areasOf(facilities, ({ province }) => ({
      title: province,
      detail: 'Province',
      keys: { province },
    })),
    ...areasOf(facilities, ({ district, province }) => ({
      title: district,
      detail: `District in ${province}`,
      keys: { district },
    })),
    ...areasOf(facilities, ({ subDistrict, district }) => ({
      title: subDistrict ?? '',
      detail: `Sub-district in ${district}`,
      keys: { district, subDistrict: subDistrict ?? '' },
    })),
    ...facilities.map(facility => ({
      title: facility.name,
      detail: `${facility.district} · ${facility.code}`,
      terms: facilityTerms(facility),
      keys: { facilityId: facility.id },
    })),
  ]
  const search = onceEach((all: Place[]) => listSearcher(all, place => place.terms))
  return (typed: string): Place[] => (typed.trim() ? search(places)(typed) : places)
})

interface Props {
  place: PlaceKeys
  onChange: (place: PlaceKeys) => void
}

/** One of the user's facilities or, for an official, a whole area. */
export function PlaceFilter({ place, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false)
  const { facilityById } = useReference()
  const { facilities, role } = useWorkspaceState(state => state.user)
  const name = role.scope === 'facility' ? 'Facility' : 'Place'
  const { facilityId, subDistrict, district, province } = place
  const area = subDistrict === NOT_GIVEN ? 'No sub-district' : (subDistrict ?? district ?? province)
  return (
    <>
      <ChoiceChip
        name={name}
        chosen={facilityId ? (facilityById(facilityId)?.name ?? 'One facility') : area}
        onPress={() => setOpen(true)}
        onClear={() => onChange(ANYWHERE)}
      />
      {open && (
        <SearchSheet
          title={name}
          placeholder="Name, code or district"
          search={typed =>
            searcherOf(facilities)(typed).filter(({ keys }) => name === 'Place' || keys.facilityId)
          }
          faceOf={({ title, detail }) => ({ title, detail })}
          onPick={({ keys }) => onChange({ ...ANYWHERE, ...keys })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
