import { useState, type ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { RefreshAction } from '@/components/features/connection/RefreshAction'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { ActionButton } from '@/components/ui/ActionButton'
import { CardList } from '@/components/ui/CardList'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { cacheKeys } from '@/constants/cacheKeys'
import { TO_DECIDE, useRequestPages } from '@/hooks/useApprovals'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { useGoBack } from '@/hooks/useGoBack'
import { isFiltering } from '@/utils/caseFilter'
import { RequestFilters, type ApprovalFilter } from './RequestFilters'
import { RequestRow } from './RequestRow'

export function ApprovalsScreen(): ReactElement {
  const goBack = useGoBack()
  const [filter, setFilter] = useState<ApprovalFilter>({})
  const { pages, more, error, retry, loadMore } = useRequestPages({ ...TO_DECIDE, ...filter })
  const screenRefresh = useScreenRefresh(cacheKeys.requests)
  const requests = pages.flatMap(page => page.items)
  const whyEmpty = isFiltering(filter) ? (
    <EmptyMessage icon="funnel-outline" title="No requests match these filters">
      <ActionButton look="raised" label="Clear filters" onPress={() => setFilter({})} />
    </EmptyMessage>
  ) : (
    <EmptyMessage
      icon="checkmark-done-outline"
      title="No requests are waiting"
      advice="New users and requests for a role or a facility show here."
    />
  )
  return (
    <Page
      head={
        <PageHead title="Approvals" onBack={goBack}>
          <RefreshAction {...screenRefresh} />
          <ConnectionTag />
        </PageHead>
      }
    >
      <CardList
        {...screenRefresh}
        items={requests}
        renderCard={request => <RequestRow request={request} />}
        onEndReached={loadMore}
        above={
          <>
            <RequestFilters filter={filter} onChange={setFilter} />
            <ServerWait
              purpose="see and decide requests"
              waiting={pages.length === 0}
              error={error}
              retry={retry}
            />
          </>
        }
        below={!more && !error && requests.length === 0 ? whyEmpty : undefined}
      />
    </Page>
  )
}
