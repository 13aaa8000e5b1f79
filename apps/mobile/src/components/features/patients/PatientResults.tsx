import { readSaId } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Tag } from '@/components/ui/Tag'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { usePatientSearch } from '@/hooks/usePatientSearch'
import type { PatientPick } from '@/lib/editor/patientRules'
import { PatientRows } from './PatientRows'

interface Props {
  typed: string
  onPick: (pick: PatientPick) => void
}

export function PatientResults({ typed, onPick }: Props): ReactElement {
  const { patients, source } = usePatientSearch(typed)
  const searched = typed.trim() !== ''
  return (
    <>
      <View style={styles.head} aria-live="polite">
        <Typography kind="emphasis" muted role="heading" aria-level={2}>
          {searched ? `${patients?.length || 'None'} found` : 'Recent patients'}
        </Typography>
        {source === 'phone' && (
          <Tag tone="warning" icon="cloud-offline-outline" label="Offline results" />
        )}
        {source === 'asking' && <Tag tone="neutral" label="Asking the server" />}
      </View>
      {patients?.length ? (
        <PatientRows patients={patients} typed={typed} onPick={onPick} />
      ) : !patients || source === 'asking' ? (
        <LoadingRows count={1} />
      ) : searched ? (
        <NoMatch typed={typed.trim()} onPick={onPick} />
      ) : (
        <EmptyMessage
          icon="people-outline"
          title="No recent patients"
          advice="Patients notified at your facility show here, also offline."
        />
      )}
    </>
  )
}

/** An ID number or a surname that was typed to search need not be typed again. */
function NoMatch({ typed, onPick }: Props): ReactElement {
  const isId = readSaId(typed, useToday()) !== null
  // Of two words, either could be the surname.
  const surname = /^[\p{L}'’-]+$/u.test(typed) && typed.charAt(0).toUpperCase() + typed.slice(1)
  return (
    <EmptyMessage
      icon="search-outline"
      title="No patient matches"
      advice="Try the surname alone, or a date of birth."
    >
      {isId && (
        <ActionButton
          label="Add with this ID"
          onPress={() => onPick({ typed: { idNumber: typed } })}
        />
      )}
      {surname && (
        <ActionButton
          label="Add with this surname"
          onPress={() => onPick({ typed: { surname } })}
        />
      )}
    </EmptyMessage>
  )
}

const styles = StyleSheet.create({
  head: {
    // As tall as a tag, so that the rows stay put when one comes or goes.
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
})
