// Runs in the service worker, where exportWeb.ts appends it. Without it a tap on a notification
// does nothing.
declare const clients: {
  matchAll(): Promise<{ focus(): Promise<unknown> }[]>
  openWindow(url: string): Promise<unknown>
}

type ClickEvent = Event & { notification: Notification; waitUntil(work: Promise<unknown>): void }

self.addEventListener('notificationclick', event => {
  const click = event as ClickEvent
  click.notification.close()
  click.waitUntil(clients.matchAll().then(([tab]) => tab?.focus() ?? clients.openWindow('/app/')))
})
