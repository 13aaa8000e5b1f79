import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDeviceState } from '@/hooks/useDevice'

export function ClockNotice(): ReactElement | null {
  const suspect = useDeviceState(state => state.clockSuspect)
  if (!suspect) return null
  return (
    <Notice
      tone="warning"
      icon="alarm-outline"
      title="This phone's clock looks wrong"
      message="Set the date and time, and check the dates you enter. You can still capture cases."
    />
  )
}
