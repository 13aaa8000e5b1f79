import {
  blankCaseForm,
  dayOf,
  withPatient,
  type CaseForm,
  type FormPath,
  type PatientPick,
  type User,
} from '@mcr/domain'
import { randomUUID } from 'expo-crypto'
import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useRef } from 'react'
import { device } from '@/lib/device'
import { firstFieldFor, type Opening } from '@/lib/editor/caseEditor'
import { caseStart } from '@/stores/caseStart'
import { useWorkspace } from './useWorkspace'

interface StartCase {
  startBlank: () => void
  startWithPatient: (pick: PatientPick) => void
  /** For an outbreak: the same facility and condition, and nothing of the patient. */
  startSameCondition: (other: CaseForm) => void
  /** Also the surname, address and phone, and a link to the other case. */
  startSameHousehold: (otherId: string, other: CaseForm) => void
}

interface Start {
  like?: CaseForm
  householdId?: string
  pick?: PatientPick
  focus?: FormPath
}

/** The wanted facility, else the home one, else the only one: each only while linked and open. */
function facilityFor({ facilities, activeFacilityId }: User, wanted?: string): string {
  const open = facilities.filter(({ active }) => active).map(({ id }) => id)
  const only = open.length === 1 ? open[0] : undefined
  return [wanted, activeFacilityId, only].find(id => id && open.includes(id)) ?? ''
}

/** Opens the editor on a new case. Nothing is stored until something is entered or picked. */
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

  const start = ({ like, householdId = '', pick, focus }: Start): void => {
    if (started.current) return
    started.current = true
    const { user, reference } = workspace.state.getState()
    const facilityId = facilityFor(user, like?.facilityId)
    const condition = reference?.conditions.find(({ id }) => id === like?.conditionId)
    const conditionId = condition?.active ? condition.id : ''
    const blank = { ...blankCaseForm(facilityId, ''), conditionId, householdId }
    const facilityIsPlain = facilityId === (like?.facilityId ?? user.activeFacilityId)
    const opening: Opening = {
      id: randomUUID(),
      form: withPatient(blank, pick ?? { typed: {} }, randomUUID(), dayOf(device.now())),
      ...(facilityIsPlain && (like ?? pick) ? { step: 'patient', focus } : { step: 'facility' }),
      unsaved: pick && !like ? 'picked' : undefined,
    }
    caseStart.setState({ workspace, opening }, true)
    router[navigation](`/record/${opening.id}`)
  }
  return {
    startBlank: () => start({}),
    startWithPatient: pick => start({ pick, focus: firstFieldFor(pick) }),
    startSameCondition: like => start({ like }),
    startSameHousehold(otherId, like) {
      const { surname, address, locality, district, phone } = like.patient
      start({
        like,
        householdId: like.householdId || otherId,
        pick: { typed: { surname, address, locality, district, phone } },
        focus: 'patient.firstName',
      })
    },
  }
}
