import { agedTo, type KnownPatient, type PatientPick } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { ListRow } from '@/components/ui/ListRow'
import { Panel } from '@/components/ui/Panel'
import { palette, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'

export interface PatientChoices {
  onPick: (pick: PatientPick) => void
  /** Gives each row a button that leads to the patient's cases. */
  onShowCases?: (patient: KnownPatient) => void
}

interface Props extends PatientChoices {
  patients: KnownPatient[]
  typed: string
}

// More than fit above a keyboard. Drawing the rest at each key would double the wait for these.
const FIRST_ROWS = 8

export function PatientRows({ patients, typed, ...choices }: Props): ReactElement {
  const [unfoldedFor, setUnfoldedFor] = useState<string | null>(null)
  const folded = unfoldedFor !== typed && patients.length > FIRST_ROWS
  return (
    <>
      <Panel style={styles.list}>
        <View style={styles.rows}>
          {/* Keyed by place: rewording a row at each key costs far less than building one. */}
          {(folded ? patients.slice(0, FIRST_ROWS) : patients).map((known, place) => (
            <PatientRow key={place} known={known} {...choices} />
          ))}
        </View>
      </Panel>
      {folded && (
        <ActionButton look="raised" label="Show more" onPress={() => setUnfoldedFor(typed)} />
      )}
    </>
  )
}

function PatientRow(props: PatientChoices & { known: KnownPatient }): ReactElement {
  const { known, onPick, onShowCases } = props
  return (
    <View style={styles.row}>
      <View style={styles.patient}>
        <ListRow
          title={listedName(known)}
          detail={patientInBrief(agedTo(useToday(), known))}
          onPress={() => onPick({ known })}
        />
      </View>
      {onShowCases && (
        <ActionButton
          look="link"
          label="Cases"
          accessibilityHint={listedName(known)}
          onPress={() => onShowCases(known)}
          style={styles.cases}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { padding: 0, overflow: 'hidden' },
  // Tucks the first row's rule under the card's edge.
  rows: { marginTop: -1 },
  row: { flexDirection: 'row' },
  patient: { flex: 1 },
  cases: {
    paddingHorizontal: space.lg,
    borderRadius: 0,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
})
