import { usePathname } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SideNavigationContext } from '@/components/ui/Page'
import { useIsWide } from '@/hooks/useIsWide'
import { DESTINATIONS } from './destinations'
import { SideNavigation } from './SideNavigation'

/** Puts the side navigation beside the screens when the window is wide. The screens stay the same. */
export function Shell({ children }: PropsWithChildren): ReactElement {
  const path = usePathname()
  // The editor is left by its own buttons, which see to it that the case is saved.
  const shown = useIsWide() && !path.startsWith('/record/')
  const leadsHere = DESTINATIONS.some(place => place.stacked && place.path === path)
  return (
    <View style={styles.shell}>
      {shown && <SideNavigation />}
      <View style={styles.screens}>
        <SideNavigationContext value={shown ? (leadsHere ? 'leadsHere' : 'shown') : 'absent'}>
          {children}
        </SideNavigationContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
})
