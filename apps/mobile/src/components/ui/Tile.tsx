import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { palette, radius, size, space } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Panel } from './Panel'
import { Tappable } from './Tappable'
import { Typography } from './Typography'

const ROOM_FOR_FOUR = 360

/** A card of tiles: four in a row, or two where the screen is narrow or the text large. */
export function TilePanel({ children }: PropsWithChildren): ReactElement {
  return <Panel style={styles.panel}>{children}</Panel>
}

export function TileIcon({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.icon}>
      <Icon name={icon} size={24} color={palette.accent} />
    </View>
  )
}

export interface TileProps {
  label: string
  icon: IconName
  onPress: () => void
}

export function Tile({ label, icon, onPress }: TileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions()
  const cramped = width / fontScale < ROOM_FOR_FOUR
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.tile, cramped && styles.half]}>
      <TileIcon icon={icon} />
      <Typography kind="label" style={styles.label}>
        {label}
      </Typography>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.sm,
    columnGap: space.xs,
    rowGap: space.md,
  },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  half: { flexBasis: '40%' },
  icon: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  label: { textAlign: 'center' },
})
