/** Few enough that a page's case ids fit in one cell of a spreadsheet, in the audit export. */
export const PAGE_ROWS = 800

/** Reads by a rising key, which never repeats or skips a row while others are being written. */
export async function* pagesOf<Row extends { key: number }>(
  readAfter: (key: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let page: Row[] = []
  do {
    page = await readAfter(page.at(-1)?.key ?? -1)
    yield page
  } while (page.length === PAGE_ROWS)
}
