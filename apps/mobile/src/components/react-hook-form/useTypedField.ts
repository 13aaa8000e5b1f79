import { useEffect, useState } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import type { EntryBoxProps } from '@/components/ui/EntryBox'

export interface Binding<Values extends FieldValues> {
  // A resolver may give the form any output type, which is no concern of a field.
  control: Control<Values, unknown, FieldValues>
  name: FieldPath<Values>
}

type Wiring = Pick<EntryBoxProps, 'ref' | 'value' | 'error' | 'onBlur'> & {
  onChangeText: (typed: string) => void
}

// An error moves what lies beneath it, so it waits for the tap that left the field to land.
const AFTER_THE_TAP_MS = 200

/** Binds a text field. Its error is held back while it is typed in, until `isWhole` says to judge. */
export function useTypedField<Values extends FieldValues>(
  { control, name }: Binding<Values>,
  isWhole?: (typed: string) => boolean,
): Wiring {
  const { field, fieldState, formState } = useController({ control, name })
  const { submitCount } = formState
  const [typing, setTyping] = useState<{ submitCount: number; left: boolean } | null>(null)
  useEffect(() => {
    if (!typing?.left) return
    const timer = setTimeout(() => setTyping(null), AFTER_THE_TAP_MS)
    return () => clearTimeout(timer)
  }, [typing])

  const value: string = field.value
  const halfTyped = typing?.submitCount === submitCount && !isWhole?.(value)
  return {
    ref: field.ref,
    value,
    error: halfTyped ? undefined : fieldState.error?.message,
    onChangeText: typed => {
      setTyping({ submitCount, left: false })
      field.onChange(typed)
    },
    onBlur: () => {
      setTyping(typing && { ...typing, left: true })
      field.onBlur()
    },
  }
}
