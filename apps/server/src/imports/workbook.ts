import { strFromU8, unzipSync } from 'fflate'
import readSheets from 'read-excel-file/node'
import { OperatorError } from '../OperatorError'
import { requireWithinLimit } from './limits'

/** The address in a cell's opening tag. A cell that is only formatted closes its tag at once. */
const FILLED_CELL = /\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g

const columnNumberOf = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0)

/** The reader makes a cell for every place up to the furthest, so one stray cell can fill memory. */
function requireReadableSize(workbook: Buffer): void {
  let bytes = 0
  const parts = unzipSync(workbook, {
    filter({ name, originalSize }) {
      bytes += originalSize
      requireWithinLimit('MB once unpacked', bytes / 1024 / 1024)
      return /worksheets\/[^/]+\.xml$/.test(name)
    },
  })
  let cells = 0
  for (const xml of Object.values(parts)) {
    let [lastColumn, lastRow] = ['A', 0]
    for (const [, column = '', row] of strFromU8(xml).matchAll(FILLED_CELL)) {
      if (columnNumberOf(column) > columnNumberOf(lastColumn)) lastColumn = column
      lastRow = Math.max(lastRow, Number(row))
    }
    cells += columnNumberOf(lastColumn) * lastRow
    requireWithinLimit(
      'cells',
      cells,
      `A worksheet reaches to column ${lastColumn} and row ${lastRow}. Clear what lies outside the list, or split it.`,
    )
  }
}

export async function readWorkbook(
  workbook: Buffer,
): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    requireReadableSize(workbook)
    // Numbers stay as written, so a long code loses no digits.
    return await readSheets(workbook, { parseNumber: written => written })
  } catch (error) {
    if (error instanceof OperatorError) throw error
    throw new OperatorError('The file is not a readable workbook. Save it again as .xlsx or CSV.')
  }
}
