import { compactId, completedFrom, readSaId, withIdHolder } from '@mcr/domain'
import { use, useDeferredValue, useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { BoundPills } from '@/components/react-hook-form/BoundPills'
import { ActionButton } from '@/components/ui/ActionButton'
import { Icon } from '@/components/ui/Icon'
import { Notice } from '@/components/ui/Notice'
import { HiddenContext } from '@/components/ui/Overlay'
import { palette, space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { usePatientSearch } from '@/hooks/usePatientSearch'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'
import { CaseField, choicesOf, useCaseField } from './CaseField'

const SA_ID_DIGITS = 13
const SHORTEST_OTHER_NUMBER = 6

const ID_TYPES = choicesOf('patient.idType')
const USUAL_ID_TYPES = ID_TYPES.filter(({ value }) => value !== 'other')

const FILLED_IN: Record<string, string> = {
  'dateOfBirth,sex': 'Date of birth and sex filled in from the ID.',
  dateOfBirth: 'Date of birth filled in from the ID.',
  sex: 'Sex filled in from the ID.',
}

/** Another kind of ID is rare, so its pill shows only once `OtherIdAction` has chosen it. */
export function IdTypePills(): ReactElement {
  const options = useDraft(({ values }) => values.patient.idType === 'other')
    ? ID_TYPES
    : USUAL_ID_TYPES
  return <BoundPills {...useCaseField('patient.idType')} labelHidden options={options} />
}

export function OtherIdAction(): ReactElement {
  const { answer, goToField } = useEditor()
  return (
    <ActionButton
      look="link"
      label="Other ID, such as an asylum permit"
      onPress={() => {
        answer('patient.idType', 'other')
        goToField('patient.idNumber')
      }}
    />
  )
}

/** An SA ID is checked as it is typed. A whole number is looked up among the known patients. */
export function IdNumberEntry(): ReactElement {
  const today = useToday()
  const idType = useDraft(({ values }) => values.patient.idType)
  const isSaId = idType === 'nationalId'
  const whole = useDraft(({ values }) => {
    const number = idType === 'none' ? '' : compactId(values.patient.idNumber)
    return (isSaId ? readSaId(number, today) : number.length >= SHORTEST_OTHER_NUMBER)
      ? number
      : null
  })
  const filledIn = useDraft(({ values }) => FILLED_IN[String(values.provenance?.fromId)])
  const onRecord = useDraft(({ values }) => values.provenance?.origin?.patient.idNumber)
  const hidden = use(HiddenContext)
  // The last digit shows before the look-up begins.
  const sought = useDeferredValue(whole === onRecord || hidden ? null : whole)
  return (
    <>
      {isSaId ? (
        <CaseField
          name="patient.idNumber"
          inputMode="numeric"
          isWhole={typed => compactId(typed).length >= SA_ID_DIGITS}
          hint={whole ? (filledIn ?? 'A valid ID number.') : 'Fills in the date of birth and sex.'}
          end={whole && <ValidMark />}
        />
      ) : (
        <CaseField
          name="patient.idNumber"
          autoCapitalize="characters"
          hint={`As it stands in the ${idType === 'passport' ? 'passport' : 'document'}.`}
        />
      )}
      {sought !== null && <KnownPatientOffer idNumber={sought} />}
    </>
  )
}

function ValidMark(): ReactElement {
  return (
    <View style={styles.valid}>
      <Icon name="checkmark-circle" color={palette.accent} />
    </View>
  )
}

function KnownPatientOffer({ idNumber }: { idNumber: string }): ReactElement | null {
  const { change } = useEditor()
  // Search also finds this draft's own patient.
  const ownId = useDraft(({ values }) => values.provenance?.holder?.ownId ?? values.patient.id)
  const known = usePatientSearch(idNumber).patients?.find(
    patient => patient.idNumber === idNumber && patient.id !== ownId,
  )
  useEffect(() => {
    if (known) change((form, today) => withIdHolder(form, known, today))
  }, [change, known])
  if (!known) return null
  return (
    <Notice
      tone="info"
      icon="person-outline"
      title={`Known patient: ${listedName(known)}`}
      message={patientInBrief(known)}
      action={{
        label: 'Use',
        onPress: () => change((form, today) => completedFrom(form, known, today)),
      }}
    />
  )
}

const styles = StyleSheet.create({ valid: { paddingHorizontal: space.md } })
