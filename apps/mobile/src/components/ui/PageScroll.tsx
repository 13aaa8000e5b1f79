import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react'
import { StyleSheet, type ScrollViewProps, type View } from 'react-native'
import { size, space } from '@/constants/theme'
import { KeyboardScroll } from './keyboard'
import { FootHeightContext, PageWidthContext, PaneContext } from './Page'

/** Scrolls a control into view. A phone does that by itself only for a text field. */
export const RevealContext = createContext<((control: View) => void) | null>(null)

export interface PageScrollHandle {
  toTop: () => void
}

interface Props extends ScrollViewProps {
  ref?: Ref<PageScrollHandle>
}

/** A scrolling stack of cards that keeps the field in use clear of the keyboard and the foot. */
export function PageScroll({ ref, contentContainerStyle, ...rest }: Props): ReactElement {
  const footHeight = use(FootHeightContext)
  const width = use(PageWidthContext)
  const inPane = use(PaneContext)
  const scroll = useRef<ComponentRef<typeof KeyboardScroll>>(null)
  const content = useRef<View>(null) as RefObject<View>
  const jumpTo = (y: number): void => scroll.current?.scrollTo({ y, animated: false })
  useImperativeHandle(ref, () => ({ toTop: () => jumpTo(0) }))
  const reveal = (control: View): void =>
    control.measureLayout(content.current, (_, top) => jumpTo(Math.max(0, top - size.field)))
  return (
    <RevealContext value={reveal}>
      <KeyboardScroll
        ref={scroll}
        innerViewRef={content}
        // The extra is for the hint or error beneath the field.
        bottomOffset={footHeight + size.field}
        keyboardShouldPersistTaps="handled"
        // A page with nothing to tap must still scroll from a keyboard.
        tabIndex={0}
        {...rest}
        contentContainerStyle={[
          width,
          styles.stack,
          inPane && styles.inPane,
          contentContainerStyle,
        ]}
      />
    </RevealContext>
  )
}

const styles = StyleSheet.create({
  stack: { padding: space.lg, paddingTop: space.md, gap: space.md },
  inPane: { paddingTop: 0, gap: space.lg },
})
