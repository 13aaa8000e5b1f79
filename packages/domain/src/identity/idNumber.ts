import { dayInLatestCentury, type Day } from '../dates/calendar'
import { cleanText } from '../inputs'

export const INVALID_ID = 'Invalid ID number'

export interface SaIdFacts {
  dateOfBirth: Day
  sex: 'female' | 'male'
}

/** Drops the spaces and hyphens that people group an ID or passport number with. */
export const compactId = (typed: string): string =>
  cleanText(typed)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase()

function passesLuhn(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const value = Number(digit) * (place % 2 ? 2 : 1)
    return total + (value > 9 ? value - 9 : value)
  }, 0)
  return sum % 10 === 0
}

/** What a South African ID number says, or null when it is not a valid one. */
export function readSaId(typed: string, today: Day): SaIdFacts | null {
  const digits = compactId(typed)
  if (!/^\d{13}$/.test(digits) || !passesLuhn(digits)) return null
  const part = (from: number, to: number): number => Number(digits.slice(from, to))
  const dateOfBirth = dayInLatestCentury(part(0, 2), part(2, 4), part(4, 6), today)
  return dateOfBirth ? { dateOfBirth, sex: part(6, 10) < 5000 ? 'female' : 'male' } : null
}

/** An ID holds no century, so only YYMMDD is compared. */
export const idAgreesWithBirth = (idNumber: string, dateOfBirth: Day): boolean =>
  compactId(idNumber).startsWith(dateOfBirth.slice(2).replaceAll('-', ''))

export const maskId = (idNumber: string): string =>
  idNumber.slice(-4).padStart(idNumber.length, '•')
