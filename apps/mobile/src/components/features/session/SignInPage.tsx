import type { DeviceState } from '@mcr/offline'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { space } from '@/constants/theme'
import { useDeviceState } from '@/hooks/useDevice'
import { device } from '@/lib/device'
import { GatePage } from './GatePage'
import { PasswordForm } from './PasswordForm'

/** The username of whoever must sign in again to carry on, so that it takes only the password. */
function returningUser({ workspace, accounts }: DeviceState): string {
  const work = workspace?.state.getState()
  if (work) return work.needsSignIn || accounts.length === 1 ? work.user.username : ''
  const [only, another] = accounts
  return only && !another && !only.canUnlock ? only.username : ''
}

const hasWayBack = ({ workspace, accounts, notice }: DeviceState): boolean =>
  accounts.some(account => account.canUnlock) || (workspace !== null && notice === null)

export function SignInPage(): ReactElement {
  // Signing in changes the device before this page goes, and the page must not shift meanwhile.
  const [opened] = useState(() => device.state.getState())
  const username = returningUser(opened)
  // A suspension can wipe the account while this page shows, and then its work is not safe.
  const returning = useDeviceState(({ accounts }) =>
    accounts.some(account => account.username === username),
  )
  const wayBack = useDeviceState(hasWayBack) && hasWayBack(opened)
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
          username={username}
          onSubmit={given => device.signIn(given)}
        />
      </Panel>
      {wayBack && (
        <ActionButton
          look="link"
          label={opened.workspace ? 'Not now' : 'Use an account on this phone'}
          onPress={() => device.dismissSignIn()}
        />
      )}
    </GatePage>
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
