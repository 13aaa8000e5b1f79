import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { onceInSight } from '@/components/ui/OutOfSight'
import { PageScroll, type PageScrollHandle } from '@/components/ui/PageScroll'
import { KeepMounted } from '@/components/ui/KeepMounted'
import { space } from '@/constants/theme'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import type { Place } from '@/lib/editor/caseEditor'
import { isBlankPatient } from '@/lib/editor/patientRules'
import { CaseAlerts } from './CaseAlerts'
import { ClinicalStep } from './ClinicalStep'
import { FacilityStep } from './FacilityStep'
import { FindPatient } from './FindPatient'
import { PatientStep } from './PatientStep'
import { ReviewStep } from './ReviewStep'

const STEPS = Object.entries({
  facility: <FacilityStep />,
  patient: <PatientStep />,
  clinical: <ClinicalStep />,
  review: <ReviewStep />,
})

const viewAt = ({ step, searching }: Place): string => (searching ? 'search' : step)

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
  const { form } = useEditor().draft
  const view = usePlace(viewAt)
  const searchIsAhead = useDraft(({ atPause }) => isBlankPatient(atPause.values.patient))
  const focus = usePlace(place => place.focus)
  useEffect(() => {
    if (focus) onceInSight(() => form.setFocus(focus))
  }, [form, focus])
  return (
    <>
      {STEPS.map(([step, content]) => (
        <KeepMounted key={step} shown={step === view} style={styles.step}>
          {content}
        </KeepMounted>
      ))}
      {(searchIsAhead || view === 'search') && (
        <KeepMounted shown={view === 'search'}>
          <FindPatient />
        </KeepMounted>
      )}
    </>
  )
}

const styles = StyleSheet.create({ step: { gap: space.md } })
