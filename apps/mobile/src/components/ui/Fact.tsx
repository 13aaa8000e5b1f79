import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { palette, space } from '@/constants/theme'
import { Typography } from './Typography'

interface Props {
  label: string
  /** An empty value leaves the row out. */
  value: string | null | undefined
  wrong?: boolean
}

/** A label and its value on one line; a long value drops beneath. */
export function Fact({ label, value, wrong }: Props): ReactElement | null {
  if (!value) return null
  return (
    <View style={styles.row}>
      <Typography kind="detail" muted>
        {label}
      </Typography>
      <Typography kind="detail" color={wrong ? palette.error : undefined} style={styles.value}>
        {value}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { maxWidth: '100%' },
})
