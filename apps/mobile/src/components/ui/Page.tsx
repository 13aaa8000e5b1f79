import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, palette, space } from '@/constants/theme'
import { RidesKeyboard } from './keyboard'

/** How much of the page the foot covers while it rides on the keyboard. */
export const FootHeightContext = createContext(0)

/** How wide the page's content may be. */
export const PageWidthContext = createContext<ViewStyle | null>(column)

/** `leadsHere` is for a screen that the side navigation lists, and that so needs no Back. */
export const SideNavigationContext = createContext<'absent' | 'shown' | 'leadsHere'>('absent')

/** True for a page that is open beside a table. It is one white card, so its panels lie flat. */
export const PaneContext = createContext(false)

interface Props extends PropsWithChildren {
  /** A `PageHead`, with anything that stays in place beneath it. */
  head?: ReactNode
  /** Stays at the foot; outside the tabs, above the keyboard too. */
  foot?: ReactNode
  /** A tab's page: its head sits on the grey, and the tab bar clears the home bar for it. */
  inTabs?: boolean
  /** For tables and charts. Other pages keep to a column that is easy to read. */
  fullWidth?: boolean
}

/** The frame of every screen. Its child is a `PageScroll` or a list. */
export function Page({ head, foot, inTabs, fullWidth, children }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const homeBar = inTabs ? 0 : bottom
  const [footHeight, setFootHeight] = useState(0)
  const width = fullWidth ? null : column
  const headOnGrey = use(SideNavigationContext) === 'leadsHere' || inTabs
  const inPane = use(PaneContext)
  return (
    <View style={[styles.page, inPane && styles.bar, { paddingLeft: left, paddingRight: right }]}>
      <View style={[{ paddingTop: top }, Boolean(head) && !headOnGrey && styles.bar]}>
        <View style={width}>{head}</View>
      </View>
      <View style={styles.body}>
        <PageWidthContext value={width}>
          <FootHeightContext value={footHeight}>{children}</FootHeightContext>
        </PageWidthContext>
      </View>
      <RidesKeyboard
        // The keyboard covers the home bar, so the room kept for that is given back.
        offset={{ opened: homeBar }}
        // A tab's foot stands on the tab bar, and would ride that much too high.
        enabled={Boolean(foot) && !inTabs}
        onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height - homeBar)}
        style={[{ paddingBottom: homeBar }, Boolean(foot) && [styles.bar, inPane && styles.ruled]]}
      >
        {foot && <View style={[width, styles.foot]}>{foot}</View>}
      </RidesKeyboard>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { backgroundColor: palette.card },
  ruled: { borderTopWidth: 1, borderTopColor: palette.line },
  body: { flex: 1 },
  foot: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
})
