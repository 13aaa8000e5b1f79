import { isDeepStrictEqual } from 'node:util'
import { OperatorError } from '../OperatorError'
import type { Table, TableOptions, TableRow } from './table'

export interface ImportOptions extends TableOptions {
  dryRun?: boolean
  /** Change nothing if any row is refused. */
  strict?: boolean
}

/** What an import would do, worked out before anything is written. */
export interface ImportPlan<Item> {
  notes: string[]
  added: Item[]
  changed: Item[]
  unchanged: Item[]
  refused: { line: number; name: string; cause: string }[]
}

export interface ImportResult {
  plan: ImportPlan<unknown>
  /** Only `done` has written anything. */
  outcome: 'done' | 'dryRun' | 'allRefused' | 'stoppedByStrict'
}

export interface RowReading<Item> {
  item: Item
  /** Two rows with one key are about the same thing. */
  key: string
  /** What the database has under that key. */
  stored: Item | undefined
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
      const { item, key, stored } = readRow(values)
      if (lineOfKey.has(key)) throw new OperatorError(`Repeats line ${lineOfKey.get(key)}`)
      lineOfKey.set(key, line)
      plan[!stored ? 'added' : isDeepStrictEqual(item, stored) ? 'unchanged' : 'changed'].push(item)
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error
      plan.refused.push({ line, name: values[nameField] ?? '', cause: error.message })
    }
  }
  return plan
}

export const countsOf = ({ added, changed, unchanged, refused }: ImportPlan<unknown>) => ({
  added: added.length,
  changed: changed.length,
  unchanged: unchanged.length,
  refused: refused.length,
})

/** Has `apply` write the plan, unless its refusals or the options forbid that. */
export async function carryOut(
  plan: ImportPlan<unknown>,
  { dryRun, strict }: ImportOptions,
  apply: () => Promise<void>,
): Promise<ImportResult> {
  const { added, changed, unchanged, refused } = countsOf(plan)
  if (added + changed + unchanged === 0) return { plan, outcome: 'allRefused' }
  if (strict && refused) return { plan, outcome: 'stoppedByStrict' }
  if (dryRun) return { plan, outcome: 'dryRun' }
  await apply()
  return { plan, outcome: 'done' }
}
