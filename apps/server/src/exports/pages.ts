/**
 * Reads by a rising key, which never repeats or skips a row while others are being written.
 * The database fetches the next page while the caller works on this one.
 */
export async function* pagesOf<Row extends { key: number }>(
  size: number,
  read: (afterKey: number, limit: number) => PromiseLike<Row[]>,
): AsyncGenerator<Row[]> {
  let coming: Promise<Row[]> | undefined = Promise.resolve(read(-1, size))
  while (coming) {
    const page: Row[] = await coming
    const last = page[size - 1]
    coming = last && Promise.resolve(read(last.key, size))
    // A failure is thrown where it is awaited, and is of no interest if the caller stops first.
    coming?.catch(() => {})
    yield page
  }
}
