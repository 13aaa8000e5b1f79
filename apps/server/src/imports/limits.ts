import { OperatorError } from '../OperatorError'

export const MAX_FILE_MB = 20

/** Ten times the country's list of facilities. docs/imports.md states them. */
const LIMITS = {
  rows: 100_000,
  cells: 2_000_000,
  /** As many as a spreadsheet can save, with its empty rows. */
  lines: 1_048_576,
  'bytes on one line': 100_000,
  'MB once unpacked': 50,
}

export function requireWithinLimit(
  unit: keyof typeof LIMITS,
  amount: number,
  advice = 'Split it, or delete what is not needed.',
): void {
  if (amount > LIMITS[unit])
    throw new OperatorError(
      `The file is past the limit of ${LIMITS[unit].toLocaleString('en')} ${unit}. ${advice}`,
    )
}
