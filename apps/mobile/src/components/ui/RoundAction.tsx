import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { palette, radius } from '@/constants/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Tappable, type TappableProps } from './Tappable'

interface Props extends TappableProps {
  label: string
  glyph: GlyphName
  busy?: boolean
}

/** A button that is only an icon. */
export function RoundAction({ label, glyph, busy, style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} aria-busy={busy} {...rest} style={[styles.round, style]}>
      {busy ? (
        <ActivityIndicator color={palette.text} aria-hidden />
      ) : (
        <Glyph name={glyph} color={palette.text} />
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', borderRadius: radius.round, backgroundColor: palette.page },
})
