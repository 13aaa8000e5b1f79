import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useWorkspace, useWorkspaceState } from '@/hooks/useWorkspace'

const PROPOSED = 'Your update is kept as a proposed change, for an official to accept or decline.'
const NOTHING_NEW = 'The server already had all that you sent.'

/** Says what became of each send that found its case reassigned, or of the one named. */
export function ReassignedNotices({ caseId }: { caseId?: string }): ReactElement {
  const workspace = useWorkspace()
  const notices = useWorkspaceState(state => state.reassigned)
  return (
    <>
      {notices
        .filter(({ id }) => id === (caseId ?? id))
        .map(({ id, reference, proposed }) => (
          <Notice
            key={id}
            tone="info"
            icon="swap-horizontal-outline"
            title={`A colleague now has ${reference ? `case ${reference}` : 'a case that you sent'}.`}
            message={proposed ? PROPOSED : NOTHING_NEW}
            action={{ label: 'OK', onPress: () => void workspace.dismissReassigned(id) }}
          />
        ))}
    </>
  )
}
