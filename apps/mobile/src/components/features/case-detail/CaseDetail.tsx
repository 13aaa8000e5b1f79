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
import { usePermission } from '@/hooks/usePermission'
import { useShownCase } from '@/hooks/useShownCase'
import { useWorkspaceState } from '@/hooks/useWorkspace'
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
  const reviews = usePermission('review')
  const justReassigned = useWorkspaceState(state => state.reassigned.some(item => item.id === id))
  const scroll = useRef<PageScrollHandle>(null)
  // What follows from a death, a withdrawal or a conflict shows at the top.
  const [outcome, inConflict] = [shown?.form.outcome, Boolean(shown?.local?.conflict)]
  const withdrawn = Boolean(shown?.form.withdrawalReason)
  useEffect(() => scroll.current?.toTop(), [outcome, withdrawn, inConflict])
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
      foot={
        shown &&
        (shown.local !== undefined || reviews) && (
          <CaseActions key={id} shown={shown} onDeleted={onClose} />
        )
      }
    >
      <PageScroll key={id} ref={scroll}>
        <ReassignedNotices caseId={id} />
        {shown ? (
          <CaseBody shown={shown} />
        ) : missing ? (
          !justReassigned && (
            <EmptyMessage
              icon="search-outline"
              title="Case not found"
              advice="There is no such case among those that you may see. If it was yours, a colleague may have it now."
            />
          )
        ) : (
          !reading && <ServerWait waiting purpose="see this case" error={error} retry={retry} />
        )}
      </PageScroll>
    </Page>
  )
}
