import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'

/** Buttons side by side, wrapping when they do not fit. */
export function ActionRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
})
