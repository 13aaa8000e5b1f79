import {
  countOf,
  DISTRICT_UNKNOWN,
  DISTRICTS,
  foldCompact,
  isShown,
  listSearcher,
  NAME_NOT_KNOWN,
  OUTSIDE_SOUTH_AFRICA,
  splitTypedAge,
} from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { useDraft, useEditor } from '@/hooks/useEditor'
import { useCachedPatients } from '@/hooks/usePatientSearch'
import { CaseField, useCaseField } from './CaseField'
import { Suggestions } from './Suggestions'

const MOST_LOCALITIES = 3

const searchDistricts = listSearcher(
  [...[DISTRICT_UNKNOWN, OUTSIDE_SOUTH_AFRICA].map(name => ({ name, province: '' })), ...DISTRICTS],
  ({ name, province }) => [name, province],
)

export function DistrictChooser(): ReactElement {
  return (
    <BoundChooser
      {...useCaseField('patient.district')}
      title="Where does the patient live?"
      placeholder="District or province"
      search={searchDistricts}
      keyOf={district => district.name}
      faceOf={({ name, province }) => ({ title: name, detail: province })}
      describe={name => ({ text: name })}
    />
  )
}

export function NameNotKnown(): ReactElement | null {
  const { answer } = useEditor()
  if (useDraft(({ values }) => values.patient.surname !== '')) return null
  return (
    <Tappable onPress={() => answer('patient.surname', NAME_NOT_KNOWN)} style={styles.unknown}>
      <Typography kind="label" color={palette.accent}>
        {NAME_NOT_KNOWN}
      </Typography>
    </Tappable>
  )
}

/** A number pad has no letters, so pills add the unit. */
export function AgeEntry(): ReactElement {
  const name = 'patient.estimatedAgeYears'
  const typed = useDraft(({ values }) =>
    isShown(values, name) ? values.patient.estimatedAgeYears : '',
  )
  const age = splitTypedAge(typed)
  return (
    <>
      <CaseField name={name} hint="If the birth date is not known." />
      {age && (
        <Suggestions
          name={name}
          offers={[
            { label: 'Years', value: String(age.count) },
            { label: 'Months', value: countOf(age.count, 'month') },
            { label: 'Days', value: countOf(age.count, 'day') },
          ]}
        />
      )}
    </>
  )
}

/** Offers the spellings already used at the facility, so that one place is counted as one. */
export function LocalityEntry(): ReactElement {
  const facilityId = useDraft(({ values }) => values.facilityId)
  const used = useCachedPatients(patients => patients.localitiesAt(facilityId)) ?? []
  const typed = useDraft(({ values }) => foldCompact(values.patient.locality))
  const offers = used
    .filter(place => foldCompact(place).includes(typed))
    .slice(0, MOST_LOCALITIES)
    .map(place => ({ value: place, label: place }))
  return (
    <>
      <CaseField name="patient.locality" autoCapitalize="words" />
      <Suggestions name="patient.locality" offers={offers} />
    </>
  )
}

const styles = StyleSheet.create({ unknown: { maxWidth: '52%', paddingHorizontal: space.md } })
