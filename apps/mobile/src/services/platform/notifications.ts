import { isRunningInExpoGo } from 'expo'
import notifyKit, { AndroidImportance } from 'react-native-notify-kit'

export interface LocalNotification {
  /** A later notification with the same id takes the place of this one. */
  id: string
  title: string
  body: string
}

// Expo Go lacks the library's native half. There, as when permission is refused, nothing shows.

export async function askToNotify(): Promise<void> {
  if (!isRunningInExpoGo()) await notifyKit.requestPermission()
}

export async function notify(notification: LocalNotification): Promise<void> {
  if (isRunningInExpoGo()) return
  const channelId = await notifyKit.createChannel({
    id: 'cases',
    name: 'Cases that need you',
    importance: AndroidImportance.HIGH,
  })
  await notifyKit.displayNotification({
    ...notification,
    // The status bar draws only an icon's outline, and the whole launcher icon would be a disc.
    android: { channelId, smallIcon: 'ic_launcher_foreground', pressAction: { id: 'default' } },
  })
}
