import type { Permission } from '@mcr/domain'
import type { IconName } from '@/components/ui/Icon'

export interface Destination {
  label: string
  icon: IconName
  path: string
  /** Without it, everyone has the destination. */
  permission?: Permission
  /** A screen that lies over the tabs. */
  stacked?: boolean
}

/** What the side navigation lists. */
export const DESTINATIONS: Destination[] = [
  { label: 'Home', icon: 'home-outline', path: '/' },
  {
    label: 'Needs attention',
    icon: 'notifications-outline',
    path: '/attention',
    permission: 'review',
  },
  { label: 'Cases', icon: 'documents-outline', path: '/cases' },
  { label: 'Summary', icon: 'stats-chart-outline', path: '/summary', permission: 'oversee' },
  {
    label: 'Weekly report',
    icon: 'calendar-outline',
    path: '/weekly-report',
    permission: 'oversee',
    stacked: true,
  },
  {
    label: 'Approvals',
    icon: 'checkmark-done-outline',
    path: '/requests',
    permission: 'approve',
    stacked: true,
  },
  { label: 'Staff', icon: 'people-outline', path: '/staff', permission: 'approve', stacked: true },
  { label: 'Outbox', icon: 'paper-plane-outline', path: '/outbox' },
  { label: 'Forms', icon: 'document-text-outline', path: '/forms', stacked: true },
  { label: 'Profile', icon: 'person-outline', path: '/profile' },
]
