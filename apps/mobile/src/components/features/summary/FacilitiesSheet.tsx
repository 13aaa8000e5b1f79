import { caseFilterSchema, listSearcher, type CaseFilter } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { Sheet } from '@/components/ui/Sheet'
import { Tag } from '@/components/ui/Tag'
import { space } from '@/constants/theme'
import { useFacilityActivity } from '@/hooks/useNumbers'
import { casesInWords } from '@/utils/figures'
import { useOpenList } from './useOpenList'

interface Props {
  filter: CaseFilter
  onClose: () => void
}

/** Every facility with its cases, so that silence can be told from having none. */
export function FacilitiesSheet({ filter, onClose }: Props): ReactElement {
  const { counted, error, retry } = useFacilityActivity(caseFilterSchema.parse(filter))
  const openList = useOpenList(filter)
  if (!counted)
    return (
      <Sheet tall title="Facilities" onClose={onClose}>
        <View style={styles.wait}>
          <ServerWait waiting purpose="see the facilities" error={error} retry={retry} />
        </View>
      </Sheet>
    )
  const { items } = counted.answer
  const search = listSearcher(items, facility => [facility.name])
  return (
    <SearchSheet
      title="Facilities"
      search={typed => (typed.trim() ? search(typed) : items)}
      faceOf={({ name, total, outOfContact }) => ({
        title: name,
        detail: total ? casesInWords(total) : 'No cases notified',
        end: outOfContact && <Tag tone="warning" label="Out of contact" />,
      })}
      onPick={facility => openList(facility.filter)}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({ wait: { padding: space.lg } })
