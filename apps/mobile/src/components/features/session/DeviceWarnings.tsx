import { countOf } from '@mcr/domain'
import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDeviceState } from '@/hooks/useDevice'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'
import { ClockNotice } from './ClockNotice'
import { UpdateNotice } from './UpdateNotice'

/** What the user should know of the phone itself. */
export function DeviceWarnings(): ReactElement {
  const unreadable = useWorkspaceState(state => state.unreadableRecords)
  const notice = useDeviceState(state => state.notice)
  return (
    <>
      {notice && (
        <Notice
          tone="warning"
          icon="information-circle-outline"
          message={notice}
          action={{ label: 'Dismiss', onPress: () => void device.dismissNotice() }}
        />
      )}
      <UpdateNotice />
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
