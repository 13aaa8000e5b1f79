import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { ChoicePills, type ChoicePillsProps } from '@/components/ui/ChoicePills'
import type { Binding } from './useTypedField'

type Props<Values extends FieldValues> = Binding<Values> &
  Pick<ChoicePillsProps<unknown>, 'label' | 'hint' | 'options' | 'labelHidden'>

export function BoundPills<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, ...pills } = props
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  return (
    <ChoicePills
      {...pills}
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  )
}
