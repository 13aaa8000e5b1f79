import { useEffect, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { EntryBoxProps } from '@/components/ui/EntryBox'
import { useBoundField, type Binding } from './useBoundField'

type Wiring = Pick<EntryBoxProps, 'ref' | 'value' | 'error' | 'onBlur'> & {
  onChangeText: (typed: string) => void
}

// An error moves what lies beneath it, so it waits for the tap that left the field to land.
const AFTER_THE_TAP_MS = 200

/** Binds a text field. Its error is held back while it is typed in, until `isWhole` says to judge. */
export function useTypedField<Values extends FieldValues>(
  binding: Binding<Values>,
  isWhole?: (typed: string) => boolean,
): Wiring {
  const { submitCount, ...field } = useBoundField(binding)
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
    error: halfTyped ? undefined : field.error,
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
