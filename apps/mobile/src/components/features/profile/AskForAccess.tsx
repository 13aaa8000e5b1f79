import { zodResolver } from '@hookform/resolvers/zod'
import { newRequestSchema, type NewRequest } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { facilityList } from '@/components/features/facilities/facilityList'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { BoundPicker } from '@/components/react-hook-form/BoundPicker'
import { ActionButton } from '@/components/ui/ActionButton'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { useSendRequest } from '@/hooks/useOwnAccount'
import { useReference } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useServerForm } from '@/hooks/useServerForm'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { facilitiesToAskFor } from '@/utils/facilityChoices'

const WORDING: Record<NewRequest['type'], { title: string; message: string }> = {
  role: {
    title: 'Request role change',
    message: 'Once approved, the new role starts at your next sign-in.',
  },
  link: {
    title: 'Request facility link',
    message: 'A link lets you notify cases at another facility.',
  },
  facility: {
    title: 'Request new home facility',
    message: 'New cases start at your home facility.',
  },
}

/** A button and its dialog. Closing the dialog keeps what was typed. */
export function AskForAccess({ type }: Pick<NewRequest, 'type'>): ReactElement {
  const { roles, facilities, facilityById } = useReference()
  const user = useWorkspaceState(state => state.user)
  const access = useServerAccess()
  const send = useSendRequest()
  const [open, setOpen] = useState(false)
  const form = useForm({
    resolver: zodResolver(newRequestSchema),
    defaultValues: { type, targetRoleId: null, targetFacilityId: null, justification: '' },
  })
  const { submit, busy, failure } = useServerForm(form, async request => {
    await send(request)
    setOpen(false)
    form.reset()
    showSnackbar('Request sent')
  })
  const { control } = form
  return (
    <>
      <ActionButton
        look="quiet"
        label={WORDING[type].title}
        disabled={access !== 'open'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ConfirmModal
          {...WORDING[type]}
          confirmLabel="Send"
          busy={busy}
          onConfirm={submit}
          onCancel={() => setOpen(false)}
        >
          {type === 'role' ? (
            <BoundPicker
              control={control}
              name="targetRoleId"
              label="Role"
              options={[
                { value: null, label: 'Choose' },
                ...roles
                  .filter(role => role.id !== user.roleId)
                  .map(role => ({ value: role.id, label: role.name })),
              ]}
            />
          ) : (
            <BoundChooser
              control={control}
              name="targetFacilityId"
              label="Facility"
              title="Facility"
              {...facilityList(facilitiesToAskFor(type, user, facilities))}
              describe={id => ({ text: facilityById(id)?.name })}
            />
          )}
          <BoundEntry
            control={control}
            name="justification"
            label="Justification"
            multiline
            autoCorrect
          />
          <ErrorNotice message={failure} />
        </ConfirmModal>
      )}
    </>
  )
}
