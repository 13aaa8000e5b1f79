import { createStandIn } from '@mcr/offline/testing'

const freshPhone = () => ({
  server: createStandIn(() => Date.now()),
  connected: true,
  diskFull: false,
  keychain: new Map<string, string>(),
  /** What Android's keychain holds after the app is killed. */
  keychainOnDisk: new Map<string, string>(),
  screenLock: 'none' as 'none' | 'passcode' | 'biometrics',
  /** What the system's question comes to: `passes`, or one of the library's errors. */
  screenLockAnswer: 'passes',
  screenLockPrompts: 0,
  switcherHiddenBy: [] as string[],
  expoGo: false,
  allowsNotifications: true,
  permissionRequests: 0,
  notifications: [] as { id: string; title: string; body: string }[],
  scheduledTasks: new Set<string>(),
  hasDialler: true,
  opened: [] as string[],
  printing: 'prints' as 'prints' | 'cancelled' | 'fails',
  printed: [] as string[],
  sharing: 'shares' as 'shares' | 'fails',
  shared: [] as { url: string; options: object }[],
})

/** The world outside the app's JavaScript, which the mocks read and the tests set. */
export const phone = freshPhone()

export const resetPhone = () => Object.assign(phone, freshPhone())

export const networkState = () => ({
  type: phone.connected ? 'wifi' : 'none',
  isConnected: phone.connected,
  details: null,
})
