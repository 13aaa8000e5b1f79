import { useEffect, useRef, type ReactElement } from 'react'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { ReassignedNotices } from '@/components/features/outbox/ReassignedNotices'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { IconButton } from '@/components/ui/IconButton'
import { Page } from '@/components/ui/Page'
import { PageHead } from '@/components/ui/PageHead'
import { PageScroll, type PageScrollHandle } from '@/components/ui/PageScroll'
import { useGoBack } from '@/hooks/useGoBack'
import { useShownCase } from '@/hooks/useShownCase'
import { listedName } from '@/utils/caseFacts'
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
  const scroll = useRef<PageScrollHandle>(null)
  // What follows from a death or a conflict, such as the instruction to phone, shows at the top.
  const [outcome, inConflict] = [shown?.form.outcome, Boolean(shown?.local?.conflict)]
  useEffect(() => scroll.current?.toTop(), [outcome, inConflict])
  return (
    <Page
      head={
        <PageHead
          title={onClose && shown ? listedName(shown.form.patient) : 'Case'}
          onBack={onClose ? undefined : goBack}
        >
          {onClose ? (
            <IconButton label="Close" icon="close" onPress={onClose} />
          ) : (
            <ConnectionTag />
          )}
        </PageHead>
      }
      foot={shown && <CaseActions key={id} shown={shown} onDeleted={onClose} />}
    >
      <PageScroll key={id} ref={scroll}>
        <ReassignedNotices caseId={id} />
        {shown ? (
          <CaseBody shown={shown} />
        ) : missing ? (
          <EmptyMessage
            icon="search-outline"
            title="Case not found"
            advice="There is no such case among those that you may see."
          />
        ) : (
          !reading && <ServerWait waiting purpose="see this case" error={error} retry={retry} />
        )}
      </PageScroll>
    </Page>
  )
}
