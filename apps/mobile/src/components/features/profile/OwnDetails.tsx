import { zodResolver } from '@hookform/resolvers/zod'
import { profileSchema, type Profile } from '@mcr/domain'
import type { ReactElement } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { Action } from '@/components/ui/Action'
import { flash } from '@/components/ui/flash'
import { Panel } from '@/components/ui/Panel'
import { Trouble } from '@/components/ui/Trouble'
import { Words } from '@/components/ui/Words'
import { space } from '@/constants/theme'
import { useSaveOwnDetails } from '@/hooks/useOwnAccount'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useServerForm } from '@/hooks/useServerForm'
import { useWorkspaceState } from '@/hooks/useWorkspace'

const detailsOf = ({ phone, email, jobTitle }: Profile): Profile => ({ phone, email, jobTitle })

export function OwnDetails(): ReactElement {
  const user = useWorkspaceState(state => state.user)
  const access = useServerAccess()
  const save = useSaveOwnDetails()
  const form = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    values: detailsOf(user),
    // A refresh must not undo what is being typed.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { control } = form
  const unsaved = Object.keys(useFormState({ control }).dirtyFields).length > 0
  const { submit, busy, failure } = useServerForm(form, async details => {
    form.reset(detailsOf(await save(details)), { keepDirtyValues: false })
    flash('Profile saved')
  })
  const entry = { control, readOnly: busy }
  return (
    <Panel title="Your details" style={styles.form}>
      <BoundEntry
        {...entry}
        name="phone"
        label="Phone"
        hint="Officials call this number about your cases."
        inputMode="tel"
      />
      <BoundEntry {...entry} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
      <BoundEntry {...entry} name="jobTitle" label="Job title" />
      <Trouble message={failure && `Not saved: ${failure}`} />
      <Action label="Save" busy={busy} disabled={!unsaved || access !== 'open'} onPress={submit} />
      {unsaved && (
        <Words kind="meta" muted>
          Unsaved changes
        </Words>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
