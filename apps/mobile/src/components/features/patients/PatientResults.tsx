import { readSaId } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/ui/Action'
import { GhostRows } from '@/components/ui/GhostRows'
import { Tag } from '@/components/ui/Tag'
import { Vacancy } from '@/components/ui/Vacancy'
import { Words } from '@/components/ui/Words'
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
        <Words kind="emphasis" muted role="heading" aria-level={2}>
          {searched ? `${patients?.length || 'None'} found` : 'Recent patients'}
        </Words>
        {source === 'phone' && (
          <Tag tone="warning" glyph="cloud-offline-outline" label="Offline results" />
        )}
        {source === 'asking' && <Tag tone="neutral" label="Asking the server" />}
      </View>
      {patients?.length ? (
        <PatientRows patients={patients} typed={typed} onPick={onPick} />
      ) : !patients || source === 'asking' ? (
        <GhostRows count={1} />
      ) : searched ? (
        <NoMatch typed={typed.trim()} onPick={onPick} />
      ) : (
        <Vacancy
          glyph="people-outline"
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
    <Vacancy
      glyph="search-outline"
      title="No patient matches"
      advice="Try the surname alone, or a date of birth."
    >
      {isId && (
        <Action label="Add with this ID" onPress={() => onPick({ typed: { idNumber: typed } })} />
      )}
      {surname && (
        <Action label="Add with this surname" onPress={() => onPick({ typed: { surname } })} />
      )}
    </Vacancy>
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
