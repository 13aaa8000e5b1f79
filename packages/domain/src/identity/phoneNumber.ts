import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { cleanText, textField } from '../inputs'
import { TEXT_LIMITS } from '../limits'

export const PHONE_ADVICE =
  'Check the phone number. Type it like 082 555 0123, or with + and the country code'

const BETWEEN_NUMBERS = /[/,;]|\bor\b/i
const NATIONAL_DIGITS = 9
// Fewer digits than this beside a number are a room, an extension or another last digit.
const MEANT_AS_A_NUMBER = /(\d[\s-]*){6}/

// The library also counts South Africa's short service numbers as possible.
function wholeNumber(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'ZA')
  if (!phone?.isPossible()) return null
  const { countryCallingCode, nationalNumber, number } = phone
  const isNational = nationalNumber.length === NATIONAL_DIGITS && !nationalNumber.startsWith('0')
  return countryCallingCode !== '27' || isNational ? number : null
}

/** One number, or the first of two that have only a space between them. */
function firstNumber(text: string): string | null {
  const ofTwo = ({ index }: RegExpExecArray): string | null =>
    wholeNumber(text.slice(index)) && wholeNumber(text.slice(0, index))
  return wholeNumber(text) ?? [...text.matchAll(/\s[(+0]/g)].map(ofTwo).find(Boolean) ?? null
}

/** The first number in international form, read as South African unless it names a country. */
export function dialableNumber(typed: string): string | null {
  const text = cleanText(typed)
  return wholeNumber(text) ?? text.split(BETWEEN_NUMBERS).map(firstNumber).find(Boolean) ?? null
}

/** True when the text holds a number that can be dialled, and none that is cut short. */
export function isWholePhone(text: string): boolean {
  const numbers = text.split(BETWEEN_NUMBERS).filter(part => MEANT_AS_A_NUMBER.test(part))
  return wholeNumber(text) !== null || (numbers.length > 0 && numbers.every(firstNumber))
}

/** A spreadsheet takes 0120000002 for a number, and drops its zero. */
export const withLeadingZero = (text: string): string => text.replace(/^[1-9]\d{8}$/, '0$&')

/** Kept as written, since "082 555 0123 (sister)" tells a contact tracer more than the digits. */
export const phoneField = () =>
  textField(TEXT_LIMITS.phone).refine(text => !text || isWholePhone(text), PHONE_ADVICE)

const couldBePhone = (text: string): boolean =>
  [text, ...text.split(BETWEEN_NUMBERS)].some(part =>
    parsePhoneNumberFromString(part, 'ZA')?.isPossible(),
  )

/**
 * For a case. The editor asks for a whole number as it is typed, but a missing digit must never
 * hold up a case that is already queued, or a death reported on one that was notified with it.
 */
export const loosePhoneField = () =>
  textField(TEXT_LIMITS.phone).refine(
    text => !text || couldBePhone(text) || isWholePhone(text),
    PHONE_ADVICE,
  )
