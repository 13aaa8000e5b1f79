import type { Patient } from '../cases/content'
import type { KnownPatient } from '../cases/patient'
import { dayOf, daysBetween, yearsBetween, type Day } from '../dates/calendar'
import { countOf } from '../dates/dateWords'
import { MAX_AGE_DAYS } from '../limits'
import { readSaId, type SaIdFacts } from './idNumber'

export type EstimatedAge = Pick<Patient, 'estimatedAgeYears' | 'estimatedAgeDays'>

const DAYS_IN = { days: 1, weeks: 7, months: 365 / 12, years: 365 }
export type AgeUnit = keyof typeof DAYS_IN

const TYPED_AGE = /^(\d{1,5})\s*(d|days?|w|wks?|weeks?|m|mos?|mths?|months?|y|yrs?|years?)?$/

export const factsFromId = ({ idType, idNumber }: Partial<Patient>, day: Day): SaIdFacts | null =>
  idType === 'nationalId' && idNumber ? readSaId(idNumber, day) : null

const wholeYears = (days: number): number => Math.floor(days / DAYS_IN.years)

export const estimatedYears = (age: Partial<EstimatedAge>): number | null =>
  age.estimatedAgeDays == null ? (age.estimatedAgeYears ?? null) : wholeYears(age.estimatedAgeDays)

/** Whole years, by the date of birth, else the ID number's, else the estimate. */
export function ageOn(day: Day, patient: Partial<Patient>): number | null {
  const born = patient.dateOfBirth ?? factsFromId(patient, day)?.dateOfBirth
  return born ? yearsBetween(born, day) : estimatedYears(patient)
}

const inYears = (years: number): EstimatedAge => ({
  estimatedAgeYears: years,
  estimatedAgeDays: null,
})

const inDays = (days: number): EstimatedAge =>
  days > MAX_AGE_DAYS
    ? inYears(wholeYears(days))
    : { estimatedAgeYears: null, estimatedAgeDays: days }

/** Splits "9 months" or "9m". A number alone is years. */
export function splitTypedAge(typed: string): { count: number; unit: AgeUnit } | null {
  const [, count, word = 'y'] = TYPED_AGE.exec(typed.trim().toLowerCase()) ?? []
  const unit = (Object.keys(DAYS_IN) as AgeUnit[]).find(name => name[0] === word[0])
  return count && unit ? { count: Number(count), unit } : null
}

export function readTypedAge(typed: string): EstimatedAge | null {
  const age = splitTypedAge(typed)
  if (!age) return null
  const { count, unit } = age
  return unit === 'years' ? inYears(count) : inDays(Math.round(count * DAYS_IN[unit]))
}

/** In months where that reads back as the same number of days. */
export function daysInWords(days: number): string {
  const months = countOf(Math.round(days / DAYS_IN.months), 'month')
  return days && readTypedAge(months)?.estimatedAgeDays === days ? months : countOf(days, 'day')
}

/** An estimate as its box shows it. */
export const typedAgeOf = (age: Partial<EstimatedAge>): string =>
  age.estimatedAgeDays == null
    ? String(age.estimatedAgeYears ?? '')
    : daysInWords(age.estimatedAgeDays)

/** A known patient, with an estimated age moved on by the time that has passed since it was made. */
export function agedTo(day: Day, known: KnownPatient): KnownPatient {
  const { estimatedAgeYears: years, estimatedAgeDays: days } = known
  if (years == null && days == null) return known
  const madeOn = known.estimatedOn ?? dayOf(known.updatedAt)
  if (madeOn >= day) return known
  const age =
    days == null
      ? inYears((years ?? 0) + yearsBetween(madeOn, day))
      : inDays(days + daysBetween(madeOn, day))
  return { ...known, ...age }
}
