import { facilityTerms, listSearcher, type Facility } from '@mcr/domain'
import type { SearchSheetProps } from '@/components/ui/SearchSheet'

type FacilityList = Pick<SearchSheetProps<Facility>, 'placeholder' | 'search' | 'keyOf' | 'faceOf'>

// An official may have thousands: they are folded on the first search, and once for each download.
const searchers = new WeakMap<Facility[], (typed: string) => Facility[]>()

function searchAmong(facilities: Facility[], typed: string): Facility[] {
  if (!typed.trim()) return facilities
  const search = searchers.get(facilities) ?? listSearcher(facilities, facilityTerms)
  searchers.set(facilities, search)
  return search(typed)
}

/** What a `SearchSheet` or a `BoundChooser` needs to offer these facilities. */
export const facilityList = (facilities: Facility[]): FacilityList => ({
  placeholder: 'Name, code or district',
  search: typed => searchAmong(facilities, typed),
  keyOf: facility => facility.id,
  faceOf: ({ name, district, code }) => ({ title: name, detail: `${district} · ${code}` }),
})
