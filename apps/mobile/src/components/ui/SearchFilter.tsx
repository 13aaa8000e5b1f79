import { useState, type ReactElement } from 'react'
import { ChoiceChip } from './FilterChip'
import { SearchSheet, type KeyedList } from './SearchSheet'

interface Props<Item> extends KeyedList<Item> {
  /** The choice in words; undefined lets everything through. */
  chosen: string | undefined
  onChange: (key: string | undefined) => void
}

/** A filter whose value is picked from a long list. */
export function SearchFilter<Item>({
  chosen,
  onChange,
  keyOf,
  ...sheet
}: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <ChoiceChip
        name={sheet.title}
        chosen={chosen}
        onPress={() => setOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {open && (
        <SearchSheet
          {...sheet}
          onPick={item => onChange(keyOf(item))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
