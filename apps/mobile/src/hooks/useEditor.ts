import type { CaseForm, FieldErrors, ReviewedEdit } from '@mcr/domain'
import { createContext, use, type Context } from 'react'
import { useStore } from 'zustand'
import type { CaseEditor, Place } from '@/lib/editor/caseEditor'

/** The case being edited, and the verdict on it. */
export interface Draft {
  values: CaseForm
  review: ReviewedEdit
  /** What the server refused, for fields that are still as it saw them. These never block. */
  refusals: FieldErrors
  /** The errors and hints that it is time to show beside their fields. */
  due: Pick<ReviewedEdit, 'errors' | 'hints'>
}

export const EditorContext = createContext<CaseEditor | null>(null)
export const DraftContext = createContext<Draft | null>(null)

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context)
  if (!value) throw new Error('This works only inside the Case Editor')
  return value
}

export const useEditor = (): CaseEditor => useProvided(EditorContext)

/** The caller is drawn again at each keystroke. */
export const useDraft = (): Draft => useProvided(DraftContext)

export function usePlace<Part>(select: (place: Place) => Part): Part {
  return useStore(useEditor().place, select)
}
