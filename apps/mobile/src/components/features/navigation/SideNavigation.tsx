import { Link, usePathname, useSegments, type Href } from 'expo-router'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LastUpdated } from '@/components/features/case-list/LastUpdated'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { Initials } from '@/components/features/session/Initials'
import { ActionButton } from '@/components/ui/ActionButton'
import { Icon } from '@/components/ui/Icon'
import { Tag } from '@/components/ui/Tag'
import { Typography } from '@/components/ui/Typography'
import { palette, radius, size, space, tones } from '@/constants/theme'
import { useAttentionState } from '@/hooks/useAttentionState'
import { useStartCase } from '@/hooks/useStartCase'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { DESTINATIONS, type Destination } from './destinations'

export function SideNavigation(): ReactElement {
  const { top, bottom, left } = useSafeAreaInsets()
  const { startBlank } = useStartCase()
  const permissions = useWorkspaceState(state => state.user.permissions)
  const waiting = useAttentionState().data?.count
  return (
    <View
      role="navigation"
      style={[styles.side, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <ScrollView contentContainerStyle={styles.stack}>
        <Who />
        <ActionButton label="New case" icon="add" onPress={startBlank} style={styles.start} />
        <View style={styles.links}>
          {DESTINATIONS.filter(
            ({ permission }) => !permission || permissions.includes(permission),
          ).map(place => (
            <SideLink
              key={place.path}
              {...place}
              count={place.path === '/attention' ? waiting : 0}
            />
          ))}
        </View>
        <View style={styles.connection}>
          <ConnectionTag />
          <LastUpdated />
        </View>
      </ScrollView>
    </View>
  )
}

function Who(): ReactElement {
  const { fullName, role, facilities, activeFacilityId } = useWorkspaceState(state => state.user)
  const home = facilities.find(facility => facility.id === activeFacilityId)
  const areas = {
    facility: home?.name,
    district: home?.district,
    province: home?.province,
    national: 'South Africa',
  }
  return (
    <View style={styles.who}>
      <Initials fullName={fullName} />
      <View style={styles.words}>
        <Typography kind="emphasis" numberOfLines={2}>
          {fullName}
        </Typography>
        <Typography kind="meta" muted numberOfLines={2}>
          {areas[role.scope]}
        </Typography>
      </View>
    </View>
  )
}

function SideLink(props: Destination & { count?: number }): ReactElement {
  const { label, icon, path, stacked, count } = props
  const here = usePathname() === path
  const overTabs = !useSegments().some(segment => segment === '(tabs)')
  const ink = here ? tones.good.ink : palette.text
  return (
    // A plain link to a tab would lay a second set of tabs over the screen that is open.
    <Link asChild href={path as Href} dismissTo={overTabs && !stacked}>
      <Pressable
        aria-current={here && 'page'}
        accessibilityState={{ selected: here }}
        style={StyleSheet.flatten([styles.link, here && styles.here])}
      >
        <Icon name={icon} size={20} color={ink} />
        <Typography kind="control" color={ink} style={styles.words}>
          {label}
        </Typography>
        {Boolean(count) && <Tag tone="danger" label={String(count)} style={styles.count} />}
      </Pressable>
    </Link>
  )
}

const styles = StyleSheet.create({
  side: { backgroundColor: palette.card },
  stack: { flexGrow: 1, width: size.sideNavigation, padding: space.md, gap: space.md },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  start: { minHeight: size.denseTarget },
  links: { flexGrow: 1, gap: 2 },
  link: {
    minHeight: size.denseTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  here: { backgroundColor: palette.accentTint },
  count: { paddingHorizontal: space.sm },
  connection: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
})
