import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Glyph, type GlyphName } from './Glyph'
import { Tappable, type TappableProps } from './Tappable'

interface Props extends TappableProps {
  label: string
  glyph: GlyphName
}

/** A button that is only an icon. */
export function GlyphAction({ label, glyph, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={styles.action}>
      <Glyph name={glyph} />
    </Tappable>
  )
}

const styles = StyleSheet.create({ action: { alignItems: 'center' } })
