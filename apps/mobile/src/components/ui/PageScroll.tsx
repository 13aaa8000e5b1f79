import type { ReactElement, Ref } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'
import { column, space } from '@/constants/theme'

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>
}

/** A scrolling stack of cards. */
export function PageScroll({ contentContainerStyle, ...rest }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A page with nothing to tap must still scroll from a keyboard.
      tabIndex={0}
      {...rest}
      contentContainerStyle={[styles.stack, contentContainerStyle]}
    />
  )
}

const styles = StyleSheet.create({
  stack: { ...column, padding: space.lg, paddingTop: space.md, gap: space.md },
})
