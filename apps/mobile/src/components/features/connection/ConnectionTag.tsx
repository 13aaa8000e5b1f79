import { use, type ReactElement } from 'react'
import { SideNavigationContext } from '@/components/ui/Page'
import { Tag } from '@/components/ui/Tag'
import { useDeviceState } from '@/hooks/useDevice'
import { useWorkspaceState } from '@/hooks/useWorkspace'

const LOOKS = {
  online: { label: 'Online', tone: 'good', icon: 'cloud-done-outline' },
  syncing: { label: 'Syncing', tone: 'info', icon: 'sync-outline' },
  offline: { label: 'Offline', tone: 'warning', icon: 'cloud-offline-outline' },
} as const

export function ConnectionTag(): ReactElement | null {
  const online = useDeviceState(state => state.online)
  const busy = useWorkspaceState(state => state.progress !== null || state.refreshing)
  // The side navigation shows it once for every screen.
  if (use(SideNavigationContext) !== 'absent') return null
  return <Tag role="status" {...LOOKS[online ? (busy ? 'syncing' : 'online') : 'offline']} />
}
