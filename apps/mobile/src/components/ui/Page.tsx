import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, palette, space } from '@/constants/theme'

interface Props extends PropsWithChildren {
  /** A `PageHead`, with anything that stays in place beneath it. */
  head?: ReactNode
  /** Stays at the foot, above the keyboard. */
  foot?: ReactNode
  /** A tab's page: its head sits on the grey, and the tab bar clears the home bar for it. */
  inTabs?: boolean
}

/** The frame of every screen. Its child is a `PageScroll` or a list. */
export function Page({ head, foot, inTabs, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const homeBar = inTabs ? 0 : bottom
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that is given back.
      keyboardVerticalOffset={-homeBar}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[{ paddingTop: top }, Boolean(head) && !inTabs && styles.bar]}>
        <View style={column}>{head}</View>
      </View>
      <View style={styles.body}>{children}</View>
      <View style={[{ paddingBottom: homeBar }, Boolean(foot) && styles.bar]}>
        {foot && <View style={[column, styles.foot]}>{foot}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { backgroundColor: palette.card },
  body: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
})
