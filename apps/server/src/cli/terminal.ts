import { createInterface } from 'node:readline/promises'
import { Writable, type Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { OperatorError } from '../OperatorError'

export interface Terminal {
  stdin: Readable & { isTTY?: boolean }
  stdout: Writable & { isTTY?: boolean }
  stderr: Writable
}

/**
 * What a user typed must not steer the administrator's terminal, or turn its text round. Tabs and
 * line ends stay.
 */
const harmless = (text: string): string =>
  text.replace(/(?!\t|\r?\n)[\p{Cc}\p{Bidi_Control}]/gu, ' ')

/**
 * Makes all text that is written to `output` harmless, also when it is a pipe or a file, since
 * `head` and `cat` pass those on to a terminal. Bytes, such as a workbook's, go through as they are.
 */
export function harmlessOutput(output: Terminal['stdout']): Terminal['stdout'] {
  const filter = new Writable({
    decodeStrings: false,
    write: (chunk: string | Buffer, _encoding, done) =>
      output.write(typeof chunk === 'string' ? harmless(chunk) : chunk, done),
  })
  // `output` reports its own failure.
  filter.on('error', () => {})
  return Object.assign(filter, { isTTY: output.isTTY })
}

/** Each argument makes exactly one line. */
export function print(stream: Writable, ...lines: string[]): void {
  stream.write(lines.map(line => `${harmless(line).replace(/\s/g, ' ')}\n`).join(''))
}

/** Prints rows in aligned columns under their headings. */
export function printColumns(stream: Writable, headings: string[], rows: string[][]): void {
  const table = [headings, ...rows]
  const widths = headings.map((_, column) =>
    table.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0),
  )
  for (const row of table)
    print(
      stream,
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    )
}

async function ask(terminal: Terminal, question: string, echo: boolean): Promise<string> {
  const unseen = new Writable({ write: (_chunk, _encoding, done) => done() })
  const lines = createInterface({
    input: terminal.stdin,
    output: echo ? terminal.stderr : unseen,
    terminal: terminal.stdin.isTTY,
    prompt: question,
  })
  if (echo) lines.prompt()
  else terminal.stderr.write(question)
  // The end of input, Ctrl+C and Ctrl+D all close the interface with no line.
  const { value = '' } = await lines[Symbol.asyncIterator]().next()
  lines.close()
  if (!echo || !terminal.stdin.isTTY) print(terminal.stderr, '')
  return value
}

export async function confirm(terminal: Terminal, question: string): Promise<void> {
  const answer = await ask(terminal, `${question} [y/N] `, true)
  if (!/^y(es)?$/i.test(answer.trim()))
    throw new OperatorError('Nothing was changed. Answer y, or pass --yes, to go ahead.')
}

/** Asks twice, unseen, at a terminal. Otherwise it takes the one line of standard input. */
export async function readPassword(terminal: Terminal): Promise<string> {
  if (!terminal.stdin.isTTY) return (await text(terminal.stdin)).replace(/\r?\n$/, '')
  const password = await ask(terminal, 'New password: ', false)
  if (password && password !== (await ask(terminal, 'The same again: ', false)))
    throw new OperatorError('The two passwords differ. Nothing was changed.')
  return password
}
