import { facilityTerms, listSearcher, onceEach, type Facility } from '@mcr/domain'
import type { KeyedList } from '@/components/ui/SearchSheet'

type FacilityList = Omit<KeyedList<Facility>, 'title'>

// An official may have thousands: they are folded on the first search, and once for each download.
const searcherOf = onceEach((facilities: Facility[]) => listSearcher(facilities, facilityTerms))

/** What a `SearchFilter` or a `BoundChooser` needs to offer these facilities. */
export const facilityList = (facilities: Facility[]): FacilityList => ({
  placeholder: 'Name, code or district',
  search: typed => (typed.trim() ? searcherOf(facilities)(typed) : facilities),
  keyOf: facility => facility.id,
  faceOf: ({ name, district, code }) => ({ title: name, detail: `${district} · ${code}` }),
})
