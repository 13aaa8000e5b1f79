import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, type Tone } from '@/constants/theme'
import { Tag } from './Tag'
import { Typography } from './Typography'

interface Props {
  title: string
  kind?: 'section' | 'control'
  tag?: { label: string; tone: Tone }
}

/** The first line of a row: its name, and a tag that drops beneath when there is no room. */
export function TitleLine({ title, kind = 'section', tag }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Typography kind={kind} style={styles.title}>
        {title}
      </Typography>
      {tag && <Tag label={tag.label} tone={tag.tone} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
})
