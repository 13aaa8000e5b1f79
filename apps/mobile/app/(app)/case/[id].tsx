import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { CaseActions } from '@/components/features/case-detail/CaseActions'
import { CaseBody } from '@/components/features/case-detail/CaseBody'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { useGoBack } from '@/hooks/useGoBack'
import { useShownCase } from '@/hooks/useShownCase'

export default function CaseDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { shown, reading, missing, error, retry } = useShownCase(id)
  const goBack = useGoBack()
  return (
    <Page
      head={
        <PageHead title="Case" onBack={goBack}>
          <ConnectionTag />
        </PageHead>
      }
      foot={shown && <CaseActions key={id} shown={shown} />}
    >
      <PageScroll key={id}>
        {shown ? (
          <CaseBody shown={shown} />
        ) : missing ? (
          <EmptyMessage
            icon="search-outline"
            title="Case not found"
            advice="It was deleted, or it belongs to a facility whose cases you cannot see."
          />
        ) : (
          !reading && <ServerWait waiting purpose="see this case" error={error} retry={retry} />
        )}
      </PageScroll>
    </Page>
  )
}
