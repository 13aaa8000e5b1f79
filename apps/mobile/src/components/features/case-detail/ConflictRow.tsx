import { changesInWords, FIELDS, type Edit } from '@mcr/domain'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { radioKeys } from '@/components/ui/radioKeys'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, radius, space } from '@/constants/theme'
import { useReference } from '@/hooks/useReference'

interface Props {
  edit: Edit
  isChosen: boolean
  onChoose: (keepsEdit: boolean) => void
}

const SIDES = [
  { whose: 'On the server', side: 'from', isEdit: false },
  { whose: 'Your edit', side: 'to', isEdit: true },
] as const

/** One edit, with every field that moves with it. */
export function ConflictRow({ edit, isChosen, onChoose }: Props): ReactElement | null {
  const changes = changesInWords(edit.changes, useReference())
  const [first] = changes
  // Such as a household's id, which means nothing to a reader.
  if (!first) return null
  const groupLabel = edit.key === 'patient.id' ? 'Patient' : FIELDS[edit.key].label
  const label = changes.length > 1 ? groupLabel : first.label
  return (
    <View style={styles.field}>
      <Typography kind="label">{label}</Typography>
      <View role="radiogroup" aria-label={label} {...radioKeys} style={styles.sides}>
        {SIDES.map(({ whose, side, isEdit }) => {
          const chosen = isEdit === isChosen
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
              {changes.map(change => (
                <Typography key={change.path} kind="detail">
                  {change.label !== label && `${change.label}: `}
                  {change[side] || 'Empty'}
                </Typography>
              ))}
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
