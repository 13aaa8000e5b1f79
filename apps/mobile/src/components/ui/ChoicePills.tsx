import { useId, type ReactElement, type Ref } from 'react'
import { FieldFrame, type FieldProps } from './FieldFrame'
import { Pill, PillRow } from './Pill'
import { radioKeys } from './radioKeys'
import { useFocusTarget, type Focusable } from './useFocusTarget'
import { Typography } from './Typography'

export interface Choice<Value> {
  value: Value
  label: string
}

export interface ChoicePillsProps<Value> extends FieldProps {
  options: readonly Choice<Value>[]
  value: Value | null
  onChange: (value: Value) => void
  /** For pills that explain themselves. A screen reader still hears the label. */
  labelHidden?: boolean
  /** For pills on the page's grey, not on a card. */
  raised?: boolean
  ref?: Ref<Focusable>
}

/** A few choices, as a radio group. */
export function ChoicePills<Value>(props: ChoicePillsProps<Value>): ReactElement {
  const { label, hint, error, options, value, onChange, labelHidden, raised, ref } = props
  const noteId = useId()
  const target = useFocusTarget(ref)
  const entry = options.find(option => option.value === value) ?? options[0]
  return (
    <FieldFrame hint={hint} error={error} noteId={noteId}>
      {!labelHidden && (
        <Typography kind="label" muted>
          {props.optional && value === null ? `${label} (optional)` : label}
        </Typography>
      )}
      <PillRow
        role="radiogroup"
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        {...radioKeys}
      >
        {options.map(option => (
          <Pill
            key={option.label}
            ref={option === entry ? target : undefined}
            role="radio"
            aria-checked={option.value === value}
            accessibilityHint={label}
            label={option.label}
            chosen={option.value === value}
            raised={raised}
            onPress={() => onChange(option.value)}
          />
        ))}
      </PillRow>
    </FieldFrame>
  )
}
