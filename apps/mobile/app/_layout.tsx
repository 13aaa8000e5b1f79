import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { RootSiblingParent } from 'react-native-root-siblings'
import { RootStack } from '@/components/features/navigation/RootStack'
import { TabRefusal } from '@/components/features/navigation/TabRefusal'
import { KeyboardWatch } from '@/components/ui/keyboard'
import { useRunningDevice } from '@/hooks/useRunningDevice'
import { useTypefaces } from '@/hooks/useTypefaces'
import { hideFromAppSwitcher } from '@/services/platform/screenPrivacy'
import { startWebApp } from '@/services/platform/webApp'
import { useTabClaim } from '@/stores/tabClaim'

export { CrashPage as ErrorBoundary } from '@/components/features/navigation/CrashPage'

void SplashScreen.preventAutoHideAsync()
startWebApp()

export default function RootLayout(): ReactElement {
  const typefacesReady = useTypefaces()
  const claim = useTabClaim()
  const ready = useRunningDevice(claim === 'here') && typefacesReady

  useEffect(() => {
    if (!ready) return
    hideFromAppSwitcher().catch(console.warn)
    SplashScreen.hide()
  }, [ready])

  return (
    <KeyboardWatch>
      <RootSiblingParent>
        <StatusBar style="dark" />
        {ready ? <RootStack /> : typefacesReady && <TabRefusal claim={claim} />}
      </RootSiblingParent>
    </KeyboardWatch>
  )
}
