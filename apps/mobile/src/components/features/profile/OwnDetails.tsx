import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Typography } from '@/components/ui/Typography'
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
      <BoundEntry
        {...entry}
        name="practiceNumber"
        label="Practice number"
        hint="Your HPCSA or SANC number. It goes on each case that you notify."
        autoCapitalize="characters"
      />
      <ErrorNotice message={failure && `Not saved: ${failure}`} />
      <ActionButton
        label="Save"
        busy={busy}
        disabled={!unsaved || access !== 'open'}
        onPress={submit}
      />
      {unsaved && (
        <Typography kind="meta" muted>
          Unsaved changes
        </Typography>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({ form: { gap: space.md } })
