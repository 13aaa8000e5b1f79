import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { takeOverTab, type TabClaim } from '@/stores/tabClaim'
import { DeadEnd } from './DeadEnd'

/** Why this browser tab may not open the store, if there is a reason. */
export function TabRefusal({ claim }: { claim: TabClaim }): ReactElement | null {
  if (claim === 'insecure')
    return (
      <DeadEnd
        icon="lock-open-outline"
        title="This address is not secure"
        advice="The browser can encrypt cases only at an https:// address or on localhost. Ask your administrator for the https:// address."
      />
    )
  if (claim !== 'elsewhere') return null
  return (
    <DeadEnd
      icon="browsers-outline"
      title="The app is open in another tab"
      advice="It runs in one tab at a time. What you typed there is saved before it moves."
    >
      <ActionButton label="Use it here" onPress={takeOverTab} />
    </DeadEnd>
  )
}
