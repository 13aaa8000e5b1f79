import type { z } from 'zod'
import { OperatorError } from './OperatorError'

/** Checks a typed value against a rule of the domain, and names it in the refusal. */
export function checked<Output>(label: string, rule: z.ZodType<Output>, value: unknown): Output {
  const result = rule.safeParse(value)
  if (!result.success) throw new OperatorError(`${label}: ${result.error.issues[0]?.message}`)
  return result.data
}
