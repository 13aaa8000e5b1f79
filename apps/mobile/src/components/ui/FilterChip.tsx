import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, space, tones } from '@/constants/theme'
import { Glyph, type GlyphName } from './Glyph'
import { GlyphAction } from './GlyphAction'
import { Tappable, type TappableProps } from './Tappable'
import { Words } from './Words'

interface Props extends TappableProps {
  label: string
  glyph?: GlyphName
  active: boolean
  /** While active, a cross at the end takes the place of the glyph. */
  clear?: { label: string; onPress: () => void }
}

/** One filter of a list. */
export function FilterChip(props: Props): ReactElement {
  const { label, glyph = 'chevron-down', active, clear, ...rest } = props
  const ink = active ? tones.good.ink : palette.text
  const clearable = active && clear
  return (
    <View style={[styles.chip, active && styles.active]}>
      <Tappable {...rest} style={[styles.face, clearable && styles.beforeCross]}>
        <Words kind="label" color={ink} style={styles.label}>
          {label}
        </Words>
        {!clearable && <Glyph name={glyph} size={16} color={ink} />}
      </Tappable>
      {clearable && <GlyphAction glyph="close" {...clear} />}
    </View>
  )
}

export function FilterChips({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  active: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  beforeCross: { paddingRight: 0 },
  label: { flexShrink: 1 },
})
