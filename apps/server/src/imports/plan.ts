import { isDeepStrictEqual } from 'node:util'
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
