import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { CALENDAR_LABEL, dayAt, latestDate, openingDate, type CalendarProps } from './calendarDays'
import { GlyphAction } from './GlyphAction'

export function CalendarAction(props: CalendarProps): ReactElement {
  const { title, onPick } = props
  return (
    <GlyphAction
      label={CALENDAR_LABEL}
      accessibilityHint={title}
      glyph="calendar-outline"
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
