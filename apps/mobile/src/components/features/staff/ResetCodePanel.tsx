import { countOf, RESET_CODE_MINUTES } from '@mcr/domain'
import type { ResetCode, StaffDetail } from '@mcr/domain/staff'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Panel } from '@/components/ui/Panel'
import { Typography } from '@/components/ui/Typography'
import { useTimeLeft } from '@/hooks/useDevice'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useResetCode } from '@/hooks/useStaff'

export function ResetCodePanel({ member }: { member: StaffDetail }): ReactElement {
  const { id, fullName, username, phone, whyNoResetCode } = member
  const access = useServerAccess()
  const { mutate, data, isPending, error } = useResetCode(id)
  const [asking, setAsking] = useState(false)
  const close = (): void => setAsking(false)
  return (
    <Panel title="Forgotten password">
      {data ? (
        <GivenCode {...data} username={username} />
      ) : (
        <Typography kind="detail" muted>
          {whyNoResetCode ??
            `A reset code lets them choose a new password. It works once, for ${RESET_CODE_MINUTES} minutes.`}
        </Typography>
      )}
      {whyNoResetCode === null && (
        <ActionButton
          look="quiet"
          label={data ? 'Give another code' : 'Give reset code'}
          disabled={access !== 'open'}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmModal
          title={`Is it really ${fullName}?`}
          message={`Whoever has the code can take over the account.${phone && ` If in doubt, call back on ${phone}.`} They will see that you gave it.`}
          confirmLabel="Show code"
          busy={isPending}
          onConfirm={() => mutate(undefined, { onSuccess: close })}
          onCancel={close}
        >
          <ErrorNotice message={error?.message} />
        </ConfirmModal>
      )}
    </Panel>
  )
}

function GivenCode({ code, expiresAt, username }: ResetCode & { username: string }): ReactElement {
  // This phone's clock may be a moment behind the server's.
  const minutes = Math.min(useTimeLeft(Date.parse(expiresAt), 60_000), RESET_CODE_MINUTES)
  if (!minutes) return <Typography muted>The code has expired.</Typography>
  return (
    <>
      <Typography kind="title" role="status" aria-live="polite" style={styles.code}>
        {`${code.slice(0, 4)} ${code.slice(4)}`}
      </Typography>
      <Typography kind="detail">
        Read it out. They tap “Forgot password?” on Sign-in, and enter it with the username{' '}
        {username}. It works once, within {countOf(minutes, 'minute')}.
      </Typography>
    </>
  )
}

const styles = StyleSheet.create({ code: { textAlign: 'center', letterSpacing: 2 } })
