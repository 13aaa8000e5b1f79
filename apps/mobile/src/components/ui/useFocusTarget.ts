import { use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react'
import { Keyboard, Platform, type View } from 'react-native'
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
        // A browser scrolls to the focus by itself.
        if (Platform.OS !== 'web') reveal?.(target.current)
      },
    }),
    [reveal],
  )
  return target
}

/**
 * Android runs a focus command before the same frame's changes, while the field is still hidden.
 * Safari opens its keyboard only for a focus given during the tap.
 */
export const onceInSight = (focus: () => void): void =>
  Platform.OS === 'web' ? focus() : void requestAnimationFrame(focus)
