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

type Wanted = NewRequest['type'] | 'area'

const WORDING: Record<Wanted, { title: string; message: string }> = {
  role: {
    title: 'Request role change',
    message:
      'Once approved, the new role starts at your next sign-in. This replaces any role request that still waits.',
  },
  link: {
    title: 'Request facility link',
    message: 'A link lets you notify cases at another facility.',
  },
  facility: {
    title: 'Request new home facility',
    message: 'New cases start at your home facility.',
  },
  area: {
    title: 'Request whole area',
    message: 'Once approved, you see every facility in your area, also those that open later.',
  },
}

interface ModalProps {
  wanted: Wanted
  /** It stays rendered while closed, so that closing it loses no typing. */
  open: boolean
  onClose: () => void
}

export function RequestModal({ wanted, open, onClose }: ModalProps): ReactElement | null {
  const { roles, facilities, facilityById, ownFacilitiesOnly } = useReference()
  const user = useWorkspaceState(state => state.user)
  const send = useSendRequest()
  const form = useForm({
    resolver: zodResolver(newRequestSchema),
    defaultValues: {
      type: wanted === 'area' ? 'link' : wanted,
      wholeArea: wanted === 'area',
      targetRoleId: null,
      targetFacilityId: null,
      justification: '',
    },
  })
  const { submit, busy, failure } = useServerForm(form, async request => {
    await send(request)
    onClose()
    form.reset()
    showSnackbar('Request sent')
  })
  const { control } = form
  if (!open) return null
  return (
    <ConfirmModal
      {...WORDING[wanted]}
      confirmLabel="Send"
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      {wanted === 'role' && (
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
      )}
      {(wanted === 'link' || wanted === 'facility') && (
        <BoundChooser
          control={control}
          name="targetFacilityId"
          label="Facility"
          title="Facility"
          hint={ownFacilitiesOnly ? 'The list of facilities is not on this phone yet.' : undefined}
          {...facilityList(facilitiesToAskFor(wanted, user, facilities))}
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
  )
}

export function AskForAccess({ wanted }: { wanted: Wanted }): ReactElement {
  const access = useServerAccess()
  const [open, setOpen] = useState(false)
  return (
    <>
      <ActionButton
        look="quiet"
        label={WORDING[wanted].title}
        disabled={access !== 'open'}
        onPress={() => setOpen(true)}
      />
      <RequestModal wanted={wanted} open={open} onClose={() => setOpen(false)} />
    </>
  )
}
