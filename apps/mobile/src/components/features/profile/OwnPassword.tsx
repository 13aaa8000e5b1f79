import { zodResolver } from '@hookform/resolvers/zod'
import { momentInWords, passwordChangeSchema, SHORTEST_PASSWORD } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Fact } from '@/components/ui/Fact'
import { Panel } from '@/components/ui/Panel'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useToday } from '@/hooks/useDevice'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useServerForm } from '@/hooks/useServerForm'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'

export function OwnPassword(): ReactElement {
  const resetCodes = useWorkspaceState(state => state.user.resetCodes)
  const today = useToday()
  const access = useServerAccess()
  const [changing, setChanging] = useState(false)
  return (
    <Panel title="Your password">
      {resetCodes.map(({ issuedBy, issuedAt, used }) => (
        <Fact
          key={issuedAt}
          label={`Reset code from ${issuedBy}`}
          value={`${momentInWords(issuedAt, today)} · ${used ? 'Used' : 'Not used'}`}
        />
      ))}
      <ActionButton
        look="quiet"
        label="Change password"
        disabled={access !== 'open'}
        onPress={() => setChanging(true)}
      />
      {changing && <PasswordModal onClose={() => setChanging(false)} />}
    </Panel>
  )
}

export function PasswordModal({ onClose }: { onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current: '', next: '' },
  })
  const { submit, busy, failure } = useServerForm(form, async change => {
    await device.changePassword(change)
    onClose()
    showSnackbar('Password changed')
  })
  const entry = { control: form.control, secret: true, autoCapitalize: 'none' } as const
  return (
    <ConfirmModal
      title="Change password"
      message="Your other phones will ask for the new one. Nothing on them is lost."
      confirmLabel="Change"
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <BoundEntry
        {...entry}
        name="current"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('next')}
      />
      <BoundEntry
        {...entry}
        name="next"
        label="New password"
        hint={`At least ${SHORTEST_PASSWORD} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice message={failure} />
    </ConfirmModal>
  )
}
