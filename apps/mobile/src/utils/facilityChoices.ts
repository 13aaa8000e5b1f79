import { facilityTerms, listSearcher, type Facility } from '@mcr/domain'
import type { SearchSheetProps } from '@/components/ui/SearchSheet'

export type Choices<Item> = Omit<SearchSheetProps<Item>, 'title' | 'onPick' | 'onClose'>

/** What a search sheet needs to offer facilities. Thousands are folded once, at the first keystroke. */
export function facilityChoices(facilities: Facility[]): Choices<Facility> {
  let searcher: ((typed: string) => Facility[]) | undefined
  return {
    placeholder: 'Name, code or district',
    search: typed =>
      typed ? (searcher ??= listSearcher(facilities, facilityTerms))(typed) : facilities,
    keyOf: facility => facility.id,
    faceOf: ({ name, district, code }) => ({ title: name, detail: `${district} · ${code}` }),
  }
}
