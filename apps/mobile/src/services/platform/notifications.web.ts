import type { LocalNotification } from './notifications'

// Safari on an iPhone has notifications only for a site that was added to the Home Screen.
const available = 'Notification' in window

export async function askToNotify(): Promise<void> {
  if (available) await Notification.requestPermission()
}

export async function notify({ id, title, body }: LocalNotification): Promise<void> {
  if (!available || Notification.permission !== 'granted') return
  const worker = await navigator.serviceWorker.ready
  await worker.showNotification(title, { body, tag: id })
}
