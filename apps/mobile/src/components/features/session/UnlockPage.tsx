import type { CachedAccount } from '@mcr/offline'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Notice } from '@/components/ui/Notice'
import { Panel } from '@/components/ui/Panel'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { space } from '@/constants/theme'
import { useDeviceState } from '@/hooks/useDevice'
import { useScreenLock } from '@/hooks/useScreenLock'
import { device } from '@/lib/device'
import { AccountList } from './AccountList'
import { ForgotPasswordPage } from './ForgotPasswordPage'
import { GatePage } from './GatePage'
import { PasswordForm } from './PasswordForm'

export function UnlockPage(): ReactElement | null {
  const accounts = useDeviceState(state => state.accounts)
  const [chosenId, setChosenId] = useState<string>()
  const [resetting, setResetting] = useState<string>()
  const chosen = accounts.find(({ userId }) => userId === chosenId) ?? accounts[0]
  if (resetting)
    return <ForgotPasswordPage username={resetting} onBack={() => setResetting(undefined)} />
  if (!chosen) return null
  return (
    <GatePage
      title={accounts.length > 1 ? 'Who is working?' : 'Welcome back'}
      advice={
        chosen.canUnlock ? 'Unlocking needs no connection.' : 'This account needs a connection.'
      }
    >
      <Panel style={styles.form}>
        <AccountList accounts={accounts} chosen={chosen} onChoose={setChosenId} />
        {chosen.notice && <Notice tone="warning" icon="key-outline" message={chosen.notice} />}
        <WaysIn key={chosen.userId} account={chosen} onForgot={setResetting} />
      </Panel>
      <ActionButton look="link" label="Use another account" onPress={() => device.askToSignIn()} />
    </GatePage>
  )
}

interface WaysInProps {
  account: CachedAccount
  onForgot: (username: string) => void
}

function WaysIn({ account, onForgot }: WaysInProps): ReactElement | null {
  const screenLock = useScreenLock(account.userId)
  const [wantsPassword, setWantsPassword] = useState(false)
  if (screenLock.offered === undefined) return null
  if (screenLock.offered && !wantsPassword)
    return (
      <>
        <ErrorNotice message={screenLock.error} />
        <ActionButton label="Unlock" icon="finger-print" onPress={screenLock.ask} />
        <ActionButton look="quiet" label="Use my password" onPress={() => setWantsPassword(true)} />
      </>
    )
  return (
    <PasswordForm
      usernameHidden
      action="Unlock"
      username={account.username}
      onSubmit={({ password }) => device.unlockWithPassword(account.userId, password)}
      onForgot={onForgot}
    />
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
