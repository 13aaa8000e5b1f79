import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { DeadEnd } from '@/components/features/navigation/DeadEnd'
import { ActionButton } from '@/components/ui/ActionButton'
import { useDeviceState } from '@/hooks/useDevice'

export default function NotFoundScreen(): ReactElement {
  const router = useRouter()
  const start = useDeviceState(({ workspace, gate }) =>
    workspace ? '/' : gate === 'unlock' ? '/unlock' : '/sign-in',
  )
  return (
    <DeadEnd icon="compass-outline" title="There is no such page" advice="Check the address.">
      <ActionButton label="Go to Home" onPress={() => router.dismissTo(start)} />
    </DeadEnd>
  )
}
