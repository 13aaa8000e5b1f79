import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { space } from '@/constants/theme'
import { useDeviceState } from '@/hooks/useDevice'
import { device } from '@/lib/device'
import { ForgotPasswordPage } from './ForgotPasswordPage'
import { GatePage } from './GatePage'
import { PasswordForm } from './PasswordForm'

export function SignInPage(): ReactElement {
  // Signing in changes the device before this page goes, and the page must not shift meanwhile.
  const [opened] = useState(() => device.state.getState())
  // A suspension can wipe the account while this page shows, and then its work is not safe.
  const returning = useDeviceState(({ accounts }) =>
    accounts.some(({ username }) => username === opened.returningUser),
  )
  const wayBack = useDeviceState(state => state.canDismissSignIn) && opened.canDismissSignIn
  const [resetting, setResetting] = useState<string>()

  if (resetting !== undefined)
    return <ForgotPasswordPage username={resetting} onBack={() => setResetting(undefined)} />
  return (
    <GatePage
      title={returning ? 'Sign in again' : 'Medical Case Reporting'}
      advice={
        returning
          ? 'Your work is safe on this phone.'
          : 'Notify medical conditions, with or without a connection. Use your surveillance account.'
      }
    >
      <Panel style={styles.form}>
        <PasswordForm
          action="Sign in"
          username={opened.returningUser ?? ''}
          onSubmit={given => device.signIn(given)}
          onForgot={setResetting}
        />
      </Panel>
      {wayBack && (
        <ActionButton
          look="link"
          label={opened.workspace && returning ? 'Not now' : 'Use an account on this phone'}
          onPress={() => device.dismissSignIn()}
        />
      )}
    </GatePage>
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
