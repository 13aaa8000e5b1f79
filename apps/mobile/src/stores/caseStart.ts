import type { Workspace } from '@mcr/offline'
import { createStore } from 'zustand'
import type { Opening } from '@/lib/editor/caseEditor'

interface CaseStart {
  /** Whose it is: on a shared browser, Back can reach a colleague's address. */
  workspace: Workspace
  opening: Opening
}

/** Hands a case that is not stored yet to the editor, since no patient detail goes in an address. */
export const caseStart = createStore<CaseStart | null>(() => null)
