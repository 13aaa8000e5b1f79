import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { TEXT_LIMITS } from '../limits'
import { textField } from '../model/fields'

/** The number in international form, read as South African unless it names a country. */
export function dialableNumber(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed, 'ZA')
  return phone?.isPossible() ? phone.number : null
}

/** Kept as written, since "082 555 0123 (sister)" tells a contact tracer more than the digits. */
export const phoneField = () =>
  textField(TEXT_LIMITS.phone).refine(
    value => !value || dialableNumber(value) !== null,
    'Check the phone number. Type it like 082 555 0123, or with + and the country code',
  )
