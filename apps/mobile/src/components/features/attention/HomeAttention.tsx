import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { RefreshNotice } from '@/components/features/case-list/CaseListParts'
import { LastUpdated } from '@/components/features/case-list/LastUpdated'
import { useNames } from '@/components/features/desk/cells'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { useAttentionState } from '@/hooks/useAttentionState'
import { useIsWide } from '@/hooks/useIsWide'
import { useServerCases } from '@/hooks/useServerCases'
import { useSteadyRows } from '@/hooks/useSteadyRows'
import { listedName } from '@/utils/caseFacts'
import { AttentionRow } from './AttentionRow'
import { CLEARED, reasonsOf, waitInWords } from './reasons'

const ROWS = { phone: 3, wide: 6 }

function titleOf(total: number | undefined): string {
  if (total === undefined) return 'Needs attention'
  return `${total || 'Nothing'} ${total > 1 ? 'need' : 'needs'} attention`
}

/** The top of an official's list, on Home. */
export function HomeAttention(): ReactElement {
  const router = useRouter()
  const wide = useIsWide()
  const namesOf = useNames()
  const polledAt = useAttentionState().data?.polledAt
  const list = useServerCases({ attention: true, limit: wide ? ROWS.wide : ROWS.phone })
  const { rows, pointerWatch } = useSteadyRows(list.items, { listKey: String(wide) })
  return (
    <Panel
      {...pointerWatch}
      title={titleOf(list.total)}
      aside={
        <ActionButton look="link" label="See all" onPress={() => router.navigate('/attention')} />
      }
    >
      <RefreshNotice view="facilities" list={{ ...list, awaiting: null }} />
      {rows.map(item => (
        <AttentionRow
          key={item.id}
          item={item}
          why={reasonsOf(item)[0] ?? CLEARED}
          lines={[
            [
              listedName(item.patient),
              wide ? namesOf(item).facility : '',
              waitInWords(item, polledAt),
            ],
          ]}
          onPress={() => router.navigate(wide ? `/attention?open=${item.id}` : `/case/${item.id}`)}
        />
      ))}
      {!wide && <LastUpdated />}
    </Panel>
  )
}
