import { isUnsent } from '@mcr/offline'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState, type ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { useWebApp } from '@/services/platform/webApp'

const ANSWERED_KEY = 'home-screen-offered'

/** Shows in a phone's browser until it has been answered once. */
export function HomeScreenOffer(): ReactElement | null {
  const add = useWebApp(app => app.addToHomeScreen)
  // On an iPhone, unsent cases would stay behind in the browser.
  const hasUnsent = useWorkspaceState(state => state.open.some(isUnsent))
  const [answered, setAnswered] = useState(true)
  useEffect(() => {
    AsyncStorage.getItem(ANSWERED_KEY).then(stored => setAnswered(stored !== null), console.warn)
  }, [])
  if (!add || answered || hasUnsent) return null

  const close = (): void => {
    setAnswered(true)
    AsyncStorage.setItem(ANSWERED_KEY, 'yes').catch(console.warn)
  }
  return (
    <Panel title="Keep this app on your home screen">
      <Typography muted>
        It then opens with one tap, with or without a connection. {typeof add === 'string' && add}
      </Typography>
      {typeof add === 'string' ? (
        <ActionButton look="quiet" label="Got it" onPress={close} />
      ) : (
        <ActionRow>
          <ActionButton grow look="quiet" label="No thanks" onPress={close} />
          <ActionButton
            grow
            label="Add it"
            onPress={() => {
              add()
              close()
            }}
          />
        </ActionRow>
      )}
    </Panel>
  )
}
