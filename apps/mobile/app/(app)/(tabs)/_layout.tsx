import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/Icon'
import { fonts, palette, space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'cases', title: 'My cases', icon: 'documents' },
  { name: 'outbox', title: 'Outbox', icon: 'paper-plane' },
  { name: 'profile', title: 'Profile', icon: 'person' },
] as const
const BAR_HEIGHT = 62
/** The officials' screens are reached from Home, or from the side navigation. */
const NO_BUTTON = { tabBarButton: () => null, tabBarItemStyle: { display: 'none' } } as const

export default function TabsLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const wide = useIsWide()
  return (
    <Tabs
      // A browser's Back retraces each step. A phone's leads Home.
      backBehavior={wide ? 'fullHistory' : 'firstRoute'}
      tabBar={wide ? () => null : undefined}
      screenOptions={({ route }) => ({
        ...(!TABS.some(({ name }) => name === route.name) && NO_BUTTON),
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      })}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 0, elevation: 0, paddingTop: space.xs },
  label: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
})
