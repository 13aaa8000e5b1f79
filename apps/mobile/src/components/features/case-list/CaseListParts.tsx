import { TEXT_LIMITS } from '@mcr/domain'
import type { ReactElement } from 'react'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { onDemandPart } from '@/components/features/navigation/onDemand'
import { AreaNotice } from '@/components/features/profile/AccountNotices'
import { ActionButton } from '@/components/ui/ActionButton'
import { ChoicePills } from '@/components/ui/ChoicePills'
import { TickChip } from '@/components/ui/FilterChip'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Notice } from '@/components/ui/Notice'
import { SearchBox } from '@/components/ui/SearchBox'
import { Typography } from '@/components/ui/Typography'
import { useAttentionState } from '@/hooks/useAttentionState'
import type { CaseList } from '@/hooks/useCaseList'
import { useIsWide } from '@/hooks/useIsWide'
import { usePermission } from '@/hooks/usePermission'
import type { ScreenRefresh } from '@/hooks/useScreenRefresh'
import { useServerAccess } from '@/hooks/useServerAccess'
import type { SteadyRows } from '@/hooks/useSteadyRows'
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspace'
import type { ListedCase } from '@/utils/caseOrder'
import { casesInWords } from '@/utils/figures'
import { CaseFilters } from './CaseFilters'
import { MoreFilters } from './MoreFilters'
import { NoCases, type NoCasesProps } from './NoCases'
import type { CaseListState } from './useCaseListState'

/** What the cards and the table are both drawn from. */
export interface CaseListProps extends CaseListState {
  title: string
  /** Set for a list that was opened from a figure or a patient. */
  onBack?: () => void
  list: CaseList
  steady: SteadyRows<ListedCase>
  refresh: ScreenRefresh
}

const TABS = [
  { value: 'captured', label: 'Captured' },
  { value: 'notified', label: 'Notified' },
] as const

export function FindBox({
  typed,
  setTyped,
}: Pick<CaseListProps, 'typed' | 'setTyped'>): ReactElement {
  return (
    <SearchBox
      placeholder={
        useIsWide() ? 'Reference, name, ID, folder or barcode' : 'Reference, name or number'
      }
      value={typed}
      onChangeText={text => setTyped(text.slice(0, TEXT_LIMITS.search))}
    />
  )
}

/** A search looks under both tabs, so neither shows during one. */
export function ListTabs({ view, tab, setTab, onBack }: CaseListProps): ReactElement | null {
  if (view === 'found' || onBack) return null
  return (
    <ChoicePills raised labelHidden label="Cases" options={TABS} value={tab} onChange={setTab} />
  )
}

export function ListFilters({ view, filter, setFilter, onBack }: CaseListProps): ReactElement {
  const seesOthers = usePermission('oversee') && view !== 'captured'
  return (
    <CaseFilters filter={filter} onChange={setFilter}>
      {seesOthers && (!onBack || filter.mine) && (
        <TickChip
          label="Only my own cases"
          ticked={filter.mine === true}
          onChange={mine => setFilter({ ...filter, mine: mine || undefined })}
        />
      )}
      {seesOthers && <MoreFilters filter={filter} onChange={setFilter} />}
    </CaseFilters>
  )
}

export function ListTotal(props: Pick<CaseList, 'total' | 'moreThanTotal'>): ReactElement {
  const { total, moreThanTotal } = props
  return (
    <Typography kind="emphasis" role="status">
      {total !== undefined && `${moreThanTotal ? 'Over ' : ''}${casesInWords(total)}`}
    </Typography>
  )
}

const DownloadButton = onDemandPart(
  async () => (await import('@/components/features/summary')).DownloadButton,
)

export function ListDownload({ view, filter }: CaseListProps): ReactElement | null {
  return usePermission('oversee') && view === 'facilities' ? (
    <DownloadButton filter={filter} />
  ) : null
}

/** New rows wait at the end while the list is in use. This brings them to their places. */
export function ShowNewRows({
  outOfOrder,
  newCount,
  reorder,
}: SteadyRows<unknown>): ReactElement | null {
  if (!outOfOrder) return null
  const label = newCount ? `Show ${newCount} new` : 'Put in order'
  return <ActionButton look="link" icon="arrow-up" label={label} onPress={reorder} />
}

type NoticeProps = Pick<CaseListProps, 'view' | 'list'>

/** Says, above the rows, why they may be out of date or incomplete. */
export function ListNotice(props: NoticeProps): ReactElement {
  return (
    <>
      <RefreshNotice {...props} />
      {props.view === 'facilities' && <AreaNotice />}
    </>
  )
}

export function RefreshNotice({ view, list }: NoticeProps): ReactElement | null {
  const access = useServerAccess()
  const poll = useAttentionState()
  const workspace = useWorkspace()
  const refreshError = useWorkspaceState(state => state.refreshError)
  if (view === 'found' && access === 'offline')
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="Offline results"
        message="Only your own cases on this device were searched."
      />
    )
  // Captured cases are the phone's own, but a case that was returned comes with a refresh.
  if (view === 'captured' && (access !== 'open' || !refreshError)) return null
  const inBackground =
    view === 'facilities'
      ? { error: poll.error, retry: () => void poll.refetch() }
      : {
          error: refreshError ? new Error(refreshError) : null,
          retry: () => void workspace.refresh(),
        }
  const failed = list.error ? list : inBackground
  const neverLoaded = view === 'facilities' && list.total === undefined
  return (
    <ServerWait
      purpose={neverLoaded ? "see your facilities' cases" : 'bring this list up to date'}
      error={failed.error}
      retry={failed.retry}
    />
  )
}

/** Beneath the rows: what is still to come, or why there are none. */
export function ListEnd({
  list,
  ...empty
}: NoCasesProps & { list: CaseList }): ReactElement | null {
  const access = useServerAccess()
  if (!list.awaiting) return list.items.length ? null : <NoCases {...empty} />
  if (list.awaiting === 'store') return <LoadingRows />
  if (list.error)
    return list.items.length ? (
      <ActionButton look="link" label="Load more" onPress={list.retry} />
    ) : null
  if (access === 'open') return <LoadingRows count={list.items.length ? 1 : 3} />
  return empty.view === 'notified' ? <ServerWait purpose="see older cases" /> : null
}
