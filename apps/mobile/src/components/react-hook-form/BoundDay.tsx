import {
  addToDay,
  echoBirthDay,
  echoEventDay,
  readTypedDate,
  typedDateOf,
  type DateKind,
} from '@mcr/domain'
import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Keyboard } from 'react-native'
import { useDayQuestion } from '@/components/features/session/useDayQuestion'
import { DayEntry } from '@/components/ui/DayEntry'
import { Pill, PillRow } from '@/components/ui/Pill'
import { useDeviceState, useToday } from '@/hooks/useDevice'
import { isWholeDate } from '@/utils/isWholeDate'
import type { OwnEntryProps } from './BoundEntry'
import type { Binding } from './useBoundField'
import { useTypedField } from './useTypedField'

interface Props<Values extends FieldValues> extends Binding<Values>, OwnEntryProps {
  kind?: DateKind
  /** Offers Today and Yesterday. A word, such as "Died", tells a screen's second pair from its first. */
  shortcuts?: true | string
}

/** A date held as typed, and echoed in words. Read it with the domain's `readTypedDate`. */
export function BoundDay<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, onAnswer, kind = 'event', shortcuts, hint, ...entry } = props
  const field = useTypedField(props, isWholeDate)
  const { withToday, dayQuestion } = useDayQuestion()
  const today = useToday()
  const clockSuspect = useDeviceState(state => state.clockSuspect)
  const { day } = readTypedDate(field.value, today, kind)
  const echo = day && (kind === 'birth' ? echoBirthDay : echoEventDay)(day, today)
  const pick = (picked: string): void => {
    Keyboard.dismiss()
    field.onChangeText(typedDateOf(picked))
  }
  return (
    <>
      <DayEntry
        {...entry}
        {...field}
        hint={[echo, hint].filter(Boolean).join(' · ')}
        chosen={day}
        latest={clockSuspect ? undefined : today}
        onPick={pick}
      />
      {shortcuts && (
        <PillRow>
          {Object.entries({ Today: 0, Yesterday: -1 }).map(([label, daysAhead]) => (
            <Pill
              key={label}
              label={label}
              aria-label={shortcuts === true ? label : `${shortcuts} ${label.toLowerCase()}`}
              chosen={day === addToDay(today, daysAhead)}
              onPress={() => withToday(confirmed => pick(addToDay(confirmed, daysAhead)))}
            />
          ))}
        </PillRow>
      )}
      {dayQuestion}
    </>
  )
}
