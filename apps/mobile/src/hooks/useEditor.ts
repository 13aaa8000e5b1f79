import type { CaseForm } from '@mcr/domain'
import { createContext, use, useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useStore } from 'zustand'
import {
  createCaseEditor,
  type CaseEditor,
  type Opening,
  type Place,
} from '@/lib/editor/caseEditor'
import type { Draft } from '@/lib/editor/draft'
import { useCheckContext } from './useReference'
import { useWorkspace } from './useWorkspace'

export const EditorContext = createContext<CaseEditor | null>(null)

/** Makes the editor of one case, for `EditorContext`, and runs it while the screen is mounted. */
export function useNewEditor(opening: Opening): CaseEditor {
  const workspace = useWorkspace()
  const context = useCheckContext()
  const [editor] = useState(() => createCaseEditor(opening, workspace, context))
  useForm<CaseForm>({ formControl: editor.form.formControl })
  useEffect(() => editor.setContext(context), [editor, context])
  useEffect(() => {
    if (editor.opening.unsaved) void editor.save()
  }, [editor])
  return editor
}

export function useEditor(): CaseEditor {
  const editor = use(EditorContext)
  if (!editor) throw new Error('useEditor works only inside the Case Editor')
  return editor
}

/** A part of the case being edited. The caller is drawn again only when that part changes. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useStore(useEditor().draft, select)
}

export function usePlace<Part>(select: (place: Place) => Part): Part {
  return useStore(useEditor().place, select)
}
