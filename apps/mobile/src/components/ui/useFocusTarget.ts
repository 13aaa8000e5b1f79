import { use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react'
import { Keyboard, type View } from 'react-native'
import { RevealContext } from './PageScroll'

export interface Focusable {
  focus: () => void
}

/** Lets a form lead to a control that is not a text field. Put the result on that control. */
export function useFocusTarget(ref: Ref<Focusable> | undefined): RefObject<View | null> {
  const target = useRef<View>(null)
  const reveal = use(RevealContext)
  useImperativeHandle(
    ref,
    () => ({
      focus: () => {
        if (!target.current) return
        Keyboard.dismiss()
        target.current.focus()
        reveal?.(target.current)
      },
    }),
    [reveal],
  )
  return target
}
