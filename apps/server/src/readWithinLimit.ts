import { readFile, stat } from 'node:fs/promises'
import { OperatorError } from './OperatorError'

/** Reads a file that an administrator named. */
export async function readWithinLimit(path: string, maxMegabytes: number): Promise<Buffer> {
  const file = await stat(path).catch(() => null)
  if (!file?.isFile()) throw new OperatorError(`There is no file at ${path}.`)
  if (file.size === 0) throw new OperatorError(`${path} is empty.`)
  if (file.size > maxMegabytes * 1024 * 1024)
    throw new OperatorError(`${path} is larger than the limit of ${maxMegabytes} MB.`)
  return readFile(path)
}
