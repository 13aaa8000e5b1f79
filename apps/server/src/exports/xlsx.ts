import { wallClock } from '@mcr/domain'
import ExcelJS, { type CellValue, type Style, type Worksheet } from 'exceljs'
import { once } from 'node:events'
import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { setImmediate } from 'node:timers/promises'
import { yesOrNo, type Cell, type Columns, type TableWriter } from './table'

/** About a millisecond's work, after which other requests and the compressor get their turn. */
const ROWS_AT_A_TIME = 20

// ExcelJS knows a style object that it has seen, and works out any other for each cell afresh.
const STYLES = {
  heading: { font: { bold: true, name: 'Calibri', size: 11 } },
  text: { numFmt: '@' },
  number: {},
  day: { numFmt: 'yyyy-mm-dd' },
  instant: { numFmt: 'yyyy-mm-dd hh:mm' },
} satisfies Record<string, Partial<Style>>

/** XML cannot hold U+FFFE or U+FFFF, and Excel reads `_x000A_` as an escape unless it is escaped. */
const storable = (text: string): string =>
  text.replace(/[\ufffe\uffff]/g, '').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')

function stored(cell: NonNullable<Cell>): { value: CellValue; style: Partial<Style> } {
  if (typeof cell === 'string') return { value: storable(cell), style: STYLES.text }
  if (typeof cell === 'boolean') return { value: yesOrNo(cell), style: STYLES.text }
  if (typeof cell === 'number') return { value: cell, style: STYLES.number }
  // A workbook has no time zones, so it gets the time on a South African clock.
  if (cell instanceof Date) return { value: wallClock(cell).toDate(), style: STYLES.instant }
  return { value: new Date(cell.day), style: STYLES.day }
}

/** In characters. A date in too narrow a column shows as ####. */
function widthOf(heading: string, cells: Cell[]): number {
  const lengths = cells.map(cell =>
    typeof cell === 'string' ? cell.length : cell instanceof Date ? 16 : 10,
  )
  // The heading shares its cell with the filter's button.
  return Math.min(40, Math.max(heading.length + 3, ...lengths) + 2)
}

function addHeadings<Row>(sheet: Worksheet, columns: Columns<Row>, firstRows: Row[]): void {
  sheet.columns = Object.entries(columns).map(([header, read]) => ({
    header,
    width: widthOf(header, firstRows.map(read)),
  }))
  sheet.getRow(1).eachCell(cell => (cell.style = STYLES.heading))
}

function addRow(sheet: Worksheet, cells: Cell[]): void {
  const row = sheet.addRow([])
  cells.forEach((cell, index) => {
    if (cell === null || cell === '') return
    const [target, { value, style }] = [row.getCell(index + 1), stored(cell)]
    target.value = value
    target.style = style
  })
  row.commit()
}

/** One sheet, whose headings stay in view and filter their columns. */
export const writeXlsx: TableWriter = async (output, columns, pages) => {
  const zipped = new PassThrough()
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: zipped, useStyles: true })
  workbook.creator = workbook.lastModifiedBy = 'Medical Case Reporting'
  const sheet = workbook.addWorksheet('Cases', {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  })
  const readers = Object.values(columns)
  let count = 0

  async function fill(): Promise<void> {
    for await (const page of pages) {
      if (!count) addHeadings(sheet, columns, page)
      for (const row of page) {
        addRow(
          sheet,
          readers.map(read => read(row)),
        )
        if (++count % ROWS_AT_A_TIME) continue
        // ExcelJS never waits for its reader, and would pile up whatever was not yet taken.
        await (zipped.writableNeedDrain ? once(zipped, 'drain') : setImmediate())
        if (zipped.destroyed) return
      }
    }
    sheet.autoFilter = { from: 'A1', to: { row: count + 1, column: readers.length } }
    await workbook.commit()
  }

  await Promise.all([pipeline(zipped, output, { end: false }), fill()])
  return count
}
