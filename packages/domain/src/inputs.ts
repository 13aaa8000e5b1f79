import { z } from 'zod'
import { isDay } from './dates/calendar'
import { TEXT_LIMITS } from './limits'

/** Messages keyed by a field's path, such as `patient.idNumber`. */
export type FieldErrors = Record<string, string>

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u

// Zero-width spaces and direction marks, but not the joiner inside an emoji.
const INVISIBLE = /(?!\u200d[\u2600-\u27bf\u{1f300}-\u{1faff}])[\p{Cf}\u3164]/gu

/** Drops the spaces around text, and the invisible characters that pasting brings along. */
export const cleanText = (text: string): string => text.replace(INVISIBLE, '').trim()

/** A missing value and one of the wrong type need different advice. */
const missingOr = (whenMissing: string, otherwise: string) => ({
  error: ({ input }: { input?: unknown }): string => (input == null ? whenMissing : otherwise),
})

export const uuidField = (whenMissing = 'Must be a UUID') =>
  z.guid(missingOr(whenMissing, 'Must be a UUID')).toLowerCase()

export const instantField = () =>
  z.iso
    .datetime({ offset: true, error: 'Must be a time such as 2027-01-06T06:05:00Z' })
    .refine(value => value >= '1900' && value < '3000', 'The year must be from 1900 to 2999')

const NOT_A_DAY = 'Must be a real date from 1900 on, written YYYY-MM-DD'

export const dayField = (whenMissing = 'Enter a date') =>
  z.string(missingOr(whenMissing, NOT_A_DAY)).refine(isDay, NOT_A_DAY).meta({ format: 'date' })

export const textField = (limit: number, whenMissing = 'Must be text') =>
  z
    .string(missingOr(whenMissing, 'Must be text'))
    .overwrite(cleanText)
    .max(limit, { error: `Use at most ${limit} characters`, abort: true })
    .refine(value => !UNSTORABLE.test(value), 'Remove the unreadable character')

export const requiredTextField = (limit: number, whenMissing: string) =>
  textField(limit, whenMissing).min(1, whenMissing)

// zod's Unicode pattern lets any dots through.
const DOTTED_WELL = /^[^.]+(\.[^.]+)*@[^.,;]+(\.[^.,;]+)+$/

export const emailField = () =>
  textField(TEXT_LIMITS.email).refine(
    value => !value || (z.regexes.unicodeEmail.test(value) && DOTTED_WELL.test(value)),
    'Check the e-mail address',
  )

export const choiceField = <const Values extends readonly [string, ...string[]]>(
  values: Values,
  whenMissing = `Must be one of: ${values.join(', ')}`,
) => z.enum(values, missingOr(whenMissing, `Must be one of: ${values.join(', ')}`))

/** Left out, null and blank all read as `fallback`. */
export const orElse = <Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
) =>
  schema
    .nullish()
    .transform(
      value => (value === '' ? fallback : (value ?? fallback)) as z.output<Schema> | Fallback,
    )

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

/** Keeps the first message for each path. */
export function fieldErrorsOf(issues: readonly z.core.$ZodIssue[]): FieldErrors {
  const errors: FieldErrors = {}
  for (const { path, message } of issues) errors[path.join('.') || 'body'] ??= message
  return errors
}
