import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

export const hasScreenLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

const CANCELLED: string[] = ['user_cancel', 'system_cancel', 'app_cancel']

/** Asks for biometrics or the passcode. False when the question is closed unanswered. */
export async function passScreenLock(): Promise<boolean> {
  const result = await authenticateAsync({ promptMessage: 'Unlock Case Reporting' })
  if (result.success || CANCELLED.includes(result.error)) return result.success
  throw new Error('The phone did not accept that. Try again, or use your password.')
}
