import {
  DISTRICT_UNKNOWN,
  DISTRICTS,
  listSearcher,
  NAME_NOT_KNOWN,
  OUTSIDE_SOUTH_AFRICA,
} from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { ActionButton } from '@/components/ui/ActionButton'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { CaseDay, CaseEntry, CasePills, useCaseField, useShown } from './CaseFields'
import { FieldPanel } from './FieldPanel'
import { IdNumberEntry } from './IdNumberEntry'

const searchDistricts = listSearcher(
  [...[DISTRICT_UNKNOWN, OUTSIDE_SOUTH_AFRICA].map(name => ({ name, province: '' })), ...DISTRICTS],
  ({ name, province }) => [name, province],
)

export function PatientStep(): ReactElement {
  const { goTo } = useEditor()
  const [hasId, needsAge] = [useShown('patient.idNumber'), useShown('patient.estimatedAgeYears')]
  return (
    <>
      <FieldPanel>
        <CasePills name="patient.idType" labelHidden />
        {hasId && <IdNumberEntry />}
        <CaseEntry
          name="patient.surname"
          limit="name"
          autoCapitalize="words"
          end={<NameNotKnown />}
        />
        <CaseEntry name="patient.firstName" limit="name" autoCapitalize="words" />
        <CaseDay name="patient.dateOfBirth" kind="birth" />
        {needsAge && (
          <CaseEntry
            name="patient.estimatedAgeYears"
            limit="identifier"
            inputMode="numeric"
            hint="In years, if the birth date is not known. 0 for a baby."
          />
        )}
        <CasePills name="patient.sex" />
        <CaseEntry name="patient.address" limit="address" multiline autoCapitalize="words" />
        <CaseEntry
          name="patient.folderNumber"
          limit="identifier"
          optional
          autoCapitalize="characters"
        />
        <CaseEntry name="patient.phone" limit="phone" optional inputMode="tel" />
        <BoundChooser
          {...useCaseField('patient.district')}
          title="Where does the patient live?"
          placeholder="District or province"
          search={searchDistricts}
          keyOf={district => district.name}
          faceOf={({ name, province }) => ({ title: name, detail: province })}
          describe={name => ({ text: name })}
        />
      </FieldPanel>
      <ActionButton
        look="link"
        icon="search-outline"
        label="Find another patient"
        onPress={() => goTo('patient', { searching: true })}
      />
    </>
  )
}

function NameNotKnown(): ReactElement | null {
  const { form } = useEditor().draft
  if (useDraft(({ values }) => values.patient.surname !== '')) return null
  return (
    <Tappable
      onPress={() => form.setValue('patient.surname', NAME_NOT_KNOWN)}
      style={styles.unknown}
    >
      <Typography kind="label" color={palette.accent}>
        {NAME_NOT_KNOWN}
      </Typography>
    </Tappable>
  )
}

const styles = StyleSheet.create({ unknown: { maxWidth: '52%', paddingHorizontal: space.md } })
