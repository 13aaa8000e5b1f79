import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { CALENDAR_LABEL, dayAt, latestDate, openingDate, type CalendarProps } from './calendarDays'
import { IconButton } from './IconButton'

export function CalendarAction(props: CalendarProps): ReactElement {
  const { title, onPick } = props
  return (
    <IconButton
      label={CALENDAR_LABEL}
      accessibilityHint={title}
      icon="calendar-outline"
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'date',
          value: openingDate(props),
          maximumDate: latestDate(props),
          onValueChange: (_, picked) => onPick(dayAt(picked)),
        })
      }
    />
  )
}
