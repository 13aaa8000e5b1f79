import type { ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { IconButton } from '@/components/ui/IconButton'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll } from '@/components/ui/PageScroll'
import { useGoBack } from '@/hooks/useGoBack'
import { useShownCase } from '@/hooks/useShownCase'
import { CaseActions } from './CaseActions'
import { CaseBody } from './CaseBody'

interface Props {
  id: string
  /** Set when the case is open beside a list, not as a screen of its own. */
  onClose?: () => void
}

export function CaseDetail({ id, onClose }: Props): ReactElement {
  const { shown, reading, missing, error, retry } = useShownCase(id)
  const goBack = useGoBack()
  return (
    <Page
      head={
        <PageHead title="Case" onBack={onClose ? undefined : goBack}>
          {onClose ? (
            <IconButton label="Close" icon="close" onPress={onClose} />
          ) : (
            <ConnectionTag />
          )}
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
