import { useState, type ReactElement, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { ChooserBox } from '@/components/ui/ChooserBox'
import { SearchSheet, type KeyedList } from '@/components/ui/SearchSheet'
import { useBoundField, type Binding } from './useBoundField'

interface Props<Values extends FieldValues, Item> extends Binding<Values>, KeyedList<Item> {
  label: string
  hint?: string
  optional?: boolean
  /** The choice in words, and what sits beside it. It need not be on offer any more. */
  describe: (key: string) => { text: string | undefined; end?: ReactNode }
}

/** A field that holds the key of one item, picked from a long list with search. */
export function BoundChooser<Values extends FieldValues, Item>(
  props: Props<Values, Item>,
): ReactElement {
  const { label, hint, optional, describe, keyOf, faceOf, ...sheet } = props
  const { ref, value, onChange, error } = useBoundField(props)
  const [open, setOpen] = useState(false)
  return (
    <>
      <ChooserBox
        ref={ref}
        label={label}
        hint={hint}
        optional={optional}
        error={error}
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
