import type { ReactElement } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { useEditor } from '@/hooks/useEditor'
import { CaseField } from './CaseField'
import { FieldPanel } from './FieldPanel'
import { IdNumberEntry, IdTypePills, OtherIdAction } from './IdControls'
import { FoldedGroup, MoreDetails } from './MoreDetails'
import { AgeEntry, DistrictChooser, LocalityEntry, NameNotKnown } from './PatientControls'

export function PatientStep(): ReactElement {
  const { goTo } = useEditor()
  return (
    <>
      <FieldPanel>
        <IdTypePills />
        <IdNumberEntry />
        <CaseField name="patient.surname" autoCapitalize="words" end={<NameNotKnown />} />
        <CaseField name="patient.firstName" autoCapitalize="words" />
        <CaseField name="patient.dateOfBirth" kind="birth" />
        <AgeEntry />
        <CaseField name="patient.sex" />
        <CaseField name="patient.address" autoCapitalize="words" />
        <LocalityEntry />
        <CaseField name="patient.folderNumber" autoCapitalize="characters" />
        <CaseField name="patient.phone" />
        <DistrictChooser />
      </FieldPanel>
      <MoreDetails>
        <FoldedGroup
          title="Citizenship and other numbers"
          fields={['patient.citizenship', 'patient.hprsNumber', 'patient.hospitalNumber']}
          controls={{
            'patient.citizenship': (
              <>
                <CaseField name="patient.citizenship" autoCapitalize="words" />
                <OtherIdAction />
              </>
            ),
          }}
        />
        <FoldedGroup
          title="Employer or school"
          fields={['patient.institution', 'patient.institutionPhone']}
          controls={{
            'patient.institution': (
              <CaseField
                name="patient.institution"
                hint="Its name and address."
                autoCapitalize="words"
              />
            ),
          }}
        />
      </MoreDetails>
      <ActionButton
        look="link"
        icon="search-outline"
        label="Find another patient"
        onPress={() => goTo('patient', { searching: true })}
      />
    </>
  )
}
