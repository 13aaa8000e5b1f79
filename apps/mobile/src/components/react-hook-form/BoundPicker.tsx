import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { OptionPicker } from '@/components/ui/OptionPicker'
import type { OptionPickerProps } from '@/components/ui/SystemPicker'
import type { Binding } from './useTypedField'

type Props<Values extends FieldValues> = Binding<Values> &
  Pick<OptionPickerProps<unknown>, 'label' | 'hint' | 'options'>

export function BoundPicker<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, ...picker } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <OptionPicker
      {...picker}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
