import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { phone } from './phone'

// Native halves of libraries. Each fails as its Kotlin or Swift source does.

const ANDROID = Platform.OS === 'android'

const coded = (code: string) => Object.assign(new Error(code), { code })

/** Android changes its preferences in memory, and then tries to write them all to one file. */
function commitKeychain() {
  if (!phone.diskFull || !ANDROID) phone.keychainOnDisk = new Map(phone.keychain)
}

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key: string) => phone.keychain.get(key) ?? null,
  async setValueWithKeyAsync(value: string, key: string) {
    if (Buffer.byteLength(value) > 2048) throw new Error('Some keychains refuse more than 2 KB')
    if (phone.diskFull && !ANDROID) throw coded('ERR_KEY_CHAIN')
    phone.keychain.set(key, value)
    commitKeychain()
  },
  async deleteValueWithKeyAsync(key: string) {
    phone.keychain.delete(key)
    commitKeychain()
    if (phone.diskFull && ANDROID) throw coded('ERR_DELETE')
  },
}

export const localAuthentication = {
  getEnrolledLevelAsync: async () => ({ none: 0, passcode: 1, biometrics: 3 })[phone.screenLock],
  async authenticateAsync({ disableDeviceFallback }: { disableDeviceFallback?: boolean }) {
    phone.screenLockPrompts++
    const usable =
      phone.screenLock === 'biometrics' ||
      (phone.screenLock === 'passcode' && !disableDeviceFallback)
    const error = usable ? phone.screenLockAnswer : 'not_enrolled'
    return error === 'passes' ? { success: true } : { success: false, error }
  },
}

export const notifications = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  createChannel: async () => {},
  // Without permission, both systems drop a notification and report no error.
  async displayNotification(shown: never) {
    if (phone.allowsNotifications && phone.permissionRequests) phone.notifications.push(shown)
  },
  async requestPermission() {
    phone.permissionRequests++
    return { authorizationStatus: Number(phone.allowsNotifications) }
  },
}

export const print = {
  async print({ html }: { html: string }) {
    if (phone.printing === 'fails')
      throw coded(ANDROID ? 'ERR_UNEXPECTED_PRINT' : 'ERR_PDF_NOT_RENDERED')
    if (phone.printing === 'prints') phone.printed.push(html)
    // Android answers as soon as its dialog opens, and never tells what the user did there.
    else if (!ANDROID) throw coded('ERR_PRINT_INCOMPLETE')
  },
}

export const sharing = {
  // Neither system tells a closed sheet from a file that was taken.
  async shareAsync(url: string, options: object) {
    if (phone.sharing === 'fails' || !url.startsWith('file:') || !new File(url).exists)
      throw coded(ANDROID ? 'ERR_SHARING_FAILED' : 'ERR_FILE_PERMISSION')
    phone.shared.push({ url, options })
  },
}

export async function openURL(url: string) {
  if (url.startsWith('tel:') && !phone.hasDialler) throw new Error(`Unable to open URL: ${url}`)
  phone.opened.push(url)
}
