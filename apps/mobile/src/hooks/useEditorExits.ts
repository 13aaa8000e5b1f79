import { useIsFocused, useRouter } from 'expo-router'
import { use, useEffect, useEffectEvent, useRef, useState } from 'react'
import { HiddenContext } from '@/components/ui/Overlay'
import { device } from '@/lib/device'
import { onBackButton } from '@/services/platform/backButton'
import { onLeavingApp } from '@/services/platform/leavingApp'
import { caseStart } from '@/stores/caseStart'
import { useEditor } from './useEditor'
import { useGoBack } from './useGoBack'
import { useWorkspace } from './useWorkspace'

interface EditorExits {
  /** One step back, or out of the editor from the first. */
  back: () => void
  saveDraft: () => void
  /** Set while the user is asked whether to leave typing that could not be saved. */
  doubt: { leave: () => void; stay: () => void } | null
}

/** Every way out of the editor, and of the app, saves first. If that fails, leaving asks. */
export function useEditorExits(): EditorExits {
  const editor = useEditor()
  const { autosave } = editor
  const [router, goBack, workspace] = [useRouter(), useGoBack(), useWorkspace()]
  const hidden = use(HiddenContext)
  const inFront = useIsFocused() && !hidden
  const [exit, setExit] = useState(() => (editor.opening.unsaved === 'rescued' ? goBack : null))
  const leaving = useRef(false)

  const leave = (go: () => void): void => {
    if (leaving.current) return
    leaving.current = true
    go()
  }
  const leaveWhenSaved = async (saving: Promise<boolean>, go: () => void): Promise<void> => {
    if (await saving) leave(go)
    else setExit(() => go)
  }
  const back = (): void => {
    if (!editor.back()) void leaveWhenSaved(autosave.flush(), goBack)
  }

  const pressBack = useEffectEvent(() => {
    if (inFront) back()
    return inFront
  })
  useEffect(() => onBackButton(() => pressBack()), [])

  useEffect(
    () =>
      onLeavingApp(() => {
        void autosave.flush()
        const { status } = autosave.state.getState()
        return status === 'saving' || status === 'failed' ? 'unsaved' : 'saved'
      }),
    [autosave],
  )
  useEffect(() => {
    if (hidden) void autosave.flush()
  }, [autosave, hidden])
  // An iPhone's swipe and a browser's Back cannot be held up, so unsaved typing is brought back.
  const rescue = useEffectEvent(async () => {
    if ((await autosave.flush()) || device.state.getState().workspace !== workspace) return
    caseStart.setState({ workspace, opening: editor.rescue() }, true)
    router.push(`/record/${editor.opening.id}`)
  })
  useEffect(() => () => void rescue(), [])

  return {
    back,
    saveDraft: () => void leaveWhenSaved(editor.save(), () => router.dismissTo('/')),
    doubt: exit && {
      leave: () => void autosave.discard().then(() => leave(exit)),
      stay: () => setExit(null),
    },
  }
}
