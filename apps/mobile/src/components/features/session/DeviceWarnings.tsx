import { countOf } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { ClockNotice } from './ClockNotice'

/** What is wrong with the phone itself. */
export function DeviceWarnings(): ReactElement {
  const unreadable = useWorkspaceState(state => state.unreadableRecords)
  return (
    <>
      <ClockNotice />
      {unreadable > 0 && (
        <Notice
          tone="danger"
          icon="warning-outline"
          title={`${countOf(unreadable, 'saved record')} could not be read`}
          message="The rest is safe. Check My cases, and enter again any unsent case that is missing."
        />
      )}
    </>
  )
}
