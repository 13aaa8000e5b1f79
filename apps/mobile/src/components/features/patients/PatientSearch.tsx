import { TEXT_LIMITS } from '@mcr/domain'
import { use, useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { HiddenContext } from '@/components/ui/Overlay'
import { SearchBox } from '@/components/ui/SearchBox'
import { onceInSight, type Focusable } from '@/components/ui/useFocusTarget'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { PatientResults } from './PatientResults'
import type { PatientChoices } from './PatientRows'

/** One box for a name, a number or a date of birth, over recent patients. Goes in a `PageScroll`. */
export function PatientSearch({ onPick, onShowCases }: PatientChoices): ReactElement {
  const [typed, setTyped] = useState('')
  const hidden = use(HiddenContext)
  const box = useRef<Focusable>(null)
  useEffect(() => {
    if (!hidden) onceInSight(() => box.current?.focus())
  }, [hidden])
  return (
    <View style={styles.stack}>
      <SearchBox
        ref={box}
        autoFocus={!hidden}
        placeholder="Name, ID, folder or birth date"
        value={typed}
        onChangeText={setTyped}
      />
      {typed.length > TEXT_LIMITS.search && (
        <Typography kind="label" role="alert" color={palette.error}>
          Use at most {TEXT_LIMITS.search} characters
        </Typography>
      )}
      <ActionButton
        look="raised"
        icon="person-add-outline"
        label="New patient"
        onPress={() => onPick({ typed: {} })}
      />
      <PatientResults typed={typed} onPick={onPick} onShowCases={onShowCases} />
    </View>
  )
}

const styles = StyleSheet.create({ stack: { gap: space.md } })
