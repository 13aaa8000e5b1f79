import { useEffect, type ReactElement } from 'react'
import { leaveOnBack } from '@/services/platform/backButton'
import { SignInPage } from './SignInPage'
import { UnlockPage } from './UnlockPage'

/** Sign-in or Unlock in front of hidden screens, which must stay where they are meanwhile. */
export function GateOverWork({ gate }: { gate: 'signIn' | 'unlock' }): ReactElement {
  useEffect(() => leaveOnBack(), [])
  return gate === 'unlock' ? <UnlockPage /> : <SignInPage />
}
