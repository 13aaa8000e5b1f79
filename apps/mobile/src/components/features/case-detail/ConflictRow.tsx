import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { radioKeys } from '@/components/ui/radioKeys'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { FIELD_LABELS, valueInWords } from '@/constants/caseFields'
import { palette, radius, space } from '@/constants/theme'
import { useReference } from '@/hooks/useReference'
import type { Difference } from '@/utils/conflicts'

interface Props {
  field: Difference
  keepsEdit: boolean
  onChoose: (keepsEdit: boolean) => void
}

export function ConflictRow({ field, keepsEdit, onChoose }: Props): ReactElement {
  const reference = useReference()
  const label = FIELD_LABELS[field.name]
  const sides = [
    { whose: 'On the server', value: field.server, isEdit: false },
    { whose: 'Your edit', value: field.edited, isEdit: true },
  ]
  return (
    <View style={styles.field}>
      <Typography kind="label">{label}</Typography>
      <View role="radiogroup" aria-label={label} {...radioKeys} style={styles.sides}>
        {sides.map(({ whose, value, isEdit }) => {
          const chosen = isEdit === keepsEdit
          return (
            <Tappable
              key={whose}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChoose(isEdit)}
              style={[styles.side, chosen && styles.chosen]}
            >
              <View style={styles.whose}>
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={16}
                  color={chosen ? palette.accent : palette.secondary}
                />
                <Typography kind="meta" muted style={styles.shrink}>
                  {whose}
                </Typography>
              </View>
              <Typography kind="detail">
                {valueInWords(field.name, value, reference) || 'Empty'}
              </Typography>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  sides: { flexDirection: 'row', gap: space.sm },
  side: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1.5,
    borderColor: palette.line,
    borderRadius: radius.control,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  whose: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
})
