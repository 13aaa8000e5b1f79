import { zodResolver } from '@hookform/resolvers/zod'
import { credentialsSchema, type Credentials } from '@mcr/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ActionButton } from '@/components/ui/ActionButton'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useServerForm } from '@/hooks/useServerForm'

interface Props {
  /** The button's label. */
  action: string
  username: string
  /** For Unlock, where the account has been chosen. */
  usernameHidden?: boolean
  onSubmit: (credentials: Credentials) => Promise<void>
  onForgot: (username: string) => void
}

export function PasswordForm(props: Props): ReactElement {
  const { action, username, usernameHidden, onSubmit, onForgot } = props
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username, password: '' },
  })
  const { submit, busy, failure } = useServerForm(form, onSubmit)

  return (
    <>
      {!usernameHidden && (
        <BoundEntry
          control={form.control}
          name="username"
          label="Username"
          autoCapitalize="none"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <BoundEntry
        secret
        control={form.control}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoComplete="current-password"
        autoFocus={username !== ''}
        enterKeyHint="go"
        onSubmitEditing={busy ? undefined : submit}
      />
      <ErrorNotice message={failure} />
      <ActionButton label={action} busy={busy} onPress={submit} />
      <ActionButton
        look="link"
        label="Forgot password?"
        onPress={() => onForgot(form.getValues('username'))}
      />
    </>
  )
}
