import type { PropsWithChildren, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, size, space, tones } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Typography } from './Typography'

interface ChipProps extends TappableProps {
  label: string
  icon?: IconName
  active: boolean
  /** A second button, in place of the icon. */
  end?: ReactNode
}

export function Chip({ label, icon, active, end, ...rest }: ChipProps): ReactElement {
  const ink = active ? tones.good.ink : palette.text
  const wide = useIsWide()
  return (
    <View style={[styles.chip, !wide && styles.grow, active && styles.active]}>
      <Tappable {...rest} style={[styles.face, Boolean(end) && styles.beforeEnd]}>
        <Typography kind="label" color={ink} style={styles.label}>
          {label}
        </Typography>
        {!end && icon && <Icon name={icon} size={16} color={ink} />}
      </Tappable>
      {end}
    </View>
  )
}

interface ChoiceProps {
  name: string
  /** The choice in words; undefined lets everything through. */
  chosen: string | undefined
  onPress: () => void
  /** Left out where there must always be a choice. */
  onClear?: () => void
}

/** A filter of a list that opens something to choose from. */
export function ChoiceChip({ name, chosen, onPress, onClear }: ChoiceProps): ReactElement {
  const active = chosen !== undefined
  return (
    <Chip
      label={chosen ?? name}
      aria-label={`${name}: ${chosen ?? 'any'}`}
      icon="chevron-down"
      active={active}
      onPress={onPress}
      end={
        active &&
        onClear && (
          <Tappable aria-label={`Clear ${name.toLowerCase()}`} onPress={onClear} style={styles.end}>
            <Icon name="close" size={16} color={tones.good.ink} />
          </Tappable>
        )
      }
    />
  )
}

interface TickProps {
  label: string
  ticked: boolean
  onChange: (ticked: boolean) => void
}

/** A filter of a list that is on or off. */
export function TickChip({ label, ticked, onChange }: TickProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      aria-checked={ticked}
      label={label}
      icon={ticked ? 'checkbox' : 'square-outline'}
      active={ticked}
      onPress={() => onChange(!ticked)}
    />
  )
}

export function FilterChips({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.chipEdge,
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
  },
  grow: { flexGrow: 1 },
  active: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  face: {
    minHeight: size.denseTarget,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // The target is a little taller than the outline.
    marginVertical: -space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  beforeEnd: { paddingRight: 0 },
  end: {
    minHeight: size.denseTarget,
    minWidth: size.denseTarget,
    marginVertical: -space.xs,
    alignItems: 'center',
  },
  label: { flexShrink: 1 },
})
