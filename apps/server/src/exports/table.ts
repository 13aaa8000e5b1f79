import type { Day } from '@mcr/domain'
import type { Writable } from 'node:stream'

/** A `Date` is an instant, and `{ day }` a calendar day. A string is always text. */
export type Cell = string | number | boolean | Date | { day: Day } | null

export const dayCell = (day: Day | null): Cell => (day ? { day } : null)

export const yesOrNo = (answer: boolean): string => (answer ? 'yes' : 'no')

/** How each column, by its heading, is read from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>

/** Writes a page at a time, at the reader's pace, leaves `output` open and gives the row count. */
export type TableWriter = <Row>(
  output: Writable,
  columns: Columns<Row>,
  pages: AsyncIterable<Row[]> | Row[][],
) => Promise<number>
