import type { KnownPatient } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Action } from '@/components/ui/Action'
import { ListRow } from '@/components/ui/ListRow'
import { Panel } from '@/components/ui/Panel'
import type { PatientPick } from '@/lib/editor/patientRules'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'

interface Props {
  patients: KnownPatient[]
  typed: string
  onPick: (pick: PatientPick) => void
}

// More than fit above a keyboard. Drawing the rest at each key would double the wait for these.
const FIRST_ROWS = 8

export function PatientRows({ patients, typed, onPick }: Props): ReactElement {
  const [unfoldedFor, setUnfoldedFor] = useState<string | null>(null)
  const folded = unfoldedFor !== typed && patients.length > FIRST_ROWS
  return (
    <>
      <Panel style={styles.list}>
        <View style={styles.rows}>
          {(folded ? patients.slice(0, FIRST_ROWS) : patients).map((patient, place) => (
            // Keyed by place: rewording a row at each key costs far less than building one.
            <PatientRow key={place} known={patient} onPick={onPick} />
          ))}
        </View>
      </Panel>
      {folded && <Action look="raised" label="Show more" onPress={() => setUnfoldedFor(typed)} />}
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

const styles = StyleSheet.create({
  list: { padding: 0, overflow: 'hidden' },
  // Tucks the first row's rule under the card's edge.
  rows: { marginTop: -1 },
})
