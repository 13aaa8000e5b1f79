import { deadlineInWords, deadlineOf, MATERNAL_DEATH } from '@mcr/domain'
import type { ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { PhoneNotice } from '@/components/features/cases/PhoneNotice'
import { Notice } from '@/components/ui/Notice'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import { useCheckContext } from '@/hooks/useReference'
import { listedName } from '@/utils/caseFacts'
import { patientInBrief } from '@/utils/patientWords'
import { CaseField } from './CaseField'
import { AdmissionPicker, Icd10Entry, SymptomsEntry } from './ClinicalControls'
import { ConditionChooser } from './ConditionChooser'
import { FieldPanel } from './FieldPanel'
import { FoldedGroup, MoreDetails } from './MoreDetails'

export function ClinicalStep(): ReactElement {
  const justPicked = usePlace(place => place.justPicked)
  return (
    <>
      {justPicked && <PickedPatient />}
      <FieldPanel>
        <ConditionChooser />
        <CallBanner about="condition" />
        <CaseField name="onsetDate" />
        <DiagnosisDay />
        <CaseField name="diagnosisMethod" />
        <CaseField name="specimenTaken" />
        <CaseField name="specimenType" placeholder="Blood, sputum, stool, CSF" />
        <CaseField name="specimenDate" shortcuts="Taken" />
        <CaseField name="specimenBarcode" autoCapitalize="characters" />
        <CaseField name="labResult" />
        <CaseField name="labResultDate" shortcuts="Result" />
        <CaseField name="outcome" />
        <CaseField name="dateOfDeath" shortcuts="Died" />
        <CallBanner about="death" />
        <CaseField name="notes" />
      </FieldPanel>
      <MoreDetails>
        <FoldedGroup
          title="Symptoms and treatment"
          fields={['symptoms', 'treatment']}
          controls={{ symptoms: <SymptomsEntry /> }}
        />
        <FoldedGroup title="Pregnancy" fields={['pregnant']} />
        <FoldedGroup
          title="Admission"
          fields={['admission', 'transferredTo', 'ward']}
          controls={{ admission: <AdmissionPicker /> }}
        />
        <FoldedGroup title="Vaccination and exposure" fields={['vaccinated', 'exposure']} />
        <FoldedGroup
          title="Travel in the last 60 days"
          fields={['travelHistory', 'travelFrom', 'travelTo']}
          controls={{
            travelHistory: <CaseField name="travelHistory" placeholder="Places visited" />,
          }}
        />
        <FoldedGroup title="ICD-10 code" fields={['icd10']} controls={{ icd10: <Icd10Entry /> }} />
      </MoreDetails>
    </>
  )
}

/** Picking a patient leads straight here, so this shows who was picked. */
function PickedPatient(): ReactElement {
  const { goTo } = useEditor()
  const name = useDraft(({ values }) => listedName(values.patient))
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

/** Each reason to phone shows beneath the answer that gives it. */
function CallBanner({ about }: { about: 'condition' | 'death' }): ReactElement | null {
  const opened = useEditor().opening.form
  const { id, died, ...reasons } = useDraft(
    useShallow(({ values: { conditionId, facilityId, outcome, patient } }) => ({
      conditionId,
      facilityId,
      id: patient.id,
      died: about === 'death' && outcome === 'died',
    })),
  )
  // A maternal death has its banner beneath the condition already.
  const maternal = useCheckContext().conditionById(reasons.conditionId)?.code === MATERNAL_DEATH
  if (about === 'death' && (!died || maternal)) return null
  const patient = { ...opened.patient, id }
  return (
    <PhoneNotice form={{ ...opened, ...reasons, patient, outcome: died ? 'died' : 'unknown' }} />
  )
}

function DiagnosisDay(): ReactElement {
  const notified = Boolean(useEditor().opening.stored?.version)
  const { today, conditionById } = useCheckContext()
  const diagnosisDate = useDraft(({ review }) => review.fields.diagnosisDate)
  const category = useDraft(({ values }) => conditionById(values.conditionId)?.category)
  const hint =
    category && diagnosisDate && !notified
      ? `report ${deadlineInWords(deadlineOf(category, diagnosisDate), today)}`
      : undefined
  return <CaseField name="diagnosisDate" shortcuts hint={hint} />
}
