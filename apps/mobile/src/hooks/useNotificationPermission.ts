import { isInOutbox } from '@mcr/domain'
import type { Workspace } from '@mcr/offline'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { askToNotify } from '@/services/platform/notifications'

const ASKED_KEY = 'notifications-asked'

async function askOnce(): Promise<void> {
  if (await AsyncStorage.getItem(ASKED_KEY)) return
  await AsyncStorage.setItem(ASKED_KEY, 'yes')
  await askToNotify()
}

/** Asks an official at once, and anyone else at the first Submit, when a case can first fail. */
export function useNotificationPermission(workspace: Workspace): void {
  const useful = useStore(
    workspace.state,
    ({ user, open }) =>
      user.permissions.includes('review') || open.some(item => isInOutbox(item.status)),
  )
  useEffect(() => {
    if (useful) askOnce().catch(console.warn)
  }, [useful])
}
