import { wallClock } from '@mcr/domain'
import { pipeline } from 'node:stream/promises'
import Papa from 'papaparse'
import { yesOrNo, type Cell, type TableWriter } from './table'

export const SOUTH_AFRICAN_OFFSET = '+02:00'

const CSV_OPTIONS: Papa.UnparseConfig = {
  newline: '\n',
  // A spreadsheet would run a cell that starts with = + - or @, or their full-width forms.
  escapeFormulae: /^[=+\-@\t\r＝＋－＠]/,
  // Where the list separator is a semicolon or a tab, a spreadsheet would start a cell after one.
  quotes: cell => typeof cell === 'string' && /[;\t]/.test(cell),
}

function written(cell: Cell): string | number | null {
  if (typeof cell === 'boolean') return yesOrNo(cell)
  if (cell instanceof Date) return wallClock(cell).toISOString().slice(0, 19) + SOUTH_AFRICAN_OFFSET
  return cell !== null && typeof cell === 'object' ? cell.day : cell
}

const linesOf = (rows: unknown[][]): string => `${Papa.unparse(rows, CSV_OPTIONS)}\n`

export const writeCsv: TableWriter = async (output, columns, pages) => {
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
