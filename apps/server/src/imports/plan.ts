import { isDeepStrictEqual } from 'node:util'
import { foldCompact } from '@mcr/domain'
import type { z } from 'zod'
import { OperatorError } from '../OperatorError'
import type { Table, TableRow } from './table'

/** What an import would do, worked out before anything is written. */
export interface ImportPlan<Item> {
  notes: string[]
  added: Item[]
  changed: Item[]
  unchanged: Item[]
  refused: { line: number; name: string; cause: string }[]
}

export interface RowReading<Item> {
  item: Item
  /** Two rows with one key are about the same thing. */
  key: string
  /** What the database has under that key. */
  held: Item | undefined
}

/** Sorts the rows by what becomes of them. `readRow` refuses a row by throwing an OperatorError. */
export function planImport<Field extends string, Item>(
  table: Table<Field>,
  nameField: NoInfer<Field>,
  readRow: (values: TableRow<Field>['values']) => RowReading<Item>,
): ImportPlan<Item> {
  const plan: ImportPlan<Item> = {
    notes: table.notes,
    added: [],
    changed: [],
    unchanged: [],
    refused: [],
  }
  const lineOfKey = new Map<string, number>()
  for (const { line, values, fault } of table.rows) {
    try {
      if (fault) throw new OperatorError(fault)
      const { item, key, held } = readRow(values)
      if (lineOfKey.has(key)) throw new OperatorError(`Repeats line ${lineOfKey.get(key)}`)
      lineOfKey.set(key, line)
      plan[!held ? 'added' : isDeepStrictEqual(item, held) ? 'unchanged' : 'changed'].push(item)
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error
      plan.refused.push({ line, name: values[nameField] ?? '', cause: error.message })
    }
  }
  return plan
}

/** Checks a typed value against a rule of the domain, and names it in the refusal. */
export function checked<Output>(label: string, rule: z.ZodType<Output>, value: unknown): Output {
  const result = rule.safeParse(value)
  if (!result.success) throw new OperatorError(`${label}: ${result.error.issues[0]?.message}`)
  return result.data
}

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
export function readYesOrNo(label: string, written: string | undefined): boolean | undefined {
  if (!written) return undefined
  const word = written.toLowerCase()
  if (YES.includes(word) || NO.includes(word)) return YES.includes(word)
  throw new OperatorError(`${label} must be yes or no, not "${written}"`)
}

/** What people type in a cell that has no value. */
export const saysNothing = (written: string): boolean =>
  ['', 'na', 'none', 'null', 'unknown'].includes(foldCompact(written))

/** A blank cell clears the value, and a file with no such column keeps what is held. */
export function optionalCell<Value>(
  written: string | undefined,
  held: Value | null | undefined,
  read: (written: string) => Value,
): Value | null {
  if (written === undefined) return held ?? null
  return saysNothing(written) ? null : read(written)
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    groups.set(key, [...(groups.get(key) ?? []), item])
  }
  return groups
}

/** Small enough for one statement's parameters. */
export function* inBatches<Item>(items: Item[], size = 1000): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size)
}
