import { useRouter, type Href } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Tag } from '@/components/ui/Tag'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { palette, radius, size, space } from '@/constants/theme'
import { usePendingCount } from '@/hooks/useApprovals'
import { useScreenRefresh } from '@/hooks/useScreenRefresh'
import { usePermission } from '@/hooks/usePermission'

const ROOM_FOR_FOUR = 360

export function Shortcuts(): ReactElement {
  const approves = usePermission('approve')
  return (
    <>
      <Panel style={styles.tiles}>
        <Tile label="Search patients" icon="search-outline" route="/patients" />
        <Tile label="My cases" icon="documents-outline" route="/cases" />
        <Tile label="Outbox" icon="paper-plane-outline" route="/outbox" />
        <Tile label="Forms" icon="document-text-outline" route="/forms" />
      </Panel>
      {approves && <ApprovalsTile />}
    </>
  )
}

function Emblem({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.emblem}>
      <Icon name={icon} size={24} color={palette.accent} />
    </View>
  )
}

function Tile(props: { label: string; icon: IconName; route: Href }): ReactElement {
  const router = useRouter()
  const { width, fontScale } = useWindowDimensions()
  const cramped = width / fontScale < ROOM_FOR_FOUR
  return (
    <Tappable
      onPress={() => router.navigate(props.route)}
      style={[styles.tile, cramped && styles.half]}
    >
      <Emblem icon={props.icon} />
      <Typography kind="label" style={styles.centred}>
        {props.label}
      </Typography>
    </Tappable>
  )
}

function ApprovalsTile(): ReactElement {
  const router = useRouter()
  const pending = usePendingCount()
  useScreenRefresh(cacheKeys.requests)
  return (
    <Tappable onPress={() => router.navigate('/requests')}>
      <Panel style={styles.wideTile}>
        <Emblem icon="people-outline" />
        <Typography kind="section" style={styles.grow}>
          Approvals
        </Typography>
        {pending !== undefined && (
          <Tag label={`${pending} pending`} tone={pending ? 'warning' : 'neutral'} />
        )}
      </Panel>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    columnGap: space.xs,
    rowGap: space.md,
  },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  half: { flexBasis: '40%' },
  wideTile: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  emblem: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  centred: { textAlign: 'center' },
  grow: { flexGrow: 1 },
})
