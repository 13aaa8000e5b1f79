import { useState, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { Choice } from './ChoicePills'
import { Chip } from './FilterChip'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

interface Props<Value> {
  name: string
  options: readonly Choice<Value>[]
  /** Left out for a menu that only adds something. */
  value?: Value
  onChange: (value: Value) => void
}

/** A chip that opens a few choices, such as Days or Weeks. */
export function MenuChip<Value>({ name, options, value, onChange }: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false)
  const label = options.find(option => option.value === value)?.label
  return (
    <>
      <Chip
        label={label ?? name}
        aria-label={label ? `${name}: ${label}` : name}
        icon="chevron-down"
        active={false}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <ScrollView>
            {options.map(option => (
              <ListRow
                key={option.label}
                title={option.label}
                chosen={option.value === value}
                onPress={() => {
                  setOpen(false)
                  onChange(option.value)
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  )
}
