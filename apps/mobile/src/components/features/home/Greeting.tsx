import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConnectionTag } from '@/components/features/connection/ConnectionTag'
import { Initials } from '@/components/features/session/Initials'
import { PageHead } from '@/components/ui/PageHead'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { useWorkspaceState } from '@/hooks/useWorkspace'

export function Greeting(): ReactElement {
  const { fullName, role, facilities, activeFacilityId } = useWorkspaceState(state => state.user)
  const home = facilities.find(facility => facility.id === activeFacilityId)
  const post = (
    <Typography kind="detail" muted numberOfLines={3}>
      {role.name} · {home?.name ?? 'No home facility'}
    </Typography>
  )
  // The side navigation shows her name and the connection.
  if (useIsWide()) return <PageHead title="Home">{post}</PageHead>
  return (
    <View style={styles.row}>
      <Initials fullName={fullName} />
      <View style={styles.rest}>
        <View style={styles.line}>
          <Typography
            kind="heading"
            role="heading"
            aria-level={1}
            numberOfLines={3}
            style={styles.name}
          >
            {fullName}
          </Typography>
          <ConnectionTag />
        </View>
        {post}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  rest: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
})
