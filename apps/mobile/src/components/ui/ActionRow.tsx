import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'

interface Props extends PropsWithChildren {
  /** For links, whose targets are taller than they look. */
  tight?: boolean
}

/** Buttons side by side, wrapping when they do not fit. */
export function ActionRow({ tight, children }: Props): ReactElement {
  return <View style={[styles.row, tight && styles.tight]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tight: { marginVertical: -space.sm },
})
