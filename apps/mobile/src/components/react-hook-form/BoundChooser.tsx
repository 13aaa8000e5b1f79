import { useState, type ReactElement, type ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { ChooserBox } from '@/components/ui/ChooserBox'
import { SearchSheet, type KeyedList } from '@/components/ui/SearchSheet'
import type { Binding } from './useTypedField'

interface Props<Values extends FieldValues, Item> extends Binding<Values>, KeyedList<Item> {
  label: string
  hint?: string
  /** The choice in words, and what sits beside it. It need not be on offer any more. */
  describe: (key: string) => { text: string | undefined; end?: ReactNode }
}

/** A field that holds the key of one item, picked from a long list with search. */
export function BoundChooser<Values extends FieldValues, Item>(
  props: Props<Values, Item>,
): ReactElement {
  const { control, name, label, hint, describe, keyOf, faceOf, ...sheet } = props
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  const [open, setOpen] = useState(false)
  return (
    <>
      <ChooserBox
        ref={ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        {...describe(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          {...sheet}
          faceOf={(item, typed) => ({
            ...faceOf(item, typed),
            chosen: keyOf(item) === value,
          })}
          onPick={item => onChange(keyOf(item))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
