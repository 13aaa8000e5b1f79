import { extname } from 'node:path'
import { CsvError, parse, type InfoRecord, type Options } from 'csv-parse/sync'
import { OperatorError } from '../OperatorError'
import { readWithinLimit } from '../readWithinLimit'
import { MAX_FILE_MB, requireWithinLimit } from './limits'

const SEPARATORS = [',', ';', '\t', '|']
const UNREADABLE_FORMATS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf']
const LINE_BREAK = /\r\n|\r|\n/g

/** How far down a file its column names may be, below titles and notes. */
const HEADER_SEARCH_ROWS = 50
const HEADER_SEARCH_BYTES = 200_000

export interface GridRow {
  /** The line of a text file on which the row starts, or its number in a worksheet. */
  line: number
  cells: string[]
}

/** One way to read a file: a worksheet of a workbook, or text split at one separator. */
export interface Grid {
  sheet?: string
  topRows: string[][]
  /** The rows below this one of `topRows`, less the empty ones. */
  rowsBelow: (headerIndex: number) => GridRow[]
}

export async function readGrids(path: string): Promise<Grid[]> {
  const extension = extname(path).toLowerCase()
  if (UNREADABLE_FORMATS.includes(extension))
    throw new OperatorError(`${extension} files cannot be read. Save the list as .xlsx or CSV.`)
  const bytes = await readWithinLimit(path, MAX_FILE_MB)
  if (extension === '.xlsx' || extension === '.xlsm') return worksheetGrids(bytes)
  requireModestLines(bytes)
  return SEPARATORS.map(delimiter => textGrid(bytes, delimiter))
}

/** Counting is a hundred times quicker than parsing. */
function requireModestLines(bytes: Buffer): void {
  const lineEnd = bytes.includes('\n') ? '\n' : '\r'
  for (let lines = 1, start = 0; start < bytes.length - 1; lines++) {
    const next = bytes.indexOf(lineEnd, start) + 1 || bytes.length
    requireWithinLimit('lines', lines)
    requireWithinLimit('bytes on one line', next - start)
    start = next
  }
}

async function worksheetGrids(bytes: Buffer): Promise<Grid[]> {
  const { readWorkbook } = await import('./workbook')
  const asText = (cells: unknown[]): string[] => cells.map(cell => String(cell ?? ''))
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    sheet,
    topRows: data.slice(0, HEADER_SEARCH_ROWS).map(asText),
    rowsBelow: headerIndex =>
      data.flatMap((cells, index) =>
        index > headerIndex && cells.some(Boolean) ? { line: index + 1, cells: asText(cells) } : [],
      ),
  }))
}

function textGrid(bytes: Buffer, delimiter: string): Grid {
  const options: Options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  }
  return {
    topRows: parse(bytes.subarray(0, HEADER_SEARCH_BYTES), {
      ...options,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    }),
    rowsBelow: headerIndex => numberedRows(bytes, options, headerIndex),
  }
}

/** Counts lines itself, since csv-parse counts a Windows line end inside a cell as two. */
function numberedRows(bytes: Buffer, options: Options, headerIndex: number): GridRow[] {
  const rows: GridRow[] = []
  let index = 0
  let linesRead = 0
  let cellCount = 0
  const unclosedQuote = (line: number): OperatorError =>
    new OperatorError(`Line ${line} opens a quotation mark (") and does not close it.`)

  function takeRow(parsed: string[], { empty_lines }: InfoRecord): null {
    const line = linesRead + empty_lines + 1
    // With relax_quotes, a cell keeps its quotes when spaces follow them.
    const cells = parsed.map(cell => cell.replace(/^"(.*)"[ \t]+$/s, '$1'))
    // A quote left open runs on to the next one, and would swallow the rows between.
    if (cells.some(cell => cell.startsWith('"') && cell.match(LINE_BREAK)))
      throw unclosedQuote(line)
    if (index++ > headerIndex && cells.some(Boolean)) {
      requireWithinLimit('rows', rows.push({ line, cells }))
      requireWithinLimit('cells', (cellCount += cells.length))
    }
    linesRead += 1 + (cells.join(' ').match(LINE_BREAK)?.length ?? 0)
    return null
  }

  try {
    parse(bytes, { ...options, on_record: takeRow })
  } catch (error) {
    throw error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? unclosedQuote(linesRead + Number(error.empty_lines) + 1)
      : error
  }
  return rows
}
