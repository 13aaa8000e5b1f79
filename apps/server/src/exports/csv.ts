import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import Papa from 'papaparse'

export type Cell = string | number | boolean | null

/** How each column, by its name, is read from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>

const CSV_OPTIONS: Papa.UnparseConfig = {
  newline: '\n',
  // A spreadsheet would run a cell that starts with = + - or @, or their full-width forms.
  escapeFormulae: /^[=+\-@\t\r＝＋－＠]/,
  // Where the list separator is a semicolon or a tab, a spreadsheet would start a cell after one.
  quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
}

const written = (cell: Cell): Cell => (typeof cell === 'boolean' ? (cell ? 'yes' : 'no') : cell)

const linesOf = (rows: Cell[][]): string => `${Papa.unparse(rows, CSV_OPTIONS)}\n`

/** Writes one page at a time, at the reader's pace, and resolves with the number of rows. */
export async function writeCsv<Row>(
  output: Writable,
  columns: Columns<Row>,
  pages: AsyncIterable<Row[]> | Row[][],
): Promise<number> {
  const readers = Object.values(columns)
  let count = 0
  async function* chunks(): AsyncGenerator<string> {
    yield linesOf([Object.keys(columns)])
    for await (const page of pages) {
      count += page.length
      if (page.length) yield linesOf(page.map(row => readers.map(read => written(read(row)))))
    }
  }
  await pipeline(chunks, output, { end: false })
  return count
}
