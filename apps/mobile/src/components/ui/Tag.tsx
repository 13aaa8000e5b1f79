import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, space, tones, type Tone } from '@/constants/theme'
import { Glyph, type GlyphName } from './Glyph'
import { Words } from './Words'

interface Props extends ViewProps {
  label: string
  tone: Tone
  glyph?: GlyphName
}

export function Tag({ label, tone, glyph, style, ...rest }: Props): ReactElement {
  const { ink, fill } = tones[tone]
  return (
    <View {...rest} style={[styles.tag, { backgroundColor: fill }, style]}>
      {glyph && <Glyph name={glyph} size={14} color={ink} />}
      <Words kind="tag" color={ink}>
        {label}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
})
