import { existsSync } from 'node:fs'
import { appendFile, readFile } from 'node:fs/promises'
import type { Writable } from 'node:stream'
import { importUsers, type IssuedPassword } from '../../imports/importUsers'
import type { ImportOptions } from '../../imports/plan'
import { OperatorError } from '../../OperatorError'
import type { Admin } from '../session'
import { printImport } from './printImport'

const HEADINGS = 'username,password'

/** Neither a username nor a generated password can hold anything that CSV would have to quote. */
const linesOf = (issued: IssuedPassword[]): string =>
  issued.map(({ username, password }) => `${username},${password}\n`).join('')

/** Resolves only once they are written, and not when they are merely buffered. */
const printPasswords = (output: Writable, issued: IssuedPassword[]): Promise<void> =>
  new Promise((resolve, reject) =>
    output.write(`${HEADINGS}\n${linesOf(issued)}`, error => (error ? reject(error) : resolve())),
  )

/** Only ever adds, so running an import again loses none of the first run's passwords. */
async function addToPasswordFile(path: string, issued: IssuedPassword[]): Promise<void> {
  const before = existsSync(path) ? await readFile(path, 'utf8') : ''
  if (before && !before.trimStart().startsWith(HEADINGS))
    throw new OperatorError(
      `${path} is not a list of passwords. Name a new file. Nothing was changed.`,
    )
  const opening = before.endsWith('\n') ? '' : `${before ? '' : HEADINGS}\n`
  await appendFile(path, opening + linesOf(issued), { mode: 0o600, flush: true })
}

export async function importUserList(
  { db, stamp, stdout, stderr }: Admin,
  file: string,
  {
    passwords,
    ...options
  }: ImportOptions & { pending?: boolean; reissue?: boolean; passwords?: string },
): Promise<void> {
  const keepPasswords = (issued: IssuedPassword[]): Promise<void> =>
    passwords === undefined ? printPasswords(stdout, issued) : addToPasswordFile(passwords, issued)
  printImport(stderr, await importUsers(db, file, { ...options, keepPasswords }, stamp))
}
