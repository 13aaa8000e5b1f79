import type { ReactElement } from 'react'
import { onDemandPart, type CodeWait } from '@/components/features/navigation/onDemand'
import { cacheKeys } from '@/constants/cacheKeys'
import { useCaseList } from '@/hooks/useCaseList'
import { useIsWide } from '@/hooks/useIsWide'
import { usePermission } from '@/hooks/usePermission'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { useSteadyRows } from '@/hooks/useSteadyRows'
import { CaseCardsPage } from './CaseCardsPage'
import type { CaseListProps } from './CaseListParts'
import { useCaseListState } from './useCaseListState'

// Her own cases must be listed even where the table's code cannot be fetched.
const CaseTablePage = onDemandPart(
  async () => (await import('@/components/features/desk')).CaseTablePage,
  (props: CaseListProps & CodeWait) => props.failed && <CaseCardsPage {...props} />,
)

/** One list of cases, drawn as cards on a phone and as a table where there is room. */
export function CaseListScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const state = useCaseListState(!onBack)
  const { view, filter, order } = state
  const list = useCaseList(view, filter, order)
  const refresh = useScreenRefresh(cacheKeys.cases)
  const steady = useSteadyRows(list.items, {
    listKey: JSON.stringify([view, filter, order]),
    off: view !== 'facilities' || refresh.refreshing,
  })
  const title = usePermission('oversee') || onBack ? 'Cases' : 'My cases'
  const ListPage = useIsWide() ? CaseTablePage : CaseCardsPage
  return <ListPage {...state} {...{ title, onBack, list, steady, refresh }} />
}
