import { useRouter, type Href } from 'expo-router'
import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Tag } from '@/components/ui/Tag'
import { Tappable } from '@/components/ui/Tappable'
import { Tile, TileIcon, TilePanel } from '@/components/ui/Tile'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { space } from '@/constants/theme'
import { usePendingCount } from '@/hooks/useApprovals'
import { usePermission } from '@/hooks/usePermission'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'

export function Shortcuts(): ReactElement {
  const { navigate } = useRouter()
  const approves = usePermission('approve')
  return (
    <>
      <TilePanel>
        <Tile label="Search patients" icon="search-outline" onPress={() => navigate('/patients')} />
        <Tile label="My cases" icon="documents-outline" onPress={() => navigate('/cases')} />
        <Tile label="Outbox" icon="paper-plane-outline" onPress={() => navigate('/outbox')} />
        <Tile label="Forms" icon="document-text-outline" onPress={() => navigate('/forms')} />
      </TilePanel>
      {approves && <ApproverTiles />}
    </>
  )
}

function ApproverTiles(): ReactElement {
  const pending = usePendingCount()
  useScreenRefresh(cacheKeys.requests)
  return (
    <Panel>
      <WideTile label="Approvals" icon="checkmark-done-outline" route="/requests">
        {pending !== undefined && (
          <Tag label={`${pending} pending`} tone={pending ? 'warning' : 'neutral'} />
        )}
      </WideTile>
      <WideTile label="Staff" icon="people-outline" route="/staff" />
    </Panel>
  )
}

function WideTile(
  props: PropsWithChildren<{ label: string; icon: IconName; route: Href }>,
): ReactElement {
  const router = useRouter()
  return (
    <Tappable onPress={() => router.navigate(props.route)} style={styles.wideTile}>
      <TileIcon icon={props.icon} />
      <Typography kind="section" style={styles.grow}>
        {props.label}
      </Typography>
      {props.children}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  wideTile: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  grow: { flexGrow: 1 },
})
