import { useEffect, type ReactElement } from 'react'
import { PageScroll } from '@/components/ui/PageScroll'
import { useEditor, usePlace } from '@/hooks/useEditor'
import { CaseAlerts } from './CaseAlerts'
import { ClinicalStep } from './ClinicalStep'
import { FacilityStep } from './FacilityStep'
import { FindPatient } from './FindPatient'
import { PatientStep } from './PatientStep'
import { ReviewStep } from './ReviewStep'

const VIEWS = {
  facility: FacilityStep,
  search: FindPatient,
  patient: PatientStep,
  clinical: ClinicalStep,
  review: ReviewStep,
}

export function CurrentStep(): ReactElement {
  const { form } = useEditor().draft
  const view = usePlace(({ step, searching }) => (searching ? 'search' : step))
  const focus = usePlace(place => place.focus)
  useEffect(() => {
    if (focus) form.setFocus(focus)
  }, [form, focus])
  const Step = VIEWS[view]
  return (
    // Each step starts at its top.
    <PageScroll key={view}>
      <CaseAlerts />
      <Step />
    </PageScroll>
  )
}
