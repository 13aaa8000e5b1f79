import { useState, type ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { FacilityFilter } from '@/components/features/facilities/FacilityFilter'
import { CardList } from '@/components/ui/CardList'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { FilterChips } from '@/components/ui/FilterChip'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { SearchBox } from '@/components/ui/SearchBox'
import { useGoBack } from '@/hooks/useGoBack'
import { useReference } from '@/hooks/useReference'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { TYPING_PAUSE_MS, useSettled } from '@/hooks/useSettled'
import { ALL_STAFF, useStaffPages } from '@/hooks/useStaff'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { facilitiesInArea } from '@/utils/facilityChoices'
import { StaffRow } from './StaffRow'

export function StaffScreen(): ReactElement {
  const goBack = useGoBack()
  const user = useWorkspaceState(state => state.user)
  const { facilities } = useReference()
  const [typed, setTyped] = useState('')
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS)
  const [facilityId, setFacilityId] = useState<string>()
  const { pages, more, error, retry, loadMore } = useStaffPages({ q, facilityId })
  const screenRefresh = useScreenRefresh(ALL_STAFF)
  const staff = pages.flatMap(page => page.items)
  return (
    <Page
      head={
        <PageHead title="Staff" onBack={goBack}>
          <RefreshAction {...screenRefresh} />
          <ConnectionTag />
        </PageHead>
      }
    >
      <CardList
        {...screenRefresh}
        items={staff}
        renderCard={member => <StaffRow member={member} />}
        onEndReached={loadMore}
        above={
          <>
            <SearchBox value={typed} onChangeText={setTyped} placeholder="Name or username" />
            <FilterChips>
              <FacilityFilter
                facilities={facilitiesInArea(user, facilities)}
                facilityId={facilityId}
                onChange={setFacilityId}
              />
            </FilterChips>
            <ServerWait
              purpose="see your staff"
              waiting={pages.length === 0}
              error={error}
              retry={retry}
            />
          </>
        }
        below={
          !more && !error && staff.length === 0 ? (
            <EmptyMessage
              icon="people-outline"
              title="No one in your scope matches"
              advice="Only an administrator can issue a new account."
            />
          ) : undefined
        }
      />
    </Page>
  )
}
