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
import { usePatientSearch, type PatientResults as Results } from '@/hooks/usePatientSearch'
import { PatientRows, type PatientChoices } from './PatientRows'

interface Props extends PatientChoices {
  typed: string
}

function countInWords({ patients, more, source }: Results): string {
  if (patients?.length)
    return more ? `First ${patients.length} of more` : `${patients.length} found`
  if (!patients || source === 'asking') return 'Still looking'
  return source === 'phone' ? 'None found on this phone' : 'None found'
}

export function PatientResults({ typed, onPick, onShowCases }: Props): ReactElement {
  const results = usePatientSearch(typed)
  const { patients, more, source } = results
  const searched = typed.trim() !== ''
  return (
    <>
      <View style={styles.head} aria-live="polite">
        <Typography kind="emphasis" muted role="heading" aria-level={2}>
          {searched ? countInWords(results) : 'Recent patients'}
        </Typography>
        {source === 'phone' && (
          <Tag tone="warning" icon="cloud-offline-outline" label="Offline results" />
        )}
        {source === 'asking' && <Tag tone="neutral" label="Asking the server" />}
      </View>
      {patients?.length ? (
        <>
          <PatientRows
            patients={patients}
            typed={typed}
            onPick={onPick}
            onShowCases={onShowCases}
          />
          {searched && more && (
            <Typography kind="meta" muted>
              There are more. Add a first name or a year of birth.
            </Typography>
          )}
        </>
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
      advice="Try the surname alone, or a date or year of birth."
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
