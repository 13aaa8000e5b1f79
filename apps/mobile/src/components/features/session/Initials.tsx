import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/ui/Typography'
import { radius, size, tones } from '@/constants/theme'

/** The first letters of the first and the last name, on a disc. */
export function Initials({ fullName }: { fullName: string }): ReactElement {
  const letters = fullName
    .trim()
    .split(/\s+/)
    .map(([first]) => first)
  return (
    <View aria-hidden style={styles.disc}>
      <Typography kind="section" color={tones.good.ink} allowFontScaling={false}>
        {[letters[0], letters.slice(1).pop()].join('').toUpperCase()}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.good.fill,
  },
})
