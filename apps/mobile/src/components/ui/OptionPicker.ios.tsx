import { useState, type ReactElement } from 'react'
import { ChooserBox } from './ChooserBox'
import { Sheet } from './Sheet'
import { chosenLabel, SystemPicker, type OptionPickerProps } from './SystemPicker'

/** An iPhone's picker is a wheel, too tall to stand in a form, so it opens in a sheet. */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const { label, hint, error } = props
  const [open, setOpen] = useState(false)
  return (
    <>
      <ChooserBox
        label={label}
        hint={hint}
        error={error}
        text={chosenLabel(props)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <SystemPicker {...props} />
        </Sheet>
      )}
    </>
  )
}
