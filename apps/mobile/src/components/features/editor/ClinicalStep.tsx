import { deadlineInWords, deadlineOf } from '@mcr/domain'
import type { ReactElement } from 'react'
import { PhoneNotice } from '@/components/features/cases/PhoneNotice'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { useCheckContext } from '@/hooks/useReference'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'
import { CaseDay, CaseEntry, CasePills, useShown } from './CaseFields'
import { ConditionChooser } from './ConditionChooser'
import { FieldPanel } from './FieldPanel'
import { MoreDetails } from './MoreDetails'

export function ClinicalStep(): ReactElement {
  const justPicked = usePlace(place => place.justPicked)
  const conditionId = useDraft(({ values }) => values.conditionId)
  const facilityId = useDraft(({ values }) => values.facilityId)
  const [hasSpecimen, died] = [useShown('specimenType'), useShown('dateOfDeath')]
  return (
    <>
      {justPicked && <PickedPatient />}
      <FieldPanel>
        <ConditionChooser />
        <PhoneNotice conditionId={conditionId} facilityId={facilityId} outcome="unknown" />
        <CaseDay name="onsetDate" />
        <DiagnosisDay />
        <CasePills name="diagnosisMethod" />
        <CasePills name="specimenTaken" />
        {hasSpecimen && (
          <>
            <CaseEntry
              name="specimenType"
              limit="shortText"
              optional
              placeholder="Blood, sputum, stool, CSF"
            />
            <CaseDay name="specimenDate" optional shortcuts="Taken" />
            <CaseEntry
              name="specimenBarcode"
              limit="identifier"
              optional
              autoCapitalize="characters"
            />
          </>
        )}
        <CasePills name="outcome" />
        {died && (
          <>
            <CaseDay name="dateOfDeath" shortcuts="Died" />
            <PhoneNotice conditionId={conditionId} facilityId={facilityId} outcome="died" />
          </>
        )}
        <CaseEntry name="notes" limit="longText" optional multiline />
      </FieldPanel>
      <MoreDetails />
    </>
  )
}

/** Picking a patient leads straight here, so this shows who was picked. */
function PickedPatient(): ReactElement {
  const { goTo } = useEditor()
  const patient = useDraft(({ values }) => values.patient)
  const name = listedName(patient)
  const brief = useDraft(({ review }) => patientInBrief(review.fields.patient))
  return (
    <Notice
      tone="good"
      icon="person-outline"
      title={name}
      message={brief}
      onPress={() => goTo('patient')}
    />
  )
}

function DiagnosisDay(): ReactElement {
  const notified = useEditor().opening.version > 0
  const { today, conditionById } = useCheckContext()
  const deadline = useDraft(({ values, review }) => {
    const category = conditionById(values.conditionId)?.category
    const day = review.fields.diagnosisDate
    return category && day && !notified ? deadlineOf(category, day) : null
  })
  const hint = deadline ? `report ${deadlineInWords(deadline, today)}` : undefined
  return <CaseDay name="diagnosisDate" shortcuts hint={hint} />
}
