import { isBlankPatient } from '@mcr/domain'
import {
  use,
  useDeferredValue,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { HiddenContext } from '@/components/ui/Overlay'
import { PageScroll, type PageScrollHandle } from '@/components/ui/PageScroll'
import { onceInSight } from '@/components/ui/useFocusTarget'
import { space } from '@/constants/theme'
import { useDraft, useEditor, usePlace } from '@/hooks/useEditor'
import type { Place } from '@/lib/editor/caseEditor'
import { CaseAlerts } from './CaseAlerts'
import { ChangesNotice } from './Changes'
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
  const { form } = useEditor()
  const place = usePlace(whole => whole)
  const view = viewAt(place)
  const searchIsAhead = useDraft(({ values }) => isBlankPatient(values.patient))
  useEffect(() => {
    const { focus } = place
    if (focus) onceInSight(() => form.setFocus(focus))
  }, [form, place])
  return (
    <>
      {STEPS.map(([step, content]) => (
        <KeepMounted key={step} shown={step === view}>
          {content}
        </KeepMounted>
      ))}
      {(searchIsAhead || view === 'search') && (
        <KeepMounted shown={view === 'search'}>
          <FindPatient />
        </KeepMounted>
      )}
      {view !== 'review' && <ChangesNotice />}
    </>
  )
}

/** Builds a step in spare time and keeps it. Building it on arrival doubles a slow phone's wait. */
function KeepMounted(props: PropsWithChildren<{ shown: boolean }>): ReactElement | null {
  const { shown, children } = props
  const covered = use(HiddenContext)
  if (!useDeferredValue(true, shown) && !shown) return null
  return (
    <View collapsable={false} aria-hidden={!shown} style={shown ? styles.step : styles.hidden}>
      <HiddenContext value={covered || !shown}>{children}</HiddenContext>
    </View>
  )
}

const styles = StyleSheet.create({ step: { gap: space.md }, hidden: { display: 'none' } })
