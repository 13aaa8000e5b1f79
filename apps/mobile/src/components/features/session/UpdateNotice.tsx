import type { ReactElement } from 'react'
import { Notice } from '@/components/ui/Notice'
import { useWebApp } from '@/services/platform/webApp'

export function UpdateNotice(): ReactElement | null {
  const reload = useWebApp(app => app.reloadToUpdate)
  if (!reload) return null
  return (
    <Notice
      tone="info"
      icon="refresh-outline"
      title="A new version is ready"
      message="Reload to update the app. Your drafts and unsent cases stay."
      action={{ label: 'Reload', onPress: reload }}
    />
  )
}
