import { foldCompact } from '@mcr/domain'
import { OperatorError } from '../OperatorError'

const CODE = /^[A-Z0-9][A-Z0-9._/-]{0,39}$/

export function readCode(written: string): string {
  const code = written.toUpperCase()
  if (!CODE.test(code))
    throw new OperatorError(`The code "${written}" must be up to 40 letters, digits and . _ / -`)
  return code
}

const YES = ['yes', 'y', 'true', '1', 'ja']
const NO = ['no', 'n', 'false', '0', 'nee']

/** A blank cell says neither. */
export function readYesOrNo(label: string, written = ''): boolean | undefined {
  if (saysNothing(written)) return undefined
  const word = written.toLowerCase()
  if (YES.includes(word) || NO.includes(word)) return YES.includes(word)
  throw new OperatorError(`${label} must be yes or no, not "${written}"`)
}

/** What people type in a cell that has no value. */
export const saysNothing = (written: string): boolean =>
  ['', 'na', 'none', 'null', 'unknown'].includes(foldCompact(written))

/** A blank cell clears the value, and a file with no such column keeps what is stored. */
export function optionalCell<Value>(
  written: string | undefined,
  stored: Value | null | undefined,
  read: (written: string) => Value,
): Value | null {
  if (written === undefined) return stored ?? null
  return saysNothing(written) ? null : read(written)
}
