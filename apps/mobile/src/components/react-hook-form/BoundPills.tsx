import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { ChoicePills, type ChoicePillsProps } from '@/components/ui/ChoicePills'
import { useBoundField, type Binding } from './useBoundField'

interface Props<Values extends FieldValues>
  extends
    Binding<Values>,
    Pick<ChoicePillsProps<unknown>, 'label' | 'hint' | 'optional' | 'options' | 'labelHidden'> {
  /** A tap on the chosen pill takes the answer away. */
  clearable?: boolean
}

export function BoundPills<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { ref, value, onChange, error } = useBoundField(props)
  return (
    <ChoicePills
      {...props}
      ref={ref}
      value={value}
      onChange={chosen => onChange(props.clearable && chosen === value ? null : chosen)}
      error={error}
    />
  )
}
