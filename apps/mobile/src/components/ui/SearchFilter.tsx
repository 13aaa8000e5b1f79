import { useState, type ReactElement } from 'react'
import { FilterChip } from './FilterChip'
import { SearchSheet, type SearchSheetProps } from './SearchSheet'

interface Props<Item> extends Omit<SearchSheetProps<Item>, 'onPick' | 'onClose'> {
  /** The choice in words; undefined lets everything through. */
  chosen: string | undefined
  onChange: (key: string | undefined) => void
}

/** A filter whose value is picked from a long list. */
export function SearchFilter<Item>({ chosen, onChange, ...sheet }: Props<Item>): ReactElement {
  const [open, setOpen] = useState(false)
  const { title } = sheet
  return (
    <>
      <FilterChip
        label={chosen ?? title}
        aria-label={`${title}: ${chosen ?? 'any'}`}
        active={chosen !== undefined}
        clear={{ label: `Clear ${title.toLowerCase()}`, onPress: () => onChange(undefined) }}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          {...sheet}
          onPick={item => onChange(sheet.keyOf(item))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
