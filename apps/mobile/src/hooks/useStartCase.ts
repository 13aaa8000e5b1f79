import { blankCaseForm, type CaseForm, type PatientForm } from '@mcr/domain'
import { randomUUID } from 'expo-crypto'
import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useRef } from 'react'
import { caseStart } from '@/stores/caseStart'
import { useWorkspace } from './useWorkspace'

interface StartCase {
  startBlank: () => void
  startWithPatient: (patient: PatientForm) => void
  /** For an outbreak: the same facility and condition, and nothing of the patient. */
  startLike: (other: Pick<CaseForm, 'facilityId' | 'conditionId'>) => void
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

  const start = (given: Partial<CaseForm> = {}): void => {
    if (started.current) return
    started.current = true
    const { activeFacilityId, facilities } = workspace.state.getState().user
    const linked = facilities.some(facility => facility.id === given.facilityId)
    const blank = blankCaseForm(activeFacilityId, randomUUID())
    const form = {
      ...blank,
      ...given,
      facilityId: (linked && given.facilityId) || blank.facilityId,
    }
    const id = randomUUID()
    const step = linked || given.patient ? 'patient' : 'facility'
    caseStart.setState({ id, workspace, form, step, patientChosen: Boolean(given.patient) }, true)
    router[navigation](`/record/${id}`)
  }
  return {
    startBlank: () => start(),
    startWithPatient: patient => start({ patient }),
    startLike: ({ facilityId, conditionId }) => start({ facilityId, conditionId }),
  }
}
