import type { SecretStore } from '@mcr/offline'
import * as SecureStore from 'expo-secure-store'

// Readable while the screen is locked, for sending in the background, and never in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secrets: SecretStore = {
  read: name => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: name => SecureStore.deleteItemAsync(name, OPTIONS),
}
