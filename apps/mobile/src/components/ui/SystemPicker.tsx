import { Picker, type PickerProps } from '@react-native-picker/picker'
import type { ReactElement } from 'react'
import type { Choice } from './ChoicePills'
import type { FieldProps } from './FieldFrame'

export interface OptionPickerProps<Value> extends FieldProps {
  /** Include the unanswered state, such as `{ value: null, label: 'Any' }`. */
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

type Props<Value> = OptionPickerProps<Value> & Pick<PickerProps, 'style' | 'onFocus' | 'onBlur'>

/** Speaks to the picker in positions, since a browser would turn any other value into text. */
export function SystemPicker<Value>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, style, onFocus, onBlur } = props
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(options.findIndex(option => option.value === value))}
      onValueChange={(_, position) => options[position] && onChange(options[position].value)}
      onFocus={onFocus}
      onBlur={onBlur}
      style={style}
    >
      {options.map((option, position) => (
        <Picker.Item key={option.label} label={option.label} value={String(position)} />
      ))}
    </Picker>
  )
}

export const chosenLabel = <Value,>({
  options,
  value,
}: OptionPickerProps<Value>): string | undefined =>
  options.find(option => option.value === value)?.label
