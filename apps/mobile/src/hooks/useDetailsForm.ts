import { zodResolver } from '@hookform/resolvers/zod'
import { profileSchema, type Profile } from '@mcr/domain'
import { useForm, useFormState, type Control } from 'react-hook-form'
import type { z } from 'zod'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { useSaveOwnDetails } from './useOwnAccount'
import { useServerForm, type ServerForm } from './useServerForm'
import { useWorkspaceState } from './useWorkspace'

export interface DetailsForm extends ServerForm {
  control: Control<z.input<typeof profileSchema>, unknown, Profile>
  unsaved: boolean
}

const detailsOf = ({ phone, email, jobTitle, practiceNumber }: Profile): Profile => ({
  phone,
  email,
  jobTitle,
  practiceNumber,
})

/** The user's own details, as they are being typed. */
export function useDetailsForm(): DetailsForm {
  const user = useWorkspaceState(state => state.user)
  const save = useSaveOwnDetails()
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    values: detailsOf(user),
    // A refresh must not undo what is being typed.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { control } = form
  const edited = Object.keys(useFormState({ control }).dirtyFields)
  const sending = useServerForm(form, async details => {
    // Sending the rest could undo what an administrator has changed meanwhile.
    const changes = Object.entries(details).filter(([field]) => edited.includes(field))
    form.reset(detailsOf(await save(Object.fromEntries(changes))), { keepDirtyValues: false })
    showSnackbar('Profile saved')
  })
  return { ...sending, control, unsaved: edited.length > 0 }
}
