import type { KnownPatient } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { FoundRows } from '@/components/ui/FoundRows'
import type { RowFace } from '@/components/ui/ListRow'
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

const faceOf = (known: KnownPatient): RowFace => ({
  title: listedName(known),
  detail: patientInBrief(known),
})

export function PatientRows({ patients, typed, onPick }: Props): ReactElement {
  const [unfoldedFor, setUnfoldedFor] = useState<string | null>(null)
  const folded = unfoldedFor !== typed && patients.length > FIRST_ROWS
  return (
    <>
      <Panel style={styles.list}>
        <View style={styles.rows}>
          <FoundRows
            items={folded ? patients.slice(0, FIRST_ROWS) : patients}
            faceOf={faceOf}
            onPick={known => onPick({ known })}
          />
        </View>
      </Panel>
      {folded && (
        <ActionButton look="raised" label="Show more" onPress={() => setUnfoldedFor(typed)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  list: { padding: 0, overflow: 'hidden' },
  // Tucks the first row's rule under the card's edge.
  rows: { marginTop: -1 },
})
