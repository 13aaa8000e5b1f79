import { useRef, type CSSProperties, type ReactElement } from 'react'
import { View } from 'react-native'
import { CALENDAR_LABEL, type CalendarProps } from './calendarDays'
import { IconButton } from './IconButton'

/** Opens the browser's own calendar, which hangs from a date input that is never seen. */
export function CalendarAction({ latest, chosen, onPick }: CalendarProps): ReactElement {
  const input = useRef<HTMLInputElement>(null)
  return (
    <View>
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={chosen ?? ''}
        max={latest}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={unseen}
      />
      <IconButton
        label={CALENDAR_LABEL}
        icon="calendar-outline"
        onPress={() => input.current?.showPicker()}
      />
    </View>
  )
}

const unseen: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  height: 1,
  padding: 0,
  border: 0,
  opacity: 0,
}
