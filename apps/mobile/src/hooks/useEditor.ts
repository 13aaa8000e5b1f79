import { createContext, use, useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useStore } from 'zustand'
import type { DraftState } from '@/lib/editor/caseDraft'
import {
  createCaseEditor,
  type CaseEditor,
  type Opening,
  type Place,
} from '@/lib/editor/caseEditor'
import { useCheckContext } from './useReference'
import { useWorkspace } from './useWorkspace'

export const EditorContext = createContext<CaseEditor | null>(null)

/** Makes the editor of one case, for `EditorContext`, and runs it while the screen is mounted. */
export function useNewEditor(opening: Opening): CaseEditor {
  const workspace = useWorkspace()
  const context = useCheckContext()
  const [editor] = useState(() => createCaseEditor(opening, workspace, context))
  const { draft, autosave } = editor
  useForm({ formControl: draft.form.formControl })
  useEffect(() => draft.watch(autosave.changed), [draft, autosave])
  useEffect(() => draft.setContext(context), [draft, context])
  useEffect(() => {
    if (editor.opening.rescued) void editor.save()
  }, [editor])
  return editor
}

export function useEditor(): CaseEditor {
  const editor = use(EditorContext)
  if (!editor) throw new Error('useEditor works only inside the Case Editor')
  return editor
}

/** A part of the case being edited. The caller redraws only when that part changes. */
export function useDraft<Part>(select: (state: DraftState) => Part): Part {
  return useStore(useEditor().draft.state, select)
}

export function usePlace<Part>(select: (place: Place) => Part): Part {
  return useStore(useEditor().place, select)
}
