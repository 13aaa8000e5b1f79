import { cleanText, foldCompact } from '@mcr/domain'
import { OperatorError } from '../OperatorError'
import { readGrids, type Grid, type GridRow } from './grids'
import { requireWithinLimit } from './limits'

export interface TableLayout<Field extends string> {
  /** The column names that each field goes by, best first. Case and punctuation do not count. */
  headings: Record<Field, string[]>
  required: NoInfer<Field>[]
}

export interface TableOptions {
  sheet?: string
  /** Such as "Facility name=Vaccination site". With nothing after the =, the column is ignored. */
  column?: string[]
}

export interface TableRow<Field extends string> {
  line: number
  /** A field is absent when the file has no column for it, and '' when its cell is blank. */
  values: Partial<Record<Field, string>>
  /** Why the row cannot be trusted, whatever its values. */
  fault?: string
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[]
  /** Says which columns were read and which were not. */
  notes: string[]
}

interface Header<Field extends string> {
  grid: Grid
  rowIndex: number
  cells: string[]
  positions: Map<Field, number>
}

/** Reads a CSV or xlsx file as people save them, finding its separator and its header row. */
export async function readTable<Field extends string>(
  path: string,
  layout: TableLayout<Field>,
  { sheet, column = [] }: TableOptions = {},
): Promise<Table<Field>> {
  const grids = gridsNamed(await readGrids(path), sheet)
  const header = chooseHeader(grids, column.reduce(withMapping, layout))
  const rows = header.grid
    .rowsBelow(header.rowIndex)
    .filter(({ cells }) => cells.some(tidy) && !repeatsHeader(cells, header))
    .map(row => tableRow(row, header))
  if (!rows.length) throw new OperatorError('The file has column names but no rows below them.')
  requireWithinLimit('rows', rows.length)
  return { rows, notes: notesOn(header) }
}

/** The heading that `mapping` names must then be in the file, and serves no other field. */
function withMapping<Field extends string>(
  layout: TableLayout<Field>,
  mapping: string,
): TableLayout<Field> {
  const [, ours = '', theirs = ''] = /^(.*?)=(.*)$/s.exec(mapping) ?? []
  const fields = Object.keys(layout.headings) as Field[]
  const isLike = (heading: string) => (other: string) => headingKey(heading) === headingKey(other)
  const mapped = fields.find(field => [field, ...layout.headings[field]].some(isLike(ours)))
  if (!mapped)
    throw new OperatorError(
      `--column "${mapping}" must be a column of this import, then =, then the file's heading. ` +
        `The columns are ${quoted(fields.map(field => layout.headings[field][0] ?? field))}.`,
    )
  const headings = { ...layout.headings }
  for (const field of fields)
    headings[field] = headings[field].filter(known => !isLike(theirs)(known))
  if (headingKey(theirs))
    return {
      headings: { ...headings, [mapped]: [tidy(theirs)] },
      required: [...new Set([...layout.required, mapped])],
    }
  if (layout.required.includes(mapped))
    throw new OperatorError(`The column "${ours}" is needed. Put the file's heading after the =.`)
  return { ...layout, headings: { ...headings, [mapped]: [] } }
}

/** Also drops the apostrophe with which an export keeps a cell from being run as a formula. */
const tidy = (cell = ''): string =>
  cleanText(cell)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'(?=[=+@-])/, '')
    .normalize('NFC')

const quoted = (texts: (string | undefined)[]): string =>
  texts.map(text => JSON.stringify(tidy(text))).join(', ')

/** "Phone (optional)" names the same column as "PHONE". */
const headingKey = (cell = ''): string => foldCompact(cell.replace(/\((optional|required)\)/i, ''))

function gridsNamed(grids: Grid[], sheet: string | undefined): Grid[] {
  if (sheet === undefined) return grids
  const named = grids.filter(grid => grid.sheet?.toLowerCase() === sheet.toLowerCase())
  if (!named.length) throw new OperatorError(`The file has no worksheet named "${sheet}".`)
  return named
}

function positionsIn<Field extends string>(
  cells: string[],
  { headings }: TableLayout<Field>,
): Map<Field, number> {
  const keys = cells.map(headingKey)
  const positions = new Map<Field, number>()
  for (const field of Object.keys(headings) as Field[]) {
    const key = headings[field].map(headingKey).find(known => keys.includes(known))
    if (key) positions.set(field, keys.indexOf(key))
  }
  return positions
}

function chooseHeader<Field extends string>(
  grids: Grid[],
  layout: TableLayout<Field>,
): Header<Field> {
  const missingFrom = (header?: Header<Field>): Field[] =>
    layout.required.filter(field => !header?.positions.has(field))
  const candidates = grids
    .flatMap(grid =>
      grid.topRows.map((cells, rowIndex) => {
        return { grid, rowIndex, cells, positions: positionsIn(cells, layout) }
      }),
    )
    .filter(header => header.positions.size > 0)
    .sort(
      (a, b) =>
        missingFrom(a).length - missingFrom(b).length || b.positions.size - a.positions.size,
    )
  const [best] = candidates

  if (!best || missingFrom(best).length) {
    const missing = missingFrom(best).map(field => layout.headings[field][0] ?? field)
    const found = best ? ` Its columns are ${quoted(best.cells.filter(tidy))}.` : ''
    throw new OperatorError(
      `The file has ${missing.map(heading => `no "${heading}" column`).join(' and ')}.${found} ` +
        `To read it from another heading, add --column "${missingFrom(best)[0]}=<heading>".`,
    )
  }
  const sheets = new Set(candidates.filter(h => !missingFrom(h).length).map(h => h.grid.sheet))
  if (sheets.size > 1)
    throw new OperatorError(
      `Several worksheets hold such a list: ${quoted([...sheets])}. Choose one with --sheet.`,
    )
  const keys = best.cells.map(headingKey)
  for (const position of best.positions.values())
    if (keys.findLastIndex(key => key === keys[position]) !== position)
      throw new OperatorError(
        `Two columns are named ${quoted([best.cells[position]])}. Rename or remove one.`,
      )
  return best
}

/** Lists that were pasted together, or laid out for printing, repeat their column names. */
const repeatsHeader = (cells: string[], header: Header<string>): boolean =>
  [...header.positions.values()].every(position => cells[position] === header.cells[position])

function tableRow<Field extends string>(
  { line, cells }: GridRow,
  header: Header<Field>,
): TableRow<Field> {
  const values: TableRow<Field>['values'] = {}
  for (const [field, position] of header.positions) values[field] = tidy(cells[position])
  const text = Object.values(values).join(' ')
  let fault: string | undefined
  if (cells.slice(header.cells.length).some(tidy))
    fault = 'More cells than the header has columns. Put quotes around text that holds a separator'
  else if (text.includes('\ufffd'))
    fault = 'Holds a letter that is not UTF-8. Save the file as "CSV UTF-8" or as .xlsx'
  else if (/\p{Cc}/u.test(text)) fault = 'Holds a control character. Type the cell again'
  return { line, values, fault }
}

function notesOn({ grid, cells, positions }: Header<string>): string[] {
  const read = [...positions.values()]
  const ignored = cells.filter((cell, position) => tidy(cell) && !read.includes(position))
  return [
    ...(grid.sheet === undefined ? [] : [`Worksheet: ${grid.sheet}`]),
    `Columns read: ${quoted(read.map(position => cells[position]))}`,
    ...(ignored.length ? [`Columns ignored: ${quoted(ignored)}`] : []),
  ]
}
