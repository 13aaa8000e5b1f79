import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Words } from './Words'

interface Props extends PropsWithChildren {
  glyph: GlyphName
  title: string
  advice?: string
}

/** Stands where there is nothing to show, and says what to do next. */
export function Vacancy({ glyph, title, advice, children }: Props): ReactElement {
  return (
    <View style={styles.vacancy}>
      <View style={styles.disc}>
        <Glyph name={glyph} size={30} color={palette.accent} />
      </View>
      <Words kind="section" style={styles.centred}>
        {title}
      </Words>
      {advice !== undefined && (
        <Words kind="detail" muted style={styles.centred}>
          {advice}
        </Words>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  vacancy: { alignItems: 'center', gap: space.md, padding: space.xl },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: palette.accentTint },
  centred: { textAlign: 'center' },
})
