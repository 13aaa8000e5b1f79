import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { findRises, usualWeek } from '../src/signals'
import { SEEDED } from './samples'

const weeksOf = (cases: number | ((weeksAgo: number) => number), length = 54) =>
  Array.from({ length }, (_, index) => (typeof cases === 'number' ? cases : cases(index + 1)))

describe('the usual week', () => {
  it('is 0 to 1 where there has been no case, so that one case is never a rise', () => {
    expect(usualWeek(weeksOf(0))).toMatchObject({ low: 0, high: 1 })
    expect(usualWeek(weeksOf(0, 8))).toMatchObject({ low: 0, high: 1 })
  })

  it('has the Poisson limits for a steady condition, and wider ones for an erratic one', () => {
    expect(usualWeek(weeksOf(10))).toMatchObject({ low: 4, high: 17 })
    expect(usualWeek(weeksOf(week => [2, 19, 6, 13][week % 4]!)).high).toBeGreaterThan(25)
  })

  it('is not raised by the start of this outbreak, or by an earlier one', () => {
    const outbreaks = { 1: 60, 2: 30, 3: 12, 4: 5, 30: 40, 31: 90, 32: 25 }
    expect(usualWeek(weeksOf(week => outbreaks[week] ?? 0)).high).toBe(1)
  })

  it('follows the season', () => {
    const season = (peak: number) => (week: number) =>
      Math.round(20 + 15 * Math.cos((2 * Math.PI * (week - peak)) / 52))
    expect(usualWeek(weeksOf(season(0))).high).toBeGreaterThan(40)
    expect(usualWeek(weeksOf(season(26))).high).toBeLessThan(20)
  })

  it('is a range of whole numbers for any history', () => {
    const cases = fc.oneof(fc.nat(2), fc.nat(50), fc.nat(3000))
    fc.assert(
      fc.property(fc.array(cases, { minLength: 8, maxLength: 60, size: 'max' }), weeks => {
        const { low, high } = usualWeek(weeks)
        expect([low, high].every(Number.isInteger) && low >= 0 && low <= high).toBe(true)
      }),
      SEEDED,
    )
  })
})

describe('an outbreak', () => {
  const facility = (place: string, now: number, usual = 0, history = 54) => ({
    place,
    weeks: [now, ...weeksOf(usual, history)],
  })
  const area = (place: string, ...parts) => ({
    place,
    parts,
    weeks: parts[0].weeks.map((_, week) => parts.reduce((sum, part) => sum + part.weeks[week], 0)),
  })
  const risesAt = ([a, b, c]: number[], { usual = 0, history = 54, category1 = true } = {}) => {
    const at = (name: string, now?: number) => facility(name, now!, usual, history)
    const district = area(
      'district',
      area('north', at('a', a), at('b', b)),
      area('south', at('c', c)),
    )
    return findRises(district, category1).map(({ place, cases }) => `${place} ${cases}`)
  }

  it.each([
    [[1, 0, 0], []],
    [[12, 1, 1], ['a 12']],
    [[1, 1, 0], ['north 2']],
    [[6, 5, 1], ['north 11']],
    [[6, 0, 5], ['district 11']],
  ])('of %j makes one signal, at the smallest place that explains it', (cases, expected) =>
    expect(risesAt(cases)).toEqual(expected),
  )

  it('is found at a small facility though the district’s total hides it', () => {
    const district = area('district', facility('hospital', 100, 100), facility('clinic', 5))
    expect(findRises(district, false)).toMatchObject([{ place: 'clinic', cases: 5 }])
  })

  it('is not put down to a facility that has only a few of its cases', () => {
    const hospitals = ['a', 'b', 'c'].map(name => facility(name, 16, 10))
    const district = area('district', ...hospitals, facility('clinic', 2))
    expect(findRises(district, false)).toMatchObject([{ place: 'district', cases: 50 }])
  })

  it('shows only as a category 1 cluster at a facility, with under 8 weeks of history', () => {
    expect(risesAt([3, 2, 2], { history: 7 })).toEqual(['a 3'])
    expect(risesAt([30, 2, 2], { history: 7, category1: false })).toEqual([])
    expect(risesAt([3, 2, 2], { history: 8 })).toEqual(['district 7'])
  })
})
