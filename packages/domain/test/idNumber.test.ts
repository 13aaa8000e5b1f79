import fc from 'fast-check'
import { stdnum } from 'stdnum'
import { describe, expect, it } from 'vitest'
import { idAgreesWithBirth, maskId, readSaId } from '../src'
import { SEEDED, TODAY } from './samples'

describe('a South African ID number', () => {
  it.each([
    ['900314 0123 08 9', '1990-03-14', 'female'],
    ['900314-0123-089', '1990-03-14', 'female'],
    ['2006155123081', '2020-06-15', 'male'],
    ['0002290123088', '2000-02-29', 'female'],
    ['8507205123280', '1985-07-20', 'male'],
  ])('%s gives %s, %s', (typed, dateOfBirth, sex) => {
    expect(readSaId(typed, TODAY)).toEqual({ dateOfBirth, sex })
  })

  it.each([
    '9003140123088',
    '9002300123087',
    '0102290123086',
    '900314012308',
    '90031401230890',
    'A003140123089',
  ])('%s is invalid', typed => expect(readSaId(typed, TODAY)).toBeNull())

  it('agrees with a date of birth in either century', () => {
    expect(idAgreesWithBirth('2006155123081', '1920-06-15')).toBe(true)
    expect(idAgreesWithBirth('2006155123081', '2020-06-16')).toBe(false)
  })

  it('shows only its last four characters when masked', () => {
    expect(maskId('9003140123089')).toBe('•••••••••3089')
  })

  it('is judged as stdnum judges it, for every check digit', () => {
    const padded = (max: number, width: number) =>
      fc.integer({ min: 0, max }).map(number => String(number).padStart(width, '0'))
    const firstTwelve = fc
      .tuple(
        padded(99, 2),
        padded(13, 2),
        padded(32, 2),
        padded(9999, 4),
        padded(1, 1),
        padded(9, 1),
      )
      .map(parts => parts.join(''))
    let valid = 0
    fc.assert(
      fc.property(firstTwelve, start => {
        for (let check = 0; check <= 9; check++) {
          const ours = readSaId(start + check, TODAY) !== null
          expect(ours, start + check).toBe(stdnum.ZA!.idnr!.validate(start + check).isValid)
          valid += Number(ours)
        }
      }),
      SEEDED,
    )
    expect(valid).toBeGreaterThan(200)
  })
})
