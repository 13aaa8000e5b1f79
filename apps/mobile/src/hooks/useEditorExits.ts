import { useIsFocused, useNavigation, useRouter } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { use, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useStore } from 'zustand'
import { flash } from '@/components/ui/flash'
import { HiddenContext } from '@/components/ui/Overlay'
import { onBackButton, onLeavingApp } from '@/lib/editor/systemExits'
import { useEditor } from './useEditor'
import { useGoBack } from './useGoBack'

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
  const [router, navigation, goBack] = [useRouter(), useNavigation(), useGoBack()]
  const hidden = use(HiddenContext)
  const inFront = useIsFocused() && !hidden
  const failed = useStore(autosave.state, state => state.status === 'failed')
  const [exit, setExit] = useState<(() => void) | null>(null)
  const mayLeave = useRef(false)

  const leave = (go: () => void): void => {
    if (mayLeave.current) return
    mayLeave.current = true
    go()
  }
  const leaveWhenSaved = async (saving: Promise<boolean>, go: () => void): Promise<void> => {
    if (await saving) leave(go)
    else setExit(() => go)
  }
  const back = (): void => {
    if (!editor.back()) void leaveWhenSaved(autosave.flush(), goBack)
  }

  // An iPhone's swipe and a browser's Back.
  usePreventRemove(failed, ({ data }) => {
    const go = (): void => navigation.dispatch(data.action)
    if (mayLeave.current) go()
    else void leaveWhenSaved(autosave.flush(), go)
  })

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
  useEffect(
    () => () =>
      void autosave.flush().then(saved => saved || flash('Your last changes were not saved')),
    [autosave],
  )

  return {
    back,
    saveDraft: () => void leaveWhenSaved(editor.save(), () => router.dismissTo('/')),
    doubt: exit && {
      leave: () => void autosave.discard().then(() => leave(exit)),
      stay: () => setExit(null),
    },
  }
}
