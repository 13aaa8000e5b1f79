import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { Action } from '@/components/ui/Action'
import { Panel } from '@/components/ui/Panel'
import { Trouble } from '@/components/ui/Trouble'
import { Words } from '@/components/ui/Words'
import { space } from '@/constants/theme'
import type { DetailsForm } from '@/hooks/useDetailsForm'
import { useServerAccess } from '@/hooks/useServerAccess'

export function OwnDetails({ control, unsaved, submit, busy, failure }: DetailsForm): ReactElement {
  const access = useServerAccess()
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
