import { useEffect, useRef, type ReactElement } from 'react'
import { PageScroll, type PageScrollHandle } from '@/components/ui/PageScroll'
import { useEditor, usePlace } from '@/hooks/useEditor'
import type { Place } from '@/lib/editor/caseEditor'
import { CaseAlerts } from './CaseAlerts'
import { ChangesNotice } from './Changes'
import { ClinicalStep } from './ClinicalStep'
import { FacilityStep } from './FacilityStep'
import { FindPatient } from './FindPatient'
import { PatientStep } from './PatientStep'
import { ReviewStep } from './ReviewStep'

const VIEWS = {
  facility: <FacilityStep />,
  search: <FindPatient />,
  patient: <PatientStep />,
  clinical: <ClinicalStep />,
  review: <ReviewStep />,
}

const viewAt = ({ step, searching }: Place): keyof typeof VIEWS => (searching ? 'search' : step)

export function CurrentStep(): ReactElement {
  const { place } = useEditor()
  const scroll = useRef<PageScrollHandle>(null)
  useEffect(
    () =>
      place.subscribe((now, before) => viewAt(now) !== viewAt(before) && scroll.current?.toTop()),
    [place],
  )
  return (
    <PageScroll ref={scroll}>
      <CaseAlerts />
      <Steps />
    </PageScroll>
  )
}

function Steps(): ReactElement {
  const { form } = useEditor()
  const place = usePlace(whole => whole)
  useEffect(() => {
    if (place.focus) form.setFocus(place.focus)
  }, [form, place])
  return (
    <>
      {VIEWS[viewAt(place)]}
      {place.step !== 'review' && <ChangesNotice />}
    </>
  )
}
