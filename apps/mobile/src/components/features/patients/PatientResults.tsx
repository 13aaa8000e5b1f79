import { readSaId, type KnownPatient } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/ui/Action'
import { GhostRows } from '@/components/ui/GhostRows'
import { ListRow } from '@/components/ui/ListRow'
import { Panel } from '@/components/ui/Panel'
import { Tag } from '@/components/ui/Tag'
import { Vacancy } from '@/components/ui/Vacancy'
import { Words } from '@/components/ui/Words'
import { space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { usePatientSearch } from '@/hooks/usePatientSearch'
import type { PatientPick } from '@/lib/editor/patientRules'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'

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
        <Panel style={styles.list}>
          <View style={styles.rows}>
            {patients.map((patient, place) => (
              // Keyed by place: rewording a row at each key costs far less than building one.
              <PatientRow key={place} known={patient} onPick={onPick} />
            ))}
          </View>
        </Panel>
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

function PatientRow({
  known,
  onPick,
}: { known: KnownPatient } & Pick<Props, 'onPick'>): ReactElement {
  return (
    <ListRow
      title={listedName(known)}
      detail={patientInBrief(known)}
      onPress={() => onPick({ known })}
    />
  )
}

/** An ID number that was typed to search need not be typed again. */
function NoMatch({ typed, onPick }: Props): ReactElement {
  const isId = readSaId(typed, useToday()) !== null
  return (
    <Vacancy
      glyph="search-outline"
      title="No patient matches"
      advice="Try the surname alone, or a date of birth."
    >
      {isId && (
        <Action label="Add with this ID" onPress={() => onPick({ typed: { idNumber: typed } })} />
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
  list: { padding: 0, overflow: 'hidden' },
  // Tucks the first row's rule under the card's edge.
  rows: { marginTop: -1 },
})
