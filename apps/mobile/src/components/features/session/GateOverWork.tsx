import { useEffect, useLayoutEffect, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { leaveOnBack } from '@/services/platform/backButton'
import { SignInPage } from './SignInPage'
import { UnlockPage } from './UnlockPage'

/** Sign-in or Unlock in front of hidden screens, which must take no key and no Back meanwhile. */
export function GateOverWork({ gate }: { gate: 'signIn' | 'unlock' }): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), [])
  useEffect(() => leaveOnBack(), [])
  return gate === 'unlock' ? <UnlockPage /> : <SignInPage />
}
