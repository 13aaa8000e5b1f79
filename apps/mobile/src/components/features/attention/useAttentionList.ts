import { caseFilterSchema, MAX_PAGE_SIZE, type CaseFilter, type ServerCase } from '@mcr/domain'
import { useState } from 'react'
import { useOpenCase } from '@/components/features/desk/DeskPage'
import type { TickBoxProps } from '@/components/ui/TickBox'
import type { Tone } from '@/constants/theme'
import { useAddressState } from '@/hooks/useAddressState'
import { useAttentionState } from '@/hooks/useAttentionState'
import type { CaseList } from '@/hooks/useCaseList'
import { useServerCases } from '@/hooks/useServerCases'
import { useSteadyRows, type SteadyRows } from '@/hooks/useSteadyRows'
import { listedName } from '@/utils/caseFacts'
import { CLEARED, clearsOnAcknowledging, mustBeClassified, reasonsOf, waitInWords } from './reasons'

const filterSchema = caseFilterSchema.pick({ conditionId: true, outcome: true })

export interface AttentionList {
  list: CaseList
  steady: SteadyRows<ServerCase>
  filter: CaseFilter
  setFilter: (filter: CaseFilter) => void
  /** As they were when ticked. */
  ticked: ServerCase[]
  ticks: { all: TickBoxProps; of: (item: ServerCase) => TickBoxProps }
  whyOf: (item: ServerCase) => { label: string; tone: Tone }
  waitOf: (item: ServerCase) => string
  onAcknowledged: (ids: string[]) => void
}

// A case that changes loses its tick, so that what is acknowledged is what was read.
const tickOf = ({ id, version }: ServerCase): string => `${id} ${version}`

const isTickable = (item: ServerCase): boolean =>
  clearsOnAcknowledging(item) && !mustBeClassified(item)

/** Needs attention, for the table and the cards alike. */
export function useAttentionList(wanted: boolean): AttentionList {
  const [filter, setFilter] = useAddressState(filterSchema)
  const [openId, setOpenId] = useOpenCase()
  const [ticks, setTicks] = useState<string[]>([])
  const polledAt = useAttentionState().data?.polledAt
  const server = useServerCases({ ...filter, attention: true }, wanted)

  const tickable = server.items.filter(isTickable)
  const ticked = tickable.filter(item => ticks.includes(tickOf(item)))
  const mostAtOnce = tickable.slice(0, MAX_PAGE_SIZE)
  const allTicked = ticked.length > 0 && ticked.length >= mostAtOnce.length
  const steady = useSteadyRows(server.items, {
    listKey: JSON.stringify(filter),
    inUse: ticked.length > 0,
  })
  // With more pages to come, a row that has left may only have moved to the next.
  const isCleared = ({ id }: ServerCase): boolean => steady.hasLeft(id) && !server.more

  return {
    list: { ...server, awaiting: server.more ? 'server' : null },
    steady,
    filter,
    setFilter,
    ticked,
    ticks: {
      all: {
        label: 'Select all',
        ticked: allTicked,
        disabled: !tickable.length,
        onPress: () => setTicks(allTicked ? [] : mostAtOnce.map(tickOf)),
      },
      of(item) {
        const others = ticked.filter(({ id }) => id !== item.id)
        const isTicked = others.length < ticked.length
        return {
          label: `Select ${listedName(item.patient)}`,
          ticked: isTicked,
          disabled: !tickable.includes(item) || others.length >= MAX_PAGE_SIZE,
          onPress: () => setTicks((isTicked ? others : [...others, item]).map(tickOf)),
        }
      },
    },
    whyOf: item => (isCleared(item) ? undefined : reasonsOf(item)[0]) ?? CLEARED,
    waitOf: item => (isCleared(item) ? '' : waitInWords(item, polledAt)),
    onAcknowledged(ids) {
      steady.reorder()
      setTicks(ticked.filter(({ id }) => !ids.includes(id)).map(tickOf))
      if (!openId || !ids.includes(openId)) return
      // Opens the next case that waits, going round to the top.
      const place = steady.rows.findIndex(({ id }) => id === openId)
      const following = [...steady.rows.slice(place + 1), ...steady.rows]
      if (place >= 0)
        setOpenId(following.find(({ id }) => !ids.includes(id) && !steady.hasLeft(id))?.id)
    },
  }
}
