import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

export const hasScreenLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

/** Asks for biometrics or the passcode. False when the user cancels or fails. */
export const passScreenLock = async (): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: 'Unlock Case Reporting' })).success
