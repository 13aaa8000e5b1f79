import { withProvenance, type Day, type FormPath } from '@mcr/domain'
import { canEdit, type LocalCase } from '@mcr/offline'
import { useRouter } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { stepOfField } from '@/constants/editorSteps'
import type { Opening } from '@/lib/editor/caseEditor'
import { caseStart } from '@/stores/caseStart'
import { useToday } from './useDevice'
import { useStartCase } from './useStartCase'
import { useWorkspace } from './useWorkspace'

function openingOf(stored: LocalCase, focus: FormPath | undefined, today: Day): Opening {
  const { id, status, edited } = stored
  const form = withProvenance(stored.form, today)
  // Most updates add something clinical.
  const step = status === 'submitted' && !edited ? 'clinical' : stored.step
  return {
    id,
    stored,
    focus,
    step: focus ? stepOfField(focus) : step,
    form: focus === 'labResult' ? { ...form, specimenTaken: true } : form,
  }
}

/**
 * The case to edit, read once; undefined meanwhile. One that cannot be edited goes to Case Detail,
 * and an id that is not this user's gives way to a new case.
 */
export function useOpening(id: string, focus: FormPath | undefined): Opening | undefined {
  const workspace = useWorkspace()
  const router = useRouter()
  const today = useToday()
  const { startBlank } = useStartCase('replace')
  const [opening, setOpening] = useState(() => {
    const start = caseStart.getState()
    return start?.workspace === workspace && start.opening.id === id ? start.opening : undefined
  })

  const open = useEffectEvent((stored: LocalCase | undefined) => {
    if (!stored) startBlank()
    else if (canEdit(stored)) setOpening(openingOf(stored, focus, today))
    else router.dismissTo(`/case/${id}`)
  })
  useEffect(() => {
    // A start is good once: coming back to its address must read what has been stored since.
    if (opening) return caseStart.setState(null, true)
    let wanted = true
    void workspace.findCase(id).then(stored => wanted && open(stored))
    return () => {
      wanted = false
    }
  }, [workspace, id, opening])
  return opening
}
