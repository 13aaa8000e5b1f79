import type { ErrorBoundaryProps } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { KeyboardWatch } from '@/components/ui/keyboard'
import { Typography } from '@/components/ui/Typography'
import { messageOf } from '@/utils/messageOf'
import { DeadEnd } from './DeadEnd'

/** Stands in for the root layout, so it brings what that would have provided. */
export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), [])
  return (
    <KeyboardWatch>
      <DeadEnd
        icon="bandage-outline"
        title="Something went wrong"
        advice="Your saved cases are still on this phone. If it happens again, tell your administrator what it says below."
      >
        <Typography kind="meta" muted selectable>
          {messageOf(error)}
        </Typography>
        <ActionButton label="Try again" onPress={retry} />
      </DeadEnd>
    </KeyboardWatch>
  )
}
