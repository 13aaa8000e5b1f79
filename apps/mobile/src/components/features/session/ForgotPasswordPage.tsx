import { zodResolver } from '@hookform/resolvers/zod'
import {
  passwordResetSchema,
  RESET_CODE_DIGITS,
  RESET_CODE_MINUTES,
  SHORTEST_PASSWORD,
  type PasswordReset,
} from '@mcr/domain'
import { useEffect, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ActionButton } from '@/components/ui/ActionButton'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useDeviceState } from '@/hooks/useDevice'
import { useServerForm } from '@/hooks/useServerForm'
import { device } from '@/lib/device'
import { onBackButton } from '@/services/platform/backButton'
import { dial } from '@/utils/dial'
import { GatePage } from './GatePage'

interface Props {
  username: string
  onBack: () => void
}

export function ForgotPasswordPage({ username, onBack }: Props): ReactElement {
  const helpPhone = useDeviceState(state => state.helpPhone)
  const form = useForm<PasswordReset>({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { username, code: '', next: '' },
  })
  const { submit, busy, failure } = useServerForm(form, reset => device.resetPassword(reset))
  useEffect(
    () =>
      onBackButton(() => {
        onBack()
        return true
      }),
    [onBack],
  )

  return (
    <GatePage title="Set a new password" advice="Your cases stay on this phone.">
      <Panel title="1. Get a code">
        <Typography muted>
          Phone the person who approves accounts for your facility or district. They can read you a
          code. If you approve accounts yourself, ask your administrator for a new password.
        </Typography>
        {helpPhone && (
          <ActionButton
            look="quiet"
            icon="call-outline"
            label={`Help: ${helpPhone}`}
            onPress={() => dial(helpPhone)}
          />
        )}
      </Panel>
      <Panel title="2. Enter it" style={styles.form}>
        <BoundEntry
          control={form.control}
          name="username"
          label="Username"
          autoCapitalize="none"
          autoComplete="username"
        />
        <BoundEntry
          control={form.control}
          name="code"
          label="Reset code"
          hint={`${RESET_CODE_DIGITS} digits. It works once, within ${RESET_CODE_MINUTES} minutes.`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <BoundEntry
          secret
          control={form.control}
          name="next"
          label="New password"
          hint={`At least ${SHORTEST_PASSWORD} characters`}
          autoCapitalize="none"
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={busy ? undefined : submit}
        />
        <ErrorNotice message={failure} />
        <ActionButton label="Set password" busy={busy} onPress={submit} />
      </Panel>
      <ActionButton look="link" label="Back to sign-in" onPress={onBack} />
    </GatePage>
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
