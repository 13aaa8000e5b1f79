import { useId, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { ChooserFace } from './ChooserBox'
import { fieldBox, FieldFrame } from './FieldFrame'
import { chosenLabel, SystemPicker, type OptionPickerProps } from './SystemPicker'

/** A longer enumeration. The system's own picker lies over a field that looks like the others. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const noteId = useId()
  const [focused, setFocused] = useState(false)
  return (
    <FieldFrame hint={props.hint} error={props.error} noteId={noteId}>
      <View style={fieldBox(props.error, focused)}>
        <ChooserFace label={props.label} text={chosenLabel(props)} />
        <SystemPicker
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.picker]}
        />
      </View>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  // TalkBack passes over a view that is wholly transparent.
  picker: {
    width: '100%',
    height: '100%',
    fontSize: 16,
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
})
