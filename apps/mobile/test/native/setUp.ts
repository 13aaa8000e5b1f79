import AsyncStorage from '@react-native-async-storage/async-storage'
import { NativeModules } from 'react-native'
import { http } from '@/services/api/http'
import { networkState, phone as mockPhone, resetPhone } from './phone'

// Each mock stands as near the native code as it can, so that the libraries' own JavaScript runs.

jest.mock('expo-crypto/build/ExpoCrypto', () => require('./crypto').nativeCrypto)
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('./crypto').nativeAes)

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key: string) => mockPhone.keychain.get(key)?.value ?? null,
  deleteValueWithKeyAsync: async (key: string) => void mockPhone.keychain.delete(key),
  async setValueWithKeyAsync(value: string, key: string, options: unknown) {
    if (Buffer.byteLength(value) > 2048) throw new Error('Some keychains refuse more than 2 KB')
    mockPhone.keychain.set(key, { value, options })
  },
}))

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  getEnrolledLevelAsync: async () => (mockPhone.screenLock === 'none' ? 0 : 1),
  async authenticateAsync() {
    mockPhone.screenLockPrompts++
    return mockPhone.screenLock === 'passes'
      ? { success: true }
      : { success: false, error: 'user_cancel' }
  },
}))

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => void mockPhone.switcherHiddenBy.push('secure window'),
  ...(require('react-native').Platform.OS === 'ios' && {
    enableAppSwitcherProtection: async () => void mockPhone.switcherHiddenBy.push('blur'),
  }),
}))

jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name: string) => void mockPhone.scheduledTasks.add(name),
}))

jest.mock('expo-task-manager', () => {
  const tasks = new Map<string, () => Promise<unknown>>()
  return {
    defineTask: (name: string, task: () => Promise<unknown>) => tasks.set(name, task),
    isTaskDefined: (name: string) => tasks.has(name),
    isTaskRegisteredAsync: async (name: string) => mockPhone.scheduledTasks.has(name),
    runScheduledTasks: () => Promise.all([...mockPhone.scheduledTasks].map(n => tasks.get(n)!())),
  }
})

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => mockPhone.expoGo,
}))

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
// Only the keyboard library animates, and compiling reanimated would only slow a first run.
jest.mock('react-native-reanimated', () => ({}))
jest.mock('react-native-reanimated/mock', () => ({ default: {} }))
jest.mock('react-native-worklets', () => ({}))

// With no layout to measure, FlashList would render again for ever.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  }
})

// The offline package is the real one, talking to its own stand-in in place of HTTP.
jest.mock('@mcr/offline', () => ({
  ...jest.requireActual('@mcr/offline'),
  createHttpTransport: () =>
    new Proxy({}, { get: (_, call) => Reflect.get(mockPhone.server, call) }),
}))

Object.defineProperty(NativeModules, 'NotifeeApiModule', {
  get: () =>
    mockPhone.expoGo
      ? undefined
      : {
          getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
          addListener() {},
          removeListeners() {},
          createChannel: async () => {},
          displayNotification: async (shown: never) => void mockPhone.notifications.push(shown),
          requestPermission: async () => {
            mockPhone.permissionRequests++
            return { authorizationStatus: 0 }
          },
        },
})

NativeModules.RNCNetInfo.configure = () => {}
NativeModules.RNCNetInfo.getCurrentState = async () => networkState()

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  NativeModules[name] = { open: async () => ({ action: 'dismissedAction' }), dismiss() {} }

// What a screen asks the API directly (patient search, duplicates) finds nothing.
http.defaults.adapter = async config => ({
  config,
  status: 200,
  statusText: 'OK',
  headers: {},
  data: { items: [], nextCursor: null, total: 0 },
})

beforeEach(async () => {
  resetPhone()
  await AsyncStorage.clear()
})
