import fc from 'fast-check'
import { afterEach, describe, expect, it, vi } from 'vitest'
import {
  addToDay,
  ageInWords,
  dayOf,
  deadlineInWords,
  deadlineOf,
  echoBirthDay,
  echoEventDay,
  epidemiologicalWeek,
  isDay,
  momentInWords,
  readTypedDate,
  typedDateOf,
  weekStartOf,
} from '../src'
import { SEEDED, TODAY } from './samples'

const read = (typed: string) => readTypedDate(typed, TODAY, 'event')

it('knows every day of the calendar, and no other', () => {
  const real = new Set(Array.from({ length: 3 * 366 }, (_, days) => addToDay('1999-01-01', days)))
  const twoDigits = Array.from({ length: 100 }, (_, number) => String(number).padStart(2, '0'))
  const written = ['1999', '2000', '2001'].flatMap(year =>
    twoDigits.flatMap(month => twoDigits.map(date => `${year}-${month}-${date}`)),
  )
  expect(written.filter(day => isDay(day) !== real.has(day))).toEqual([])
  expect(isDay('2100-02-29')).toBe(false)
})

describe('a typed date', () => {
  it.each([
    '6/1/2027',
    '06-01-27',
    '06012027',
    '6 Jan 2027',
    '2027-01-06',
    '2027/1/6',
    '20270106',
    '060127',
    '6.1.2027',
    ' 6 1 27 ',
    '6th January, 2027',
    '06JAN2027',
    'Jan 6 2027',
    '6 Januarie 2027',
  ])('%s is 6 January 2027', typed => expect(read(typed)).toEqual({ day: TODAY }))

  it.each([
    ['1/13/2027', 'There is no month 13. Type the day first'],
    ['30/02/2026', 'There is no such day'],
    ['0/1/2026', 'There is no such day'],
    ['6/1/0000', 'Check the year'],
    ['6/1', 'Add the year, like 06/01/2027'],
    ['6/1/202', 'Type the day, month and year, like 06/01/2027'],
    ['6/1/2027?', 'Type the day, month and year, like 06/01/2027'],
    ['6 ju 2026', 'Type the day, month and year, like 06/01/2027'],
  ])('%s is refused with its cause', (typed, error) =>
    expect(read(typed)).toEqual({ day: null, error }),
  )

  it('puts a two-digit birth year in the past, and leaves a slip in an event date to be seen', () => {
    expect(readTypedDate('7/1/27', TODAY, 'birth').day).toBe('1927-01-07')
    expect(read('7/1/27').day).toBe('2027-01-07')
  })

  it('reads any day back from each of its spellings', () => {
    const months = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 36_500 }), daysAgo => {
        const day = new Date(Date.parse(TODAY) - daysAgo * 86_400_000).toISOString().slice(0, 10)
        const [year, month, date] = day.split('-') as [string, string, string]
        for (const typed of [
          day,
          typedDateOf(day),
          `${date}${month}${year}`,
          `${year}${month}${date}`,
          `${+date}/${+month}/${year}`,
          `${date}-${month}-${year.slice(2)}`,
          `${+date} ${months[+month - 1]} ${year}`,
        ])
          expect(readTypedDate(typed, TODAY, 'birth').day, typed).toBe(day)
      }),
      SEEDED,
    )
  })

  it('gives a real day or a message for any text', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789/-. janü💉'), minLength: 1 })
    fc.assert(
      fc.property(
        typed.filter(text => text.trim() !== ''),
        text => {
          const { day, error } = read(text)
          expect(day ? isDay(day) : Boolean(error)).toBe(true)
        },
      ),
      SEEDED,
    )
  })
})

describe.each(['America/Los_Angeles', 'Africa/Johannesburg', 'Pacific/Kiritimati'])(
  'on a device in %s',
  zone => {
    afterEach(() => vi.unstubAllEnvs())

    it('a day stays the same day, and today is Johannesburg’s', () => {
      vi.stubEnv('TZ', zone)
      expect(new Date(0).getTimezoneOffset()).not.toBe(0)
      expect(typedDateOf(read('1/11/2017').day)).toBe('01/11/2017')
      expect(dayOf('2027-01-05T21:59:59Z')).toBe('2027-01-05')
      expect(dayOf('2027-01-05T22:00:00Z')).toBe('2027-01-06')
      expect(addToDay('2026-11-01', 1)).toBe('2026-11-02')
      expect(weekStartOf('2026-11-01')).toBe('2026-10-26')
      expect(epidemiologicalWeek('2026-11-02')).toEqual({ year: 2026, week: 45 })
      expect(momentInWords('2027-01-06T06:05:00Z', TODAY)).toBe('Today 08:05')
    })
  },
)

describe('dates in words', () => {
  it('echoes an event with its weekday and a birth with its age', () => {
    expect(echoEventDay('2027-01-02', TODAY)).toBe('Saturday 2 January · 4 days ago')
    expect(echoEventDay('2026-01-05', TODAY)).toBe('Monday 5 January 2026 · 366 days ago')
    expect(echoBirthDay('1990-03-14', TODAY)).toBe('14 March 1990 · 36 years')
    expect(['2026-08-01', '2027-01-05'].map(day => ageInWords(day, TODAY))).toEqual([
      '5 months',
      '1 day',
    ])
  })

  it('sets the deadline by category', () => {
    const categories = ['category1', 'category2', 'category3', 'category4'] as const
    expect(categories.map(category => deadlineOf(category, '2027-01-31'))).toEqual([
      '2027-02-01',
      '2027-02-07',
      '2027-02-07',
      '2027-02-28',
    ])
    expect(['2027-01-04', TODAY, '2027-01-11'].map(day => deadlineInWords(day, TODAY))).toEqual([
      'overdue by 2 days',
      'due today',
      'due in 5 days',
    ])
  })
})

it.each([
  ['2025-12-28', 2025, 52, '2025-12-22'],
  ['2025-12-29', 2026, 1, '2025-12-29'],
  ['2026-03-01', 2026, 9, '2026-02-23'],
  ['2026-03-02', 2026, 10, '2026-03-02'],
  ['2027-01-03', 2026, 53, '2026-12-28'],
  ['2027-01-04', 2027, 1, '2027-01-04'],
])('%s is in ISO year %i, week %i, which starts on Monday %s', (day, year, week, monday) => {
  expect(epidemiologicalWeek(day)).toEqual({ year, week })
  expect(weekStartOf(day)).toBe(monday)
})
