import { zodResolver } from '@hookform/resolvers/zod'
import { credentialsSchema, type Credentials } from '@mcr/domain'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ActionButton } from '@/components/ui/ActionButton'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useAttempt } from '@/hooks/useAttempt'

interface Props {
  /** The button's label. */
  action: string
  username: string
  /** For Unlock, where the account has been chosen. */
  usernameHidden?: boolean
  onSubmit: (credentials: Credentials) => Promise<void>
}

export function PasswordForm({ action, username, usernameHidden, onSubmit }: Props): ReactElement {
  const { attempt, busy, error } = useAttempt()
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { username, password: '' },
  })
  const submit = (): void => {
    if (!busy) void handleSubmit(credentials => attempt(() => onSubmit(credentials)))()
  }

  return (
    <>
      {!usernameHidden && (
        <BoundEntry
          control={control}
          name="username"
          label="Username"
          autoCapitalize="none"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <BoundEntry
        secret
        control={control}
        name="password"
        label="Password"
        autoCapitalize="none"
        autoComplete="current-password"
        autoFocus={username !== ''}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice message={error} />
      <ActionButton label={action} busy={busy} onPress={submit} />
    </>
  )
}
