import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { palette, space } from '@/constants/theme'
import { ActionButton } from './ActionButton'
import { CALENDAR_LABEL, dayAt, latestDate, openingDate, type CalendarProps } from './calendarDays'
import { IconButton } from './IconButton'
import { Sheet } from './Sheet'

/** An iPhone's calendar also reports a change of month or year, so a pick is confirmed. */
export function CalendarAction(props: CalendarProps): ReactElement {
  const { title, onPick } = props
  const [showing, setShowing] = useState<Date | null>(null)
  return (
    <>
      <IconButton
        label={CALENDAR_LABEL}
        accessibilityHint={title}
        icon="calendar-outline"
        onPress={() => {
          Keyboard.dismiss()
          setShowing(openingDate(props))
        }}
      />
      {showing && (
        <Sheet title={title} onClose={() => setShowing(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={palette.accent}
            value={showing}
            maximumDate={latestDate(props)}
            onValueChange={(_, picked) => setShowing(picked)}
            style={styles.calendar}
          />
          <View style={styles.foot}>
            <ActionButton
              label="Done"
              onPress={() => {
                onPick(dayAt(showing))
                setShowing(null)
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  foot: { padding: space.lg },
})
