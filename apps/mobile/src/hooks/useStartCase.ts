import { blankCaseForm, type CaseForm } from '@mcr/domain'
import { randomUUID } from 'expo-crypto'
import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useRef } from 'react'
import type { Opening } from '@/lib/editor/caseEditor'
import type { PatientPick } from '@/lib/editor/patientRules'
import { caseStart } from '@/stores/caseStart'
import { useWorkspace } from './useWorkspace'

type Likeness = Pick<CaseForm, 'facilityId' | 'conditionId'>

interface StartCase {
  startBlank: () => void
  startWithPatient: (pick: PatientPick) => void
  /** For an outbreak: the same facility and condition, and nothing of the patient. */
  startLike: (other: Likeness) => void
}

/** Opens the editor on a new case. Nothing is stored until something is entered. */
export function useStartCase(navigation: 'push' | 'replace' = 'push'): StartCase {
  const router = useRouter()
  const workspace = useWorkspace()
  // Further presses do nothing until this screen is on top again.
  const started = useRef(false)
  useFocusEffect(
    useCallback(() => {
      started.current = false
    }, []),
  )

  const start = (like?: Likeness, pick?: PatientPick): void => {
    if (started.current) return
    started.current = true
    const { user, reference } = workspace.state.getState()
    const linked = user.facilities.find(facility => facility.id === like?.facilityId)
    const offered = reference?.conditions.find(
      ({ id, active }) => active && id === like?.conditionId,
    )
    const blank = blankCaseForm(linked?.id ?? user.activeFacilityId, randomUUID())
    const opening: Opening = {
      id: randomUUID(),
      form: { ...blank, conditionId: offered?.id ?? '' },
      step: linked || pick ? 'patient' : 'facility',
      status: null,
      version: 0,
      fieldErrors: {},
      pick,
    }
    caseStart.setState({ workspace, opening }, true)
    router[navigation](`/record/${opening.id}`)
  }
  return {
    startBlank: () => start(),
    startWithPatient: pick => start(undefined, pick),
    startLike: other => start(other),
  }
}
