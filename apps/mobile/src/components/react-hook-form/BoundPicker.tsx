import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { OptionPicker } from '@/components/ui/OptionPicker'
import type { OptionPickerProps } from '@/components/ui/SystemPicker'
import { useBoundField, type Binding } from './useBoundField'

type Props<Values extends FieldValues> = Binding<Values> &
  Pick<OptionPickerProps<unknown>, 'label' | 'hint' | 'options'>

export function BoundPicker<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { label, hint, options } = props
  const { value, onChange, error } = useBoundField(props)
  return <OptionPicker {...{ label, hint, options, value, onChange, error }} />
}
