import AsyncStorage from '@react-native-async-storage/async-storage'
import { File, Paths } from 'expo-file-system'
import { Linking, NativeModules } from 'react-native'
import { http } from '@/services/api/http'
import { notifications, openURL } from './modules'
import { networkState, phone as mockPhone, resetPhone } from './phone'
import { standInAdapter } from './server'

// Each mock stands as near the native code as it can, so that the libraries' own JavaScript runs.

jest.mock('expo-crypto/build/ExpoCrypto', () => require('./crypto').nativeCrypto)
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('./crypto').nativeAes)
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./modules').secureStore)
jest.mock('expo-print/build/ExponentPrint', () => require('./modules').print)
jest.mock('expo-sharing/build/SharingNativeModule', () => require('./modules').sharing)
jest.mock(
  'expo-local-authentication/build/ExpoLocalAuthentication',
  () => require('./modules').localAuthentication,
)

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

jest.mock('expo/dom/internal', () => ({ WebView: 'WebView' }))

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

// The test renderer draws instead, and the phone's is a seventh of all that Babel would compile.
jest.mock('react-native/Libraries/Renderer/shims/ReactFabric', () => ({
  __esModule: true,
  default: { findNodeHandle: () => null, dispatchCommand() {}, sendAccessibilityEvent() {} },
}))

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
  get: () => (mockPhone.expoGo ? undefined : notifications),
})

Linking.openURL = openURL

const setValues = jest.mocked(AsyncStorage.multiSet).getMockImplementation()!
AsyncStorage.multiSet = pairs =>
  mockPhone.diskFull ? Promise.reject(new Error('database or disk is full')) : setValues(pairs)

// A file is emptied before it is written, so a full disk leaves it empty.
const { write } = File.prototype
File.prototype.write = function (content, options) {
  write.call(this, mockPhone.diskFull ? '' : content, options)
  if (mockPhone.diskFull) throw new Error('No space left on device')
}

NativeModules.RNCNetInfo.configure = () => {}
NativeModules.RNCNetInfo.getCurrentState = async () => networkState()

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  NativeModules[name] = { open: async () => ({ action: 'dismissedAction' }), dismiss() {} }

http.defaults.adapter = standInAdapter

beforeEach(async () => {
  resetPhone()
  await AsyncStorage.clear()
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete()
})
