import {
  compactId,
  patientFormOf,
  readSaId,
  type KnownPatient,
  type PatientForm,
} from '@mcr/domain'
import { use, useDeferredValue, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Notice } from '@/components/ui/Notice'
import { HiddenContext } from '@/components/ui/Overlay'
import { palette, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { usePatientSearch } from '@/hooks/usePatientSearch'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'
import { CaseEntry } from './CaseFields'

const SA_ID_DIGITS = 13
const SHORTEST_PASSPORT = 6

const FILLED_IN: Record<string, string> = {
  'dateOfBirth,sex': 'Date of birth and sex filled in from the ID.',
  dateOfBirth: 'Date of birth filled in from the ID.',
  sex: 'Sex filled in from the ID.',
}

/** An SA ID is checked as it is typed. A whole number is looked up among the known patients. */
export function IdNumberEntry(): ReactElement {
  const today = useToday()
  const passport = useDraft(({ values }) => values.patient.idType === 'passport')
  const filled = useDraft(({ provenance }) => provenance.filled.join())
  const picked = useDraft(
    ({ values, provenance }) =>
      provenance.owner?.patient.id === values.patient.id && provenance.folder !== null,
  )
  const wholeNumber = useDraft(({ values }) => {
    const number = compactId(values.patient.idNumber)
    return (passport ? number.length >= SHORTEST_PASSPORT : readSaId(number, today)) ? number : null
  })
  const hidden = use(HiddenContext)
  // The last digit shows before the look-up begins.
  const sought = useDeferredValue(picked || hidden ? null : wholeNumber)
  return (
    <>
      {passport ? (
        <CaseEntry
          name="patient.idNumber"
          limit="identifier"
          autoCapitalize="characters"
          hint="As it stands in the passport."
        />
      ) : (
        <CaseEntry
          name="patient.idNumber"
          limit="identifier"
          inputMode="numeric"
          isWhole={typed => compactId(typed).length >= SA_ID_DIGITS}
          hint={
            FILLED_IN[filled] ??
            (wholeNumber ? 'A valid ID number.' : 'Fills in the date of birth and sex.')
          }
          end={
            wholeNumber && (
              <View style={styles.valid}>
                <Icon name="checkmark-circle" color={palette.accent} />
              </View>
            )
          }
        />
      )}
      {sought !== null && <KnownPatientOffer idNumber={sought} />}
    </>
  )
}

/** What was typed here and the known record lacks. */
function addedTo(known: KnownPatient, typed: PatientForm): Partial<PatientForm> {
  const held = patientFormOf(known)
  return Object.fromEntries(
    Object.entries(typed).filter(
      ([field, value]) => value && (field === 'folderNumber' || !held[field as keyof PatientForm]),
    ),
  )
}

function KnownPatientOffer({ idNumber }: { idNumber: string }): ReactElement | null {
  const { draft } = useEditor()
  const patientId = useDraft(({ values }) => values.patient.id)
  const known = usePatientSearch(idNumber).patients?.find(
    patient => patient.idNumber === idNumber && patient.id !== patientId,
  )
  if (!known) return null
  return (
    <Notice
      tone="info"
      icon="person-outline"
      title={`Known patient: ${listedName(known)}`}
      message={patientInBrief(known)}
      action={{
        label: 'Use',
        onPress: () =>
          draft.pickPatient({ known }, addedTo(known, draft.state.getState().values.patient)),
      }}
    />
  )
}

const styles = StyleSheet.create({ valid: { paddingHorizontal: space.md } })
