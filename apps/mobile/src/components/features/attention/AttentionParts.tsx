import { countOf, listSearcher, valueInWords, type ServerCase } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { ListEnd } from '@/components/features/case-list/CaseListParts'
import { NoteModal } from '@/components/features/decisions/NoteModal'
import { ActionButton } from '@/components/ui/ActionButton'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { Chip, FilterChips } from '@/components/ui/FilterChip'
import { SearchFilter } from '@/components/ui/SearchFilter'
import type { TappableProps } from '@/components/ui/Tappable'
import { useAttentionState } from '@/hooks/useAttentionState'
import { useReference } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'
import { isFiltering } from '@/utils/caseFilter'
import { useAcknowledge } from './useAcknowledge'
import type { AttentionList } from './useAttentionList'
import { useCaseCounts } from './useCaseCounts'

export function AttentionFilters({ filter, setFilter }: AttentionList): ReactElement {
  const { count = '', deaths = '' } = useAttentionState().data ?? {}
  const lookUps = useReference()
  const waiting = useCaseCounts({ attention: true }).data?.items ?? []
  const nameOf = (conditionId: string): string => valueInWords('conditionId', conditionId, lookUps)
  const onlyDeaths = filter.outcome === 'died'
  return (
    <FilterChips>
      <Chip
        label={`All ${count}`}
        aria-current={!isFiltering(filter)}
        active={!isFiltering(filter)}
        onPress={() => setFilter({})}
      />
      <Chip
        label={`Deaths ${deaths}`}
        aria-current={onlyDeaths}
        active={onlyDeaths}
        onPress={() => setFilter(onlyDeaths ? {} : { outcome: 'died' })}
      />
      <SearchFilter<(typeof waiting)[number]>
        title="Condition"
        search={listSearcher(waiting, row => [nameOf(row.conditionId)])}
        keyOf={row => row.conditionId}
        faceOf={row => ({ title: nameOf(row.conditionId), detail: `${row.cases} waiting` })}
        chosen={filter.conditionId && nameOf(filter.conditionId)}
        onChange={conditionId => setFilter({ conditionId })}
      />
    </FilterChips>
  )
}

export const NOTE_ADVICE = 'The reporter sees your name, the time and your note.'

/** Asks first, since it clears cases that may not have been opened. */
export function AcknowledgeTicked({
  ticked,
  style,
}: Pick<AttentionList, 'ticked'> & Pick<TappableProps, 'style'>): ReactElement {
  const { mutateAsync } = useAcknowledge()
  const access = useServerAccess()
  const [asked, setAsked] = useState<ServerCase[]>([])
  const deaths = asked.filter(({ outcome }) => outcome === 'died').length
  return (
    <>
      <ActionButton
        icon="checkmark"
        label={`Acknowledge ${ticked.length}`}
        disabled={access !== 'open'}
        onPress={() => setAsked(ticked)}
        style={style}
      />
      <NoteModal
        open={asked.length > 0}
        title={`Acknowledge ${countOf(asked.length, 'case')}?`}
        message={`${deaths ? `This includes ${countOf(deaths, 'death')}. ` : ''}${NOTE_ADVICE}`}
        field="note"
        confirmLabel="Acknowledge"
        send={note => mutateAsync({ cases: asked, note })}
        onClose={() => setAsked([])}
      />
    </>
  )
}

export function AttentionEnd({ list, filter, setFilter }: AttentionList): ReactElement {
  if (list.total !== 0 || isFiltering(filter))
    return <ListEnd view="facilities" {...{ list, filter, setFilter }} />
  return (
    <EmptyMessage
      icon="checkmark-done-outline"
      title="Nothing needs attention"
      advice="Category 1 cases, deaths, likely duplicates and important changes at your facilities show here within seconds."
    />
  )
}
