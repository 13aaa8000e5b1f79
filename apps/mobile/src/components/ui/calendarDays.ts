import dayjs from 'dayjs'

/** Days are written `YYYY-MM-DD`. */
export interface CalendarProps {
  title: string
  chosen: string | null
  latest?: string
  onPick: (day: string) => void
}

export const CALENDAR_LABEL = 'Open the calendar'

// The system's calendars work in the phone's own time zone. Noon is clear of every clock change.
export const openingDate = ({ chosen, latest }: CalendarProps): Date =>
  dayjs([chosen, latest].filter(Boolean).sort()[0]).hour(12).toDate()
export const latestDate = ({ latest }: CalendarProps): Date | undefined =>
  latest ? dayjs(latest).endOf('day').toDate() : undefined
export const dayAt = (moment: Date): string => dayjs(moment).format('YYYY-MM-DD')
