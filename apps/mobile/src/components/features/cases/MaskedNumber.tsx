import { maskId } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Fact } from '@/components/ui/Fact'
import { IconButton } from '@/components/ui/IconButton'
import { space } from '@/constants/theme'

/** Masked from whoever looks over a shoulder, until it is needed to check a card or trace someone. */
export function MaskedNumber({ label, value }: { label: string; value: string }): ReactElement {
  const [whole, setWhole] = useState(false)
  return (
    <View style={styles.row}>
      <View style={styles.fact}>
        <Fact label={label} value={whole ? value : maskId(value)} />
      </View>
      <View style={styles.eye}>
        <IconButton
          label={whole ? 'Mask the number' : 'Show the whole number'}
          icon={whole ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setWhole(!whole)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fact: { flex: 1 },
  // A 48-point target in a line of text.
  eye: { marginVertical: -14, marginRight: -space.md },
})
