import { createStandIn } from '@mcr/offline/testing'

const freshPhone = () => ({
  server: createStandIn(() => Date.now()),
  keychain: new Map<string, { value: string; options: unknown }>(),
  connected: true,
  screenLock: 'none' as 'none' | 'passes' | 'cancelled',
  screenLockPrompts: 0,
  switcherHiddenBy: [] as string[],
  expoGo: false,
  permissionRequests: 0,
  notifications: [] as { id: string; title: string; body: string }[],
  scheduledTasks: new Set<string>(),
})

/** The world outside the app's JavaScript, which the mocks read and the tests set. */
export const phone = freshPhone()

export const resetPhone = () => Object.assign(phone, freshPhone())

export const networkState = () => ({
  type: phone.connected ? 'wifi' : 'none',
  isConnected: phone.connected,
  details: null,
})
