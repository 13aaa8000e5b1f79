import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, palette, space } from '@/constants/theme'
import { RidesKeyboard } from './keyboard'

/** How much of the page the foot covers while it rides on the keyboard. */
export const FootHeightContext = createContext(0)

interface Props extends PropsWithChildren {
  /** A `PageHead`, with anything that stays in place beneath it. */
  head?: ReactNode
  /** Stays at the foot; outside the tabs, above the keyboard too. */
  foot?: ReactNode
  /** A tab's page: its head sits on the grey, and the tab bar clears the home bar for it. */
  inTabs?: boolean
}

/** The frame of every screen. Its child is a `PageScroll` or a list. */
export function Page({ head, foot, inTabs, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const homeBar = inTabs ? 0 : bottom
  const [footHeight, setFootHeight] = useState(0)
  return (
    <View style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <View style={[{ paddingTop: top }, Boolean(head) && !inTabs && styles.bar]}>
        <View style={column}>{head}</View>
      </View>
      <View style={styles.body}>
        <FootHeightContext value={footHeight}>{children}</FootHeightContext>
      </View>
      <RidesKeyboard
        // The keyboard covers the home bar, so the room kept for that is given back.
        offset={{ opened: homeBar }}
        // A tab's foot stands on the tab bar, and would ride that much too high.
        enabled={Boolean(foot) && !inTabs}
        onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height - homeBar)}
        style={[{ paddingBottom: homeBar }, Boolean(foot) && styles.bar]}
      >
        {foot && <View style={[column, styles.foot]}>{foot}</View>}
      </RidesKeyboard>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { backgroundColor: palette.card },
  body: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
})
