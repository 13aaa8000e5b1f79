import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { palette, radius, size, space } from '@/constants/theme'
import { Icon, type IconName } from './Icon'
import { Panel } from './Panel'
import { Tappable } from './Tappable'
import { Typography } from './Typography'

const ROOM_FOR_ONE_ROW = 360

function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < ROOM_FOR_ONE_ROW
}

/** A card of tiles: one row, or two to a row where the screen is narrow or the text large. */
export function TilePanel({ children }: PropsWithChildren): ReactElement {
  const cramped = useIsCramped()
  return <Panel style={[styles.panel, cramped && styles.wrapping]}>{children}</Panel>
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
  const cramped = useIsCramped()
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
    paddingHorizontal: space.sm,
    columnGap: space.xs,
    rowGap: space.md,
  },
  wrapping: { flexWrap: 'wrap' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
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
