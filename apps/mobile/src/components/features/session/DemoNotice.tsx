import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useDeviceState } from '@/hooks/useDevice'

export function DemoNotice(): ReactElement | null {
  const demo = useDeviceState(state => state.demo)
  if (!demo) return null
  return (
    <Notice
      tone="info"
      icon="flask-outline"
      message="This is a demo. Nothing is really reported."
    />
  )
}
