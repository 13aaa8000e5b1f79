import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'

export interface Binding<Values extends FieldValues> {
  // A resolver may give the form any output type, which is no concern of a field.
  control: Control<Values, unknown, FieldValues>
  name: FieldPath<Values>
  /** For a form in which one answer changes others: it sets the values in the field's place. */
  onAnswer?: (value: unknown) => void
  /** For a form that shows errors before it is submitted. */
  error?: string
}

export function useBoundField<Values extends FieldValues>(binding: Binding<Values>) {
  const { control, name, onAnswer, error } = binding
  const { field, fieldState, formState } = useController({ control, name })
  return {
    ...field,
    onChange: onAnswer ?? field.onChange,
    error: error ?? fieldState.error?.message,
    submitCount: formState.submitCount,
  }
}
