import type { Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { stringify } from 'csv-stringify/sync'

export type Cell = string | number | boolean | null

/** How each column, by its name, is read from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>

const CSV_OPTIONS = {
  // A spreadsheet would run a cell that starts with = + - or @.
  escape_formulas: true,
  // Where the list separator is a semicolon or a tab, a spreadsheet would start a cell after one.
  quoted_match: /[;\t\r]/,
  cast: { boolean: (value: boolean) => (value ? 'yes' : 'no') },
}

/** Writes one page at a time, at the reader's pace, and resolves with the number of rows. */
export async function writeCsv<Row>(
  output: Writable,
  columns: Columns<Row>,
  pages: AsyncIterable<Row[]> | Row[][],
): Promise<number> {
  const readers = Object.values(columns)
  let count = 0
  async function* chunks(): AsyncGenerator<string> {
    yield stringify([Object.keys(columns)])
    for await (const page of pages) {
      count += page.length
      yield stringify(
        page.map(row => readers.map(read => read(row))),
        CSV_OPTIONS,
      )
    }
  }
  await pipeline(chunks, output, { end: false })
  return count
}
