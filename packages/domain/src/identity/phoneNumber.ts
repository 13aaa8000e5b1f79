import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { TEXT_LIMITS } from '../limits'
import { textField } from '../inputs'

const BETWEEN_NUMBERS = /[/,;]|\bor\b/i

/** The first number in international form, read as South African unless it names a country. */
export function dialableNumber(typed: string): string | null {
  for (const reading of [typed, ...typed.split(BETWEEN_NUMBERS)]) {
    const phone = parsePhoneNumberFromString(reading, 'ZA')
    if (phone?.isPossible()) return phone.number
  }
  return null
}

/** Kept as written, since "082 555 0123 (sister)" tells a contact tracer more than the digits. */
export const phoneField = () =>
  textField(TEXT_LIMITS.phone).refine(
    value => !value || dialableNumber(value) !== null,
    'Check the phone number. Type it like 082 555 0123, or with + and the country code',
  )
