import type { ServerCase } from '@mcr/domain'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { CaseFilters } from '@/components/features/case-list/CaseFilters'
import { NoCases } from '@/components/features/case-list/NoCases'
import { CaseRow } from '@/components/features/cases/CaseRow'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { CardList } from '@/components/ui/CardList'
import { ChoicePills } from '@/components/ui/ChoicePills'
import { TickChip } from '@/components/ui/FilterChip'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { cacheKeys } from '@/constants/cacheKeys'
import { useCaseFilter } from '@/hooks/useCaseFilter'
import { useCaseList } from '@/hooks/useCaseList'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { usePermission } from '@/hooks/usePermission'
import { useReference } from '@/hooks/useReference'
import { isFiltering } from '@/utils/caseFilter'

const TABS = [
  { value: 'captured', label: 'Captured' },
  { value: 'notified', label: 'Notified' },
] as const

export default function CasesScreen(): ReactElement {
  const router = useRouter()
  const reviews = usePermission('review')
  const { facilityById } = useReference()
  // In the address, so that Home can lead to the drafts. An official comes for the others' cases.
  const asked = useLocalSearchParams<{ tab?: string }>().tab
  const tab =
    TABS.find(({ value }) => value === asked)?.value ?? (reviews ? 'notified' : 'captured')
  const [onlyMine, setOnlyMine] = useState(false)
  const [filter, setFilter] = useCaseFilter()
  const hasScope = reviews && tab === 'notified'
  const view = hasScope && !onlyMine ? 'facilities' : tab
  const { items, awaiting, error, retry, loadMore } = useCaseList(view, filter)
  const screenRefresh = useScreenRefresh(cacheKeys.cases)

  const originOf = ({ notifier, facilityId }: ServerCase): string =>
    [facilityById(facilityId)?.name, notifier.fullName].filter(Boolean).join(' · ')

  return (
    <Page
      inTabs
      head={
        <PageHead title="My cases">
          <RefreshAction {...screenRefresh} />
          <ConnectionTag />
        </PageHead>
      }
    >
      <CardList
        {...screenRefresh}
        items={items}
        onEndReached={loadMore}
        renderCard={item => (
          <CaseRow
            item={item}
            remark={view === 'facilities' && 'notifier' in item ? originOf(item) : undefined}
          />
        )}
        above={
          <>
            <ChoicePills
              raised
              labelHidden
              label="Cases"
              options={TABS}
              value={tab}
              onChange={chosen => router.setParams({ tab: chosen })}
            />
            <CaseFilters filter={filter} onChange={setFilter}>
              {hasScope && (
                <TickChip label="Only my own cases" ticked={onlyMine} onChange={setOnlyMine} />
              )}
            </CaseFilters>
            {(error || view === 'facilities') && !awaiting && (
              <ServerWait purpose="bring this list up to date" error={error} retry={retry} />
            )}
          </>
        }
        below={
          <>
            {awaiting === 'store' && <LoadingRows />}
            {awaiting === 'server' && (
              <ServerWait
                purpose={view === 'facilities' ? "see your facilities' cases" : 'see older cases'}
                waiting
                error={error}
                retry={retry}
              />
            )}
            {!awaiting && items.length === 0 && (
              <NoCases
                view={view}
                clearFilters={isFiltering(filter) ? () => setFilter({}) : undefined}
              />
            )}
          </>
        }
      />
    </Page>
  )
}
