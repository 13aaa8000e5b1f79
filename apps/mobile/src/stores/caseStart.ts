import type { CaseForm } from '@mcr/domain'
import type { EditorStep, Workspace } from '@mcr/offline'
import { createStore } from 'zustand'

export interface CaseStart {
  id: string
  /** Whose it is: on a shared browser, Back can reach a colleague's address. */
  workspace: Workspace
  form: CaseForm
  step: EditorStep
  /** Skips Patient Search. */
  patientChosen?: boolean
}

/** Hands a case that is not stored yet to the editor, since no patient detail goes in an address. */
export const caseStart = createStore<CaseStart | null>(() => null)
