import type { ErrorBoundaryProps } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactElement } from 'react'
import { Action } from '@/components/ui/Action'
import { KeyboardWatch } from '@/components/ui/keyboard'
import { Words } from '@/components/ui/Words'
import { messageOf } from '@/utils/messageOf'
import { DeadEnd } from './DeadEnd'

/** Stands in for the root layout, so it brings what that would have provided. */
export function CrashPage({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), [])
  return (
    <KeyboardWatch>
      <DeadEnd
        glyph="bandage-outline"
        title="Something went wrong"
        advice="Your saved cases are still on this phone. If it happens again, tell your administrator what it says below."
      >
        <Words kind="meta" muted selectable>
          {messageOf(error)}
        </Words>
        <Action label="Try again" onPress={retry} />
      </DeadEnd>
    </KeyboardWatch>
  )
}
