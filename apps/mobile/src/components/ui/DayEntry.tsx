import type { ReactElement } from 'react'
import { CalendarAction } from './CalendarAction'
import type { CalendarProps } from './calendarDays'
import { EntryBox, type EntryBoxProps } from './EntryBox'

type Props = Omit<EntryBoxProps, 'end'> & Omit<CalendarProps, 'title'>

/** A date that is typed, or picked from the system's calendar. */
export function DayEntry({ chosen, latest, onPick, ...entry }: Props): ReactElement {
  return (
    <EntryBox
      // The smallest keypad that has a separator on every phone.
      inputMode="decimal"
      placeholder="DD/MM/YYYY"
      {...entry}
      end={<CalendarAction title={entry.label} chosen={chosen} latest={latest} onPick={onPick} />}
    />
  )
}
