import { randomUUID } from 'expo-crypto'
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

const FULL_BLUR = 1

/**
 * Keeps patients out of the system's list of recent apps. Android does that only by blocking
 * screenshots too, and forgets it with each new activity, while the library skips a key it has seen.
 */
export const hideFromAppSwitcher = (): Promise<void> =>
  Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : preventScreenCaptureAsync(randomUUID())
