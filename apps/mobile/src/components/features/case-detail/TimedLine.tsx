import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Typography } from '@/components/ui/Typography'
import { space } from '@/constants/theme'

interface Props extends Pick<ViewProps, 'role'> {
  mark: ReactNode
  title: string
  time: string
  details: string[]
}

/** Something that happened to a case, with its time opposite and its details beneath. */
export function TimedLine({ role, mark, title, time, details }: Props): ReactElement {
  return (
    <View role={role} style={styles.row}>
      {mark}
      <View style={styles.words}>
        <View style={styles.line}>
          <Typography kind="detail" style={styles.title}>
            {title}
          </Typography>
          <Typography kind="detail" muted>
            {time}
          </Typography>
        </View>
        {details.map((detail, place) => (
          <Typography key={place} kind="meta" muted>
            {detail}
          </Typography>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
})
